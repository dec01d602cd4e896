/** Tells Bitmain's own firmware from the replacements, which also call themselves Antminer. */
import type { MinerLink } from '../../driver';
import { text } from '../../fields';
import { ask, type Reply } from '../cgminer/ask';

const REPLACEMENT = /boser|bosminer|hiveon|kaonsu|luxminer|rwglr|vnish/i;

/** `version` and `stats` open with the same row. `other` is asked if `reply` lacks it. */
export async function stockBuild(link: MinerLink, reply: Reply, other: 'version' | 'stats') {
  const { status, rows } = reply.rows.length > 0 ? reply : await ask(link, other);
  const [row = {}] = rows;
  const model = text(row.Type) ?? '';
  if (!/^antminer/i.test(model) || REPLACEMENT.test(JSON.stringify([status, row]))) return null;
  return { model, firmwareVersion: text(row.CompileTime) };
}
