/** Judges a trial at each reading: heat at once, errors and hashrate once they persist. */
import { present } from '../../firmware/fields';
import { efficiencyOf, type Report } from '../../firmware/report';
import { keysOf, pick } from '../model';
import { differingKeys } from '../settingsPlan';
import { timingOf, type Figures, type Trial, type TrialCause } from './model';

/** Firmware cuts the power at about 105 °C, and a trial should end well short of that. */
const VR_LIMIT_C = 95;
/** A miner that was already hot may try a cooler preset, as long as it gets no hotter. */
const HEAT_NOISE_C = 3;
const READINGS_IN_A_ROW = 3;
const ERROR_RISE_PCT = 5;
const REJECTS = { atLeast: 5, share: 0.25 };
/** A reported hashrate is an estimate that wanders, so only a minute's mean is held to a floor. */
const HASHRATE = { readings: 12, floor: 0.75 };

export interface TrialReading {
  watchedMs: number;
  report: Report;
}

function meanOf(readings: TrialReading[], figure: (report: Report) => number | null) {
  const values = present(readings.map(({ report }) => figure(report)));
  return values.length ? values.reduce((sum, value) => sum + value) / values.length : null;
}

const minedThs = ({ measures, details }: Report) => (details.idleCause ? 0 : measures.hashrateThs);

const persists = (readings: TrialReading[], holds: (report: Report) => boolean) =>
  readings.length >= READINGS_IN_A_ROW &&
  readings.slice(-READINGS_IN_A_ROW).every(({ report }) => holds(report));

export const isHot = ({ measures, details }: Report, chipLimitC: number, vrLimitC = VR_LIMIT_C) =>
  details.idleCause === 'overheated' ||
  (measures.chipTempC ?? details.boardTempC ?? 0) >= chipLimitC ||
  (measures.vrTempC ?? 0) >= vrLimitC;

function runsHot({ worksHarder, before }: Trial, report: Report, thresholdC: number) {
  const limit = (usualC: number, beforeC: number | null) =>
    worksHarder ? usualC : Math.max(usualC, (beforeC ?? 0) + HEAT_NOISE_C);
  return isHot(report, limit(thresholdC, before.chipTempC), limit(VR_LIMIT_C, before.vrTempC));
}

function isRetuned({ tried }: Trial, { details }: Report) {
  const shown = {
    frequencyMhz: details.frequencyMhz ?? undefined,
    coreVoltageMv: details.coreVoltageMv ?? undefined,
  };
  return differingKeys(pick(shown, keysOf(tried)), tried).length > 0;
}

function rejectsShares(readings: TrialReading[]) {
  const [first, last] = [readings[0]?.report.measures, readings.at(-1)?.report.measures];
  const rejected = (last?.sharesRejected ?? 0) - (first?.sharesRejected ?? Infinity);
  const accepted = (last?.sharesAccepted ?? 0) - (first?.sharesAccepted ?? 0);
  return rejected >= REJECTS.atLeast && rejected > REJECTS.share * (rejected + accepted);
}

/** `0` for a lower mode, of which nothing is known but that it mines. */
function expectedThs({ before, tried, wayBack, worksHarder }: Trial) {
  const ratio = (key: 'frequencyMhz' | 'powerTargetW') => (tried[key] ?? 1) / (wayBack[key] ?? 1);
  const isLowerMode = !worksHarder && (tried.workMode ?? tried.workLevel) !== undefined;
  if (isLowerMode) return 0;
  return (before.hashrateThs ?? 0) * ratio('frequencyMhz') * Math.min(1, ratio('powerTargetW'));
}

function lostHashrate(trial: Trial, settled: TrialReading[]) {
  if (persists(settled, (report) => !minedThs(report))) return true;
  const meanThs = meanOf(settled, minedThs) ?? 0;
  return settled.length >= HASHRATE.readings && meanThs < HASHRATE.floor * expectedThs(trial);
}

/** `readings` are the latest ones, oldest first. */
export function judgeTrial(
  trial: Trial,
  readings: TrialReading[],
  { thresholdC, errorPctBefore }: { thresholdC: number; errorPctBefore: number }
): TrialCause | null {
  const latest = readings.at(-1)?.report;
  if (!latest) return null;
  if (runsHot(trial, latest, thresholdC)) return 'heat';
  if (persists(readings, (report) => isRetuned(trial, report))) return 'retuned';

  const settled = readings.filter(({ watchedMs }) => watchedMs >= timingOf(trial.tried).settleMs);
  const errs = ({ details }: Report) => (details.errorPct ?? 0) >= errorPctBefore + ERROR_RISE_PCT;
  if (latest.details.idleCause === 'fault' || persists(readings, errs) || rejectsShares(settled)) {
    return 'errors';
  }
  return lostHashrate(trial, settled) ? 'lost-hashrate' : null;
}

/** Hashrate and power as means, since they jump about; temperatures as they are now. */
export function figuresOf(readings: TrialReading[]): Figures {
  const recent = readings.slice(-HASHRATE.readings);
  const hashrateThs = meanOf(recent, minedThs);
  const powerW = meanOf(recent, ({ measures }) => measures.powerW);
  const { chipTempC = null, vrTempC = null } = readings.at(-1)?.report.measures ?? {};
  return {
    hashrateThs,
    powerW,
    efficiencyJth: efficiencyOf(powerW, hashrateThs),
    chipTempC,
    vrTempC,
  };
}
