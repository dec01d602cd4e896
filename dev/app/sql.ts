/** The phone's own SQLite adapter runs in a browser too, but in one tab at a time. */
import { DatabaseInUseError } from '@/services/services';

import { openSql as openPhoneSql } from '../../native/sql';

export const openSql = () =>
  openPhoneSql().catch((error: unknown) => {
    throw String(error).includes('NoModificationAllowedError') ? new DatabaseInUseError() : error;
  });
