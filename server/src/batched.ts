/** Gathers the lookups of one turn of the event loop into one, which adds no wait when idle. */
import { setImmediate } from 'node:timers/promises';

/** `lookUpAll` answers in the order of its keys. */
export function batched<Key, Value>(lookUpAll: (keys: Key[]) => Promise<Value[]>) {
  let open: { keys: Key[]; values: Promise<Value[]> } | null = null;

  function openBatch() {
    const keys: Key[] = [];
    const values = setImmediate().then(() => {
      open = null;
      return lookUpAll(keys);
    });
    return { keys, values };
  }

  return async (key: Key) => {
    const { keys, values } = (open ??= openBatch());
    const position = keys.push(key) - 1;
    return (await values)[position];
  };
}
