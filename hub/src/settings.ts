/** The few values that the hub remembers about itself. */
import type { Policy } from '@pitlamp/core/fleet/policy';

import type { HubDatabase } from './database';

interface Values {
  hubId: string;
  /** Where it last listened, for the `pair` command. */
  listening: { host: string; port: number };
  /** As each phone last gave it, oldest first. */
  policies: (Policy & { phoneId: string })[];
}

export function createSettings(db: HubDatabase) {
  return {
    async read<Name extends keyof Values>(name: Name) {
      const row = await db
        .selectFrom('settings')
        .select('json')
        .where('name', '=', name)
        .executeTakeFirst();
      return row ? (JSON.parse(row.json) as Values[Name]) : null;
    },
    async write<Name extends keyof Values>(name: Name, value: Values[Name]) {
      await db
        .replaceInto('settings')
        .values({ name, json: JSON.stringify(value) })
        .execute();
      return value;
    },
  };
}

export type Settings = ReturnType<typeof createSettings>;
