/** The fleet's tables. They are read whole at the start, so each row is one JSON document. */

export interface DocumentTable {
  id: string;
  document: string;
}

export interface FleetTables {
  miners: DocumentTable;
  /** By miner id. */
  vitals: DocumentTable;
  /** By miner id. */
  contacts: DocumentTable;
  /** One row: the subnets that the host was on when a miner last answered. */
  home: DocumentTable;
}
