/** Each miner's latest trial: live for the screens, and on disk so that its way back outlives the app. */
import { createStore } from 'zustand/vanilla';

import type { Database } from '../../storage/database';
import { trialSchema, type Trial } from './model';

export function createTrialStore(db: Database) {
  const state = createStore<Record<string, Trial>>(() => ({}));
  const show = (trial: Trial) => state.setState({ [trial.minerId]: trial });

  return {
    state,
    get: (minerId: string) => state.getState()[minerId],
    /** For progress, which is worth nothing after the app has been closed. */
    show,
    /** Shows the trial in any case, and tells whether it reached the disk. */
    save(trial: Trial) {
      show(trial);
      return db
        .replaceInto('trials')
        .values({ minerId: trial.minerId, document: JSON.stringify(trial) })
        .execute()
        .then(
          () => true,
          () => false
        );
    },
    async remove(minerId: string) {
      state.setState(({ [minerId]: removed, ...others }) => others, true);
      // A row that stays is settled at the next start, which does no harm.
      await db
        .deleteFrom('trials')
        .where('minerId', '=', minerId)
        .execute()
        .catch(() => undefined);
    },
    async stored() {
      const rows = await db.selectFrom('trials').select('document').execute();
      return rows.map(({ document }) => trialSchema.parse(JSON.parse(document)));
    },
  };
}
