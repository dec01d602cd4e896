/** The phone's own SQLite adapter runs in a browser too, but in one tab at a time. */
import { DatabaseInUseError } from '@/services/services';

import { openSql as openPhoneSql } from '../../native/sql';

/** Held by the tab that has the database, for as long as it lives. */
const LOCK = 'pitlamp-dev.database';

const forever = () => new Promise<never>(() => undefined);

export async function openSql() {
  try {
    const port = await openPhoneSql();
    void navigator.locks.request(LOCK, forever);
    return port;
  } catch (error) {
    if (!String(error).includes('NoModificationAllowedError')) throw error;
    const { held = [] } = await navigator.locks.query();
    if (held.some(({ name }) => name === LOCK)) throw new DatabaseInUseError();
    // The page before this one is still letting go, and expo-sqlite cannot try twice in one page.
    location.reload();
    return forever();
  }
}
