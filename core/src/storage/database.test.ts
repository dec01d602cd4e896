import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { openTestDatabase } from '../../../test/support/storage';
import { migrate } from './database';

const notes = { up: (db) => sql`create table notes (text text)`.execute(db) };

test('a write made beside a transaction survives its rollback', async () => {
  const db = await openTestDatabase();
  await migrate(db, 'test', { notes });

  const doomed = db.transaction().execute(async (trx) => {
    await trx.insertInto('notes').values({ text: 'inside' }).execute();
    throw new Error('undone');
  });
  const beside = db.insertInto('notes').values({ text: 'beside' }).execute();

  await expect(doomed).rejects.toThrow('undone');
  await beside;
  expect(await db.selectFrom('notes').selectAll().execute()).toEqual([{ text: 'beside' }]);
});

test('a migration that is cut short leaves nothing behind, and runs at the next start', async () => {
  const db = await openTestDatabase();
  const cutShort = { up: (trx) => notes.up(trx).then(() => Promise.reject(new Error('killed'))) };

  await expect(migrate(db, 'test', { notes: cutShort })).rejects.toThrow('could not be upgraded');
  await migrate(db, 'test', { notes });

  expect(await db.selectFrom('notes').selectAll().execute()).toEqual([]);
});

test('a database from a newer release is refused, not changed', async () => {
  const db = await openTestDatabase();
  await migrate(db, 'test', { notes });

  await expect(migrate(db, 'test', {})).rejects.toThrow('could not be upgraded');
});
