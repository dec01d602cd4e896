/** Reads a snapshot from the database, and writes what differs between two of them. */
import { sql } from 'kysely';
import { z } from 'zod';

import { baselineSchema } from '../alerts/baseline';
import { alertEventSchema, alertRuleSchema } from '../alerts/model';
import { DEFAULT_RULES, withRules } from '../alerts/rules';
import type { AlertTables } from '../alerts/tables';
import type { Database } from '../storage/database';
import { contactSchema, NEW_CONTACT } from './contact';
import { minerSchema, NO_VITALS, vitalsSchema } from './model';
import type { Policy } from './policy';
import { newDossier, partsOf, withLineUp, type Snapshot } from './snapshot';
import type { FleetTables } from './tables';

type Table = keyof (FleetTables & AlertTables);
type Documents = ReadonlyMap<string, unknown>;

const HOME_ID = 'subnets';

const byId = (items: readonly { id: string }[]) => new Map(items.map((item) => [item.id, item]));

const TABLES: [Table, (snapshot: Snapshot) => Documents][] = [
  ['miners', (snapshot) => partsOf(snapshot, 'miner')],
  ['vitals', (snapshot) => partsOf(snapshot, 'vitals')],
  ['contacts', (snapshot) => partsOf(snapshot, 'contact')],
  ['baselines', (snapshot) => partsOf(snapshot, 'baseline')],
  ['home', ({ homeSubnets }) => new Map([[HOME_ID, homeSubnets]])],
  ['alertRules', ({ rules }) => byId(rules)],
  ['alertEvents', ({ log }) => byId(log.events)],
  ['dueAlerts', ({ log }) => new Map(log.dueIds.map((id, place) => [id, place]))],
];

async function writeTable(trx: Database, table: Table, before: Documents, after: Documents) {
  const goneIds = [...before.keys()].filter((id) => !after.has(id));
  if (goneIds.length) await trx.deleteFrom(table).where('id', 'in', goneIds).execute();

  const rows = [...after]
    .filter(([id, value]) => before.get(id) !== value)
    .map(([id, value]) => ({ id, document: JSON.stringify(value) }));
  if (!rows.length) return;
  await trx
    .insertInto(table)
    .values(rows)
    .onConflict((row) =>
      row.column('id').doUpdateSet(({ ref }) => ({ document: ref('excluded.document') }))
    )
    .execute();
}

export async function writeChanges(trx: Database, before: Snapshot, after: Snapshot) {
  for (const [table, documentsOf] of TABLES) {
    await writeTable(trx, table, documentsOf(before), documentsOf(after));
  }
}

/** One statement for all tables, because the first screen waits for each trip to the database. */
async function readTables(db: Database) {
  const selects = TABLES.map(
    ([table]) => sql`select ${table} as source, id, document from ${sql.table(table)}`
  );
  const { rows } = await sql<{
    source: Table;
    id: string;
    document: string;
  }>`${sql.join(selects, sql` union all `)}`.execute(db);
  return <T>(table: Table, schema: z.ZodType<T>) =>
    new Map(
      rows
        .filter(({ source }) => source === table)
        .map(({ id, document }) => [id, schema.parse(JSON.parse(document))])
    );
}

export async function readSnapshot(db: Database, policy: Policy): Promise<Snapshot> {
  const read = await readTables(db);
  const miners = read('miners', minerSchema);
  // The next poll renews these, so one odd reply must never keep the app from starting.
  const vitals = read('vitals', vitalsSchema.catch(NO_VITALS));
  const contacts = read('contacts', contactSchema);
  const baselines = read('baselines', baselineSchema);
  const home = read('home', z.array(z.string()));
  const rules = read('alertRules', alertRuleSchema);
  const events = read('alertEvents', alertEventSchema);
  const due = read('dueAlerts', z.number());

  const lineUp = [...miners.values()]
    .sort((a, b) => a.sortOrder - b.sortOrder)
    .map((miner) => ({
      ...newDossier(miner, baselines.get(miner.id)),
      vitals: vitals.get(miner.id) ?? NO_VITALS,
      contact: contacts.get(miner.id) ?? NEW_CONTACT,
    }));
  return withLineUp(
    {
      dossiers: new Map(),
      rules: withRules(DEFAULT_RULES, [...rules.values()]),
      log: {
        events: [...events.values()].sort((a, b) => b.occurredAt - a.occurredAt),
        dueIds: [...due].sort(([, a], [, b]) => a - b).map(([id]) => id),
      },
      homeSubnets: home.get(HOME_ID) ?? null,
      away: false,
      policy,
    },
    lineUp
  );
}
