/** The recorded history: it takes readings, answers queries and drops what has expired. */
import type { Algorithm } from '../coins/model';
import type { Reading } from '../fleet/model';
import type { Clock } from '../ports/clock';
import type { Database } from '../storage/database';
import type { HistoryQuery, Series } from './model';

export interface HistoryEntry {
  reading: Reading;
  algorithm: Algorithm;
  /** The miner answers but is not mining, whatever hashrate it still reports. */
  idle: boolean;
}

export interface History {
  record(trx: Database, entries: readonly HistoryEntry[], retentionDays: number): Promise<void>;
  forget(trx: Database, minerId: string): Promise<void>;
  read(query: HistoryQuery): Promise<Series>;
  prune(capDays: number | null): Promise<void>;
}

export declare function createHistory(parts: { db: Database; clock: Clock }): History;
