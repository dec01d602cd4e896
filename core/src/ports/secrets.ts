/** Where passwords and tokens are kept: never in a table. */

/** Keys hold only letters, digits, `.`, `-` and `_`, which is what phone keychains accept. */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
