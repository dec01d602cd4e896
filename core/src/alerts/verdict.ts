/** Turns what the judges find into events: by the rules, once each, and silent where need be. */
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { MINUTE_MS } from '../time';
import type { Baseline, IncidentType } from './baseline';
import type { AlertEvent, AlertFacts, AlertType } from './model';
import type { Scene } from './observation';
import { isAlertOn, isMuted } from './rules';
import { createAlertWording } from './wording';

const REPEAT_WINDOW_MS = 10 * MINUTE_MS;

export interface Verdict {
  baseline: Baseline;
  events: AlertEvent[];
}

/** `unclear` leaves an incident as it is, and `moot` drops it without a word. */
export type Condition = 'bad' | 'good' | 'unclear' | 'moot';

export type Figures = Omit<AlertFacts, 'minerName' | 'phase'>;

interface Finding {
  type: AlertType;
  /** Sets it apart from this miner's other events of its type. */
  key: unknown;
  facts: Figures;
  phase?: AlertFacts['phase'];
}

let inEnglish: ReturnType<typeof createAlertWording> | undefined;

/** Collects one miner's events of one moment. */
export function openVerdict(start: Baseline, { miner, rules, policy, now }: Scene) {
  let baseline = start;
  const events: AlertEvent[] = [];

  const isOn = (type: AlertType) =>
    policy.alertTypes.includes(type) && isAlertOn(rules, type, miner.id);

  /** Whether an event of this type may notify now. If so, the next one has to wait. */
  function takeTurn(type: AlertType) {
    if (type !== 'block-found' && isMuted(miner, now)) return false;
    if (Math.abs(now - (baseline.notifiedAt[type] ?? -Infinity)) < REPEAT_WINDOW_MS) return false;
    baseline = { ...baseline, notifiedAt: { ...baseline.notifiedAt, [type]: now } };
    return true;
  }

  function list({ type, key, facts, phase = 'began' }: Finding, notifies: boolean) {
    const identity = JSON.stringify([baseline.lineage, type, phase, key]);
    const told = { ruleType: type, facts: { minerName: miner.name, phase, ...facts } };
    inEnglish ??= createAlertWording('en');
    events.push({
      ...told,
      id: bytesToHex(sha256(utf8ToBytes(identity))).slice(0, 32),
      minerId: miner.id,
      occurredAt: now,
      message: inEnglish([told]).title,
      silent: !notifies,
      delivered: false,
      dismissed: false,
    });
  }

  function followIncident(type: IncidentType, condition: Condition, facts: Figures) {
    const { serial, stage } = baseline.incidents[type];
    if (condition === 'moot' || !isOn(type)) return { serial, stage: 'none' } as const;
    if (condition === 'good' && stage !== 'none') {
      list(
        { type, key: serial, facts, phase: 'over' },
        stage === 'notified' && !isMuted(miner, now)
      );
      return { serial, stage: 'none' } as const;
    }
    if (condition !== 'bad' || stage === 'notified') return { serial, stage };

    // An incident that had to keep quiet speaks up if it outlasts the mute or the repeat window.
    const key = stage === 'none' ? serial + 1 : serial;
    const notifies = takeTurn(type);
    if (notifies || stage === 'none') list({ type, key, facts }, notifies);
    return { serial: key, stage: notifies ? 'notified' : 'listed' } as const;
  }

  return {
    /** Raises something that happens once. The record that a block sets is only listed. */
    raise(finding: Finding) {
      if (!isOn(finding.type)) return;
      const isUpstaged =
        finding.type === 'new-best-diff' &&
        events.some(({ ruleType }) => ruleType === 'block-found');
      list(finding, !isUpstaged && takeTurn(finding.type));
    },
    /** Follows something that lasts, and says when it begins and when it is over. */
    track(type: IncidentType, condition: Condition, facts: Figures = {}) {
      if (condition !== 'bad' && baseline.incidents[type].stage === 'none') return;
      const incident = followIncident(type, condition, facts);
      baseline = { ...baseline, incidents: { ...baseline.incidents, [type]: incident } };
    },
    close: (): Verdict => ({ baseline, events }),
  };
}
