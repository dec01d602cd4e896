export type FleetTables = Record<never, never>;
