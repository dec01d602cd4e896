/** The little that the engine needs from an SQLite binding. */

export type SqlValue = string | number | null | Uint8Array;

export interface SqlPort {
  all(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
  run(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  close(): Promise<void>;
}
