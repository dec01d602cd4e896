/** The engine: it polls the fleet, records its history and raises its alerts. */
import type { AlertEvent, AlertType } from '../alerts/model';
import type { Difficulties } from '../coins/model';
import type { MinerClient } from '../firmware/client';
import type { Clock } from '../ports/clock';
import type { NetworkMonitor } from '../ports/network';
import type { SecretStore } from '../ports/secrets';
import type { Database } from '../storage/database';
import type { Fleet, FleetResult } from './fleet';
import type { AdoptOutcome, MergeOptions, MergeOutcome, Replica, Roster } from './transfer';

/** What the host decides for the engine. */
export interface Policy {
  maxMiners: number;
  alertTypes: readonly AlertType[];
  /** How long a reading taken now is kept. */
  retentionDays: number;
  /** The user's own, shorter, limit on all readings. */
  retentionCapDays: number | null;
  difficulties: Difficulties;
}

export interface EngineParts {
  db: Database;
  client: MinerClient;
  clock: Clock;
  network: NetworkMonitor;
  secrets: SecretStore;
  newId: () => string;
  policy: Policy;
  /** Raises one notification for these events, and tells whether it was delivered. */
  notify: (events: AlertEvent[]) => Promise<boolean>;
}

export interface Engine extends Fleet {
  setPolicy(policy: Policy): void;
  exportRoster(): Roster;
  /** Only adds. Miners are matched by hardware id, else by address. */
  mergeRoster(roster: Roster, options: MergeOptions): FleetResult<MergeOutcome>;
  exportReplica(): Replica;
  /**
   * Replaces this side's fleet with a hub's; history stays with each machine. An event that is new
   * here and not silent notifies if `shouldNotify` says so.
   */
  adoptReplica(
    replica: Replica,
    shouldNotify: (event: AlertEvent) => boolean
  ): FleetResult<AdoptOutcome>;
}

export declare function createEngine(parts: EngineParts): Promise<Engine>;
