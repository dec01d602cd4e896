/** iOS refuses a modal that opens while another is open or still leaving, so there they queue. */
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** An unmounted modal does not report when it has gone. */
const LEAVING_MS = 150;

let queue = Promise.resolve();

/** False until the caller's modal may show. Its turn lasts until the caller unmounts. */
export function useModalTurn() {
  const [hasTurn, setHasTurn] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    let leave: () => void;
    const left = new Promise<void>((resolve) => (leave = resolve));
    queue = queue.then(() => setHasTurn(true)).then(() => left);
    return () => void setTimeout(leave, LEAVING_MS);
  }, []);
  return hasTurn;
}
