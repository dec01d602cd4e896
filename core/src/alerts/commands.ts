/** The engine's commands on alerts. */
import type { Fleet } from '../fleet/fleet';
import type { Ledger } from '../fleet/ledger';
import { withDossiers } from '../fleet/snapshot';
import type { Clock } from '../ports/clock';
import { done, fail, ok } from '../result';
import { withAnnouncement } from './judge';
import { logDismissed } from './log';
import { alertRuleSchema } from './model';
import { DEFAULT_RULES, identifyRule, withRules } from './rules';

type AlertCommands = Pick<Fleet, 'saveRule' | 'removeRule' | 'dismissEvent' | 'announceChange'>;

export function createAlertCommands({
  ledger,
  clock,
}: {
  ledger: Ledger;
  clock: Clock;
}): AlertCommands {
  return {
    saveRule: (input) =>
      ledger.edit((before) => {
        const rule = alertRuleSchema.safeParse(identifyRule(input)).data;
        if (!rule) return fail({ reason: 'invalid' });
        if (rule.minerId !== null && !before.dossiers.has(rule.minerId)) {
          return fail({ reason: 'not-found' });
        }
        return ok({ ...before, rules: withRules(before.rules, [rule]) });
      }),

    /** A rule for all miners goes back to its default. */
    removeRule: (ruleId) =>
      ledger.edit((before) => {
        const others = before.rules.filter(({ id }) => id !== ruleId);
        if (others.length === before.rules.length) return fail({ reason: 'not-found' });
        return ok({ ...before, rules: withRules(DEFAULT_RULES, others) });
      }),

    dismissEvent: (eventId) =>
      ledger.edit((before) =>
        before.log.events.some(({ id }) => id === eventId)
          ? ok({ ...before, log: logDismissed(before.log, eventId) })
          : fail({ reason: 'not-found' })
      ),

    // A full disk must not stand in the way of a change to a miner, so this cannot fail on storage.
    async announceChange(minerId, change, pools) {
      await ledger.note((before) => {
        const dossier = before.dossiers.get(minerId);
        if (!dossier) return before;
        const baseline = withAnnouncement(dossier.baseline, change, clock.now(), pools);
        const vitals =
          change === 'restart' ? { ...dossier.vitals, restarting: true } : dossier.vitals;
        return withDossiers(before, [{ ...dossier, baseline, vitals }]);
      });
      return ledger.current().dossiers.has(minerId) ? done : fail({ reason: 'not-found' });
    },
  };
}
