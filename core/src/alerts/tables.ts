/** The tables of alerts. */
import type { DocumentTable } from '../fleet/tables';

export interface AlertTables {
  alertRules: DocumentTable;
  alertEvents: DocumentTable;
  /** By miner id. */
  baselines: DocumentTable;
  /** By event id: the place in line of each event that has yet to notify. */
  dueAlerts: DocumentTable;
}
