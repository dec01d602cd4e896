/** The sensor block of an Avalon's `estats`, which comes in three forms. */
import type { MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { fields, isFields, list, number, text, type Fields } from '../../fields';
import type { IdleCause } from '../../report';
import { askRow } from '../cgminer/ask';

const TOKEN = /\b(\w{1,32})\[([^[\]]*)\]/g;
const STOP_CAUSES: Record<number, IdleCause> = { 3: 'overheated', 4: 'paused' };

function tokensOf(stats: Fields): Fields | null {
  const { MMID0Summary: groups } = stats;
  if (isFields(groups)) return { ...fields(groups.Sysinfo), ...fields(groups.Hashinfo) };
  const block = stats['MM ID0'] ?? stats['MM ID0:Summary'];
  if (typeof block !== 'string') return null;
  return Object.fromEntries(
    [...block.matchAll(TOKEN)].map(([, name = '', value]) => [name, value])
  );
}

/** A token's numbers, whether they came as `27 94`, `26%`, a number or an array. */
export function numbersIn(token: unknown) {
  if (typeof token === 'number') return [number(token)];
  return (text(token)?.replaceAll('%', '').split(/\s+/) ?? list(token)).map(number);
}

export const numberIn = (token: unknown) => numbersIn(token)[0] ?? null;

/** The tokens by name, or `null` while the hash board has not come up. */
export async function askSensors(link: MinerLink) {
  const tokens = tokensOf(await askRow(link, 'estats'));
  // Every whole block has one of these rates, so this one was cut short.
  if (tokens && !('GHSspd' in tokens || 'GHSmm' in tokens)) throw new MinerError('garbled');
  return tokens;
}

export function stopCauseOf(tokens: Fields): IdleCause | null {
  const stopCode = numberIn(tokens.SoftOFF);
  if (stopCode) return STOP_CAUSES[stopCode] ?? 'fault';
  return text(tokens.SYSTEMSTATU)?.includes('In Idle') ? 'paused' : null;
}
