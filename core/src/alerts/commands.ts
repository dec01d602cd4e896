/** The engine's commands on alerts. */
import type { Fleet, FleetResult } from '../fleet/fleet';
import type { Ledger } from '../fleet/ledger';
import { withDossiers, type Dossier } from '../fleet/snapshot';
import type { Clock } from '../ports/clock';
import { done, fail, ok } from '../result';
import { withAnnouncement, withoutAnnouncement } from './announcements';
import { logDismissed } from './log';
import { alertRuleSchema } from './model';
import { isRecent } from './observation';
import { DEFAULT_RULES, identifyRule, withRules } from './rules';

type AlertCommands = Pick<
  Fleet,
  'saveRule' | 'removeRule' | 'dismissEvent' | 'announceChange' | 'withdrawChange'
>;

export function createAlertCommands({
  ledger,
  clock,
}: {
  ledger: Ledger;
  clock: Clock;
}): AlertCommands {
  /** A full disk must not stand in the way of a change to a miner, so this cannot fail on storage. */
  async function amend(
    minerId: string,
    change: (dossier: Dossier) => Partial<Dossier>
  ): FleetResult {
    await ledger.note((before) => {
      const dossier = before.dossiers.get(minerId);
      return dossier ? withDossiers(before, [{ ...dossier, ...change(dossier) }]) : before;
    });
    return ledger.current().dossiers.has(minerId) ? done : fail({ reason: 'not-found' });
  }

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

    announceChange: (minerId, change, pools) =>
      amend(minerId, ({ baseline, vitals }) => ({
        baseline: withAnnouncement(baseline, change, clock.now(), pools),
        vitals: change === 'restart' ? { ...vitals, restarting: true } : vitals,
      })),

    withdrawChange: (minerId, change) =>
      amend(minerId, ({ baseline: before, vitals }) => {
        const baseline = withoutAnnouncement(before, change);
        const restarting = vitals.restarting && isRecent(baseline.announcedAt.restart, clock.now());
        return { baseline, vitals: { ...vitals, restarting } };
      }),
  };
}
