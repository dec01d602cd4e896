/** What a home screen widget draws: plain text, already formatted. iOS cannot store a `null`. */
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { highest, present } from '../firmware/fields';
import { isOnline, minerHealth, type HealthTone } from '../fleet/health';
import { NO_VITALS, type FleetState, type Miner, type Reading } from '../fleet/model';
import { fleetTotals, type FleetTotals } from '../fleet/totals';
import type { Format } from '../format';
import type { Preferences } from '../preferences';

export interface WidgetRow {
  id: string;
  name: string;
  /** Empty unless the address is among the chosen fields. */
  address: string;
  tone: HealthTone;
  /** The hashrate, then the chosen figures; none while `status` stands in their place. */
  cells: string[];
  /** Why the miner has no figures, such as "Offline"; otherwise empty. */
  status: string;
}

export interface WidgetModel {
  /** The fleet's hashrate, or the title of the empty state. */
  headline: string;
  /** The rest of the totals row. */
  totals: string;
  rows: WidgetRow[];
  /** What to do next, where there are no rows. */
  hint: string;
  /** When the readings were taken. From `datedFrom` on, the label must carry the date. */
  updated: { sameDay: string; dated: string; datedFrom: number };
}

type Phrase =
  | 'emptyTitle'
  | 'emptyHint'
  | 'chooseHint'
  | 'online'
  | 'partialPower'
  | 'updated'
  | 'locked'
  | 'offline'
  | 'unread';

export type WidgetWording = (phrase: Phrase, values?: Record<string, string | number>) => string;

interface Settings extends Pick<Preferences, 'widgetMinerIds' | 'widgetFields'> {
  format: Format;
  say: WidgetWording;
}

const MISSING = '—';
const NEVER_UPDATED = { sameDay: '', dated: '', datedFrom: 0 };

const shown = (value: number | null, write: (value: number) => string) =>
  value === null ? MISSING : write(value);

/** The chip, then the regulator where there is one: "58°/50°C". */
function temperatures({ chipTempC, vrTempC }: Reading, format: Format) {
  const chip = shown(chipTempC, format.temperature);
  if (vrTempC === null) return chip;
  return `${chip.replace(format.temperatureUnit, '')}/${format.temperature(vrTempC)}`;
}

function rowOf(
  miner: Miner,
  fleet: FleetState,
  { widgetFields, format, say }: Settings
): WidgetRow {
  const vitals = fleet.vitals[miner.id] ?? NO_VITALS;
  const { reading } = vitals;
  const health = minerHealth(miner, vitals, fleet.rules);
  const row = {
    id: miner.id,
    name: miner.name,
    address: widgetFields.includes('address') ? miner.host : '',
    tone: fleet.away ? 'muted' : health.tone,
  };
  if (!reading || !isOnline(vitals)) {
    const silence = vitals.status === 'offline' ? 'offline' : 'unread';
    return { ...row, cells: [], status: say(vitals.locked ? 'locked' : silence) };
  }

  const efficiencyJth = health.hashrateThs ? reading.efficiencyJth : null;
  const cells = [
    shown(health.hashrateThs, format.hashrate),
    widgetFields.includes('power') && shown(reading.powerW, format.power),
    widgetFields.includes('temperatures') && temperatures(reading, format),
    widgetFields.includes('efficiency') &&
      shown(efficiencyJth, (value) => format.efficiency(value, miner.algorithm)),
  ];
  return { ...row, cells: cells.filter((cell) => cell !== false), status: '' };
}

function totalsLine(totals: FleetTotals, { widgetFields, format, say }: Settings) {
  const { headline, algorithms, powerW, powerReportedBy, onlineCount, minerCount } = totals;
  const parts = [
    ...algorithms.slice(1).map(({ hashrateThs }) => `+ ${shown(hashrateThs, format.hashrate)}`),
    say('online', { online: onlineCount, total: minerCount }),
  ];
  if (widgetFields.includes('power') && powerW !== null) {
    const power = format.power(powerW);
    const partial = say('partialPower', { power, reporting: powerReportedBy, total: onlineCount });
    parts.push(powerReportedBy < onlineCount ? partial : power);
  }
  if (widgetFields.includes('efficiency') && headline.efficiencyJth !== null) {
    parts.push(format.efficiency(headline.efficiencyJth, headline.algorithm));
  }
  return parts.join(' · ');
}

/** Goes by the oldest reading that counts, so that no figure is older than the label says. */
function updatedOf(fleet: FleetState, { format, say }: Settings) {
  const vitals = Object.values(fleet.vitals);
  const counted = present(vitals.filter(isOnline).map(({ lastSeenAt }) => lastSeenAt));
  const at = counted.length ? Math.min(...counted) : highest(vitals.map((one) => one.lastSeenAt));
  if (at === null) return NEVER_UPDATED;
  return {
    sameDay: say('updated', { time: format.time(at) }),
    dated: say('updated', { time: format.dateTime(at) }),
    datedFrom: startOfDay(addDays(at, 1)).getTime(),
  };
}

export function buildWidgetModel(fleet: FleetState, settings: Settings): WidgetModel {
  const { widgetMinerIds, format, say } = settings;
  if (fleet.miners.length === 0) return emptyWidgetModel(say);
  const totals = fleetTotals(fleet);
  const chosen = fleet.miners.filter(({ id }) => widgetMinerIds.includes(id));
  return {
    headline: shown(totals.headline.hashrateThs, format.hashrate),
    totals: totalsLine(totals, settings),
    rows: chosen.map((miner) => rowOf(miner, fleet, settings)),
    hint: chosen.length ? '' : say('chooseHint'),
    updated: updatedOf(fleet, settings),
  };
}

export const emptyWidgetModel = (say: WidgetWording): WidgetModel => ({
  headline: say('emptyTitle'),
  totals: '',
  rows: [],
  hint: say('emptyHint'),
  updated: NEVER_UPDATED,
});

export const updatedLabel = ({ updated }: WidgetModel, now: number) =>
  now < updated.datedFrom ? updated.sameDay : updated.dated;
