/** The fleet's tables. A column named after a shape holds that shape as JSON. */

export interface FleetTables {
  miners: { id: string; miner: string };
  vitals: { minerId: string; vitals: string; contact: string };
  home: { id: 1; subnets: string };
}
