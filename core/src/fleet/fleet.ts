/** The one interface through which screens read and edit the fleet, on the phone or on a hub. */
import type { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { AnnouncedPools, ownChangeSchema } from '../alerts/baseline';
import type { AlertRule } from '../alerts/model';
import type { HistoryQuery, Series } from '../history/model';
import type { Result } from '../result';
import type { FleetState, Miner, minerEditSchema, NewMiner } from './model';

export type FleetFailure =
  | { reason: 'limit-reached' | 'not-found' | 'invalid' | 'storage' | 'hub-unreachable' }
  | { reason: 'duplicate'; name: string };

export type FleetResult<T = void> = Promise<Result<T, FleetFailure>>;

export type MinerEdit = z.infer<typeof minerEditSchema>;

export type OwnChange = z.infer<typeof ownChangeSchema>;

export interface Fleet {
  state: Pick<StoreApi<FleetState>, 'getState' | 'subscribe'>;
  /** Polls now and every 10 s. */
  start(): void;
  /** Stops polling, and resolves once what was read is stored. */
  stop(): Promise<void>;
  /** One round now, started or not. Resolves once it is stored and its alerts are handed on. */
  refresh(): Promise<void>;
  addMiner(miner: NewMiner): FleetResult<Miner>;
  editMiner(minerId: string, edit: MinerEdit): FleetResult;
  removeMiner(minerId: string): FleetResult;
  reorderMiners(minerIds: string[]): FleetResult;
  /** Makes or replaces the rule for that type and miner. */
  saveRule(rule: Omit<AlertRule, 'id'>): FleetResult;
  removeRule(ruleId: string): FleetResult;
  dismissEvent(eventId: string): FleetResult;
  /** Of the pool lists that the miner may show afterwards, only `pools` raises no alert. */
  announceChange(minerId: string, change: OwnChange, pools?: AnnouncedPools): FleetResult;
  /** The change that was last announced did not happen, so it excuses nothing. */
  withdrawChange(minerId: string, change: OwnChange): FleetResult;
  readHistory(query: HistoryQuery): FleetResult<Series>;
}
