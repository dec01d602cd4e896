/** Figures and ages in the user's language and units. */
import { SECOND_MS } from '@pitlamp/core/time';
import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { formatAge, useLocale } from '@/i18n/locale';

export const useFormat = () => useLocale(({ format }) => format);

/** The time, renewed every `everyMs`. Keep it in a small component: each renewal redraws it. */
export function useNow(everyMs = 10 * SECOND_MS) {
  const { clock } = useRuntime().services;
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    let cancel = clock.after(everyMs, function tick() {
      setNow(clock.now());
      cancel = clock.after(everyMs, tick);
    });
    return () => cancel();
  }, [clock, everyMs]);
  return now;
}

/** Words a moment as its age: "just now", "5 minutes ago". */
export function useAge() {
  const now = useNow();
  const dateLocale = useLocale((locale) => locale.dateLocale);
  return (at: number) => formatAge(at, now, dateLocale);
}
