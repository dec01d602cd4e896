/** Reads the fields that AxeOS named and its forks kept. */
import { amount, divided, highest, macAddress, number, positive, present, text } from '../fields';
import type { Fields } from '../fields';
import { buildReport, type Details, type Identity, type Measures, type Report } from '../report';
import { difficulty, isOn, percent, temperature, wholePercent } from './values';

/** The chips ramp up, and the pool connects, within this time of a boot. */
const START_UP_S = 120;

/** Leaves room for luck, and for firmware that knows of only one of a board's nine chips. */
const MAX_TIMES_EXPECTED = 20;

/** What one firmware reports in a way of its own. */
interface Particulars {
  identity: Pick<Identity, 'model'> & Partial<Identity>;
  measures?: Partial<Omit<Measures, 'efficiencyJth'>>;
  details: Pick<Details, 'pools'> & Partial<Details>;
}

/** Until `fanrpm` got its name, `fanspeed` was the stored manual speed and not the fan's own. */
export const reportsStoredFanSpeed = (info: Fields) => 'fanSpeed' in info || 'fanSpeedRpm' in info;

/** `overheat` was the flag's name in one release. */
export const isOverheated = (info: Fields) => isOn(info.overheat_mode) || isOn(info.overheat);

const measuresOf = (info: Fields) => ({
  hashrateThs: divided(amount(info.hashRate), 1000),
  powerW: positive(info.power),
  chipTempC: highest([info.temp, info.temp2].map(temperature)),
  vrTempC: temperature(info.vrTemp),
  fanPct:
    reportsStoredFanSpeed(info) && isOn(info.autofanspeed) ? null : wholePercent(info.fanspeed),
  uptimeS: amount(info.uptimeSeconds),
  bestDiff: difficulty(info.bestDiff).value,
  sessionBestDiff: difficulty(info.bestSessionDiff).value,
  sharesAccepted: amount(info.sharesAccepted),
  sharesRejected: amount(info.sharesRejected),
});

function expectedGhs(info: Fields) {
  // Each small core tries one hash a cycle.
  const factors = [info.frequency, info.smallCoreCount, info.asicCount];
  const mhs = factors.reduce<number>((product, factor) => product * (positive(factor) ?? 0), 1);
  return positive(info.expectedHashrate) ?? positive(mhs / 1000);
}

const detailsOf = (info: Fields) => ({
  networkDifficulty: positive(difficulty(info.networkDifficulty).value),
  bestDiffRounding: difficulty(info.bestDiff).rounding,
  sessionBestDiffRounding: difficulty(info.bestSessionDiff).rounding,
  expectedHashrateThs: divided(expectedGhs(info), 1000),
  errorPct: percent(info.errorPercentage),
  frequencyMhz: positive(info.frequency),
  coreVoltageMv: positive(info.coreVoltage),
  // `voltage` is the supply's, not the core's.
  inputVoltageV: divided(positive(info.voltage ?? info.voltagei), 1000),
  boardTempC: highest([info.boardtemp1, info.boardtemp2].map(temperature)),
  // A first fan at 0 has stopped; a second one at 0 is not fitted.
  fansRpm: present([
    amount(info.fanrpm ?? info.fanSpeedRpm ?? info.fanSpeed),
    positive(info.fan2rpm ?? info.fanrpm2),
  ]),
  chipModel: text(info.ASICModel),
  wifiSignalDbm: number(info.wifiRSSI) || null,
});

/** A chip's counter that wraps or is reset gives, for a moment, a rate that no board can reach. */
const unlessSpike = (hashrateThs: number | null, expectedThs: number | null) =>
  hashrateThs && expectedThs && hashrateThs > MAX_TIMES_EXPECTED * expectedThs ? null : hashrateThs;

export function reportOf(info: Fields, own: Particulars): Report {
  const measures = { ...measuresOf(info), ...own.measures };
  const details = { ...detailsOf(info), ...own.details };
  const { idleCause: stopped = null } = details;
  // A stopped miner may go on reporting its last hashrate, or a mean that falls only slowly.
  const hashrateThs = stopped ? 0 : unlessSpike(measures.hashrateThs, details.expectedHashrateThs);
  const isYoung = (measures.uptimeS ?? Infinity) < START_UP_S;
  const isStarting = isYoung && hashrateThs === 0 && (!stopped || stopped === 'no-pool');

  return buildReport(
    {
      algorithm: 'sha256d',
      hardwareId: macAddress(info.macAddr),
      firmwareVersion: text(info.version),
      hostname: text(info.hostname),
      ...own.identity,
    },
    { ...measures, hashrateThs },
    { ...details, idleCause: isStarting ? 'starting' : stopped }
  );
}
