/** What a home screen widget draws: plain text, already formatted. iOS cannot store a `null`. */

export interface WidgetRow {
  id: string;
  name: string;
  /** Empty unless the address is among the chosen fields. */
  address: string;
  tone: 'good' | 'caution' | 'danger' | 'muted';
  /** One for each column; none while `status` stands in their place. */
  cells: string[];
  /** Why the miner has no figures, such as "Offline"; otherwise empty. */
  status: string;
}

export interface WidgetModel {
  /** The fleet's hashrate, or the title of the empty state. */
  headline: string;
  /** The rest of the totals row. */
  totals: string[];
  columns: string[];
  rows: WidgetRow[];
  /** What to do next, where there are no rows. */
  hint: string;
  /** When the readings were taken. From `datedFrom` on, the label must carry the date. */
  updated: { sameDay: string; dated: string; datedFrom: number };
}

export const updatedLabel = ({ updated }: WidgetModel, now: number) =>
  now < updated.datedFrom ? updated.sameDay : updated.dated;
