/** One pool as AxeOS and its forks store it: a bare host, a port, a user and some options. */
import type { MinerPool, PoolRules, PoolWrite } from '../control';
import { MinerError } from '../failure';
import { positive, text, type Fields } from '../fields';
import { splitStratumUrl, stratumUrl } from '../stratum';
import { isOn } from './values';

/** What a pool that asks for no password is sent. */
export const BLANK_PASSWORD = 'x';

export const POOL_TEXT_RULES: Pick<PoolRules, 'forbiddenCharacters' | 'maxBytes'> = {
  // The miner prints these fields into its JSON to the pool without escaping them.
  forbiddenCharacters: '"\\',
  maxBytes: { url: 255, worker: 255, password: 255 },
};

/** No pool comes of an empty slot. */
export function poolIn(record: Fields, slot: number, isActive: boolean): MinerPool[] {
  // The API stores a scheme if it is sent one, though the miner cannot connect with it.
  const host = text(record.stratumURL)?.replace(/^[\w+]+:\/\//, '');
  const port = positive(record.stratumPort);
  if (!host || !port) return [];
  const url = stratumUrl({ host, port, tls: isOn(record.stratumTLS) });
  return [{ slot, url, worker: text(record.stratumUser) ?? '', password: null, isActive }];
}

/** `record` with the pool's address and worker. Its other options stay as they are. */
export function withPool(record: Fields, { url, worker }: PoolWrite): Fields {
  const address = splitStratumUrl(url);
  if (!address) throw new MinerError('rejected');
  const { host, port, tls } = address;
  const written = { ...record, stratumURL: host, stratumPort: port, stratumUser: worker };
  // Left alone while it agrees, since a 2 stands for TLS with the owner's own certificate.
  if (tls === isOn(record.stratumTLS)) return written;
  // Each firmware ignores or refuses the type that the other uses.
  return { ...written, stratumTLS: typeof record.stratumTLS === 'boolean' ? tls : Number(tls) };
}
