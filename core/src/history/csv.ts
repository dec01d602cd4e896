/** A series as a file for spreadsheets. */
import { formatISO } from 'date-fns/formatISO';
import Papa from 'papaparse';

import type { HistoryQuery, Metric, Series } from './model';

const COLUMN_NAMES: Record<Metric, string> = {
  hashrateThs: 'hashrate (TH/s)',
  chipTempC: 'chip temperature (°C)',
  vrTempC: 'VR temperature (°C)',
  powerW: 'power (W)',
  efficiencyJth: 'efficiency (J/TH)',
};

/** Text that a spreadsheet would take for a formula, or for a number or a date such as "3-1". */
const NOT_READ_AS_TEXT = /^\s*[=+\-@]|^[\t\r]|^\s*[\d.,][\d\s.,:/%e+-]*$/i;
/** Without it, Excel reads the file in the computer's old code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Drops the noise that adding up floats leaves in the last digits. */
const tidy = (value: number) => Number(value.toPrecision(9));

export function toCsv(series: Series, metric: Metric, minerName: string) {
  const figures = ['Mean', 'Minimum', 'Maximum'].map((kind) => `${kind} ${COLUMN_NAMES[metric]}`);
  const data = series.points.map(({ at, mean, min, max }) => [
    formatISO(at),
    minerName,
    ...[mean, min, max].map(tidy),
  ]);
  const fields = ['Time', 'Miner', ...figures];
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: NOT_READ_AS_TEXT });
}

export const csvFileName = ({ metric, range }: HistoryQuery, at: number) =>
  `pitlamp-${metric}-${range}-${formatISO(at, { representation: 'date' })}.csv`;
