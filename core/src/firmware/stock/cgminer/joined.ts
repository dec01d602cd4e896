/** Several reads on one connection, for firmware that is known to take `summary+pools`. */
import type { MinerLink } from '../../driver';
import { fields, list } from '../../fields';
import { parseBrokenJson } from './brokenJson';

function partsOf(reply: string) {
  try {
    return fields(parseBrokenJson(reply));
  } catch {
    return {};
  }
}

/** A link that already holds these commands' replies. One that did not succeed is sent singly. */
export async function readAhead(link: MinerLink, commands: string[]): Promise<MinerLink> {
  const parts = partsOf(await link.socket(JSON.stringify({ command: commands.join('+') })));
  const replies = new Map<string, string>();
  for (const command of commands) {
    const part = fields(list(parts[command])[0]);
    const hasSucceeded = fields(list(part.STATUS)[0]).STATUS === 'S';
    if (hasSucceeded) replies.set(JSON.stringify({ command }), JSON.stringify(part));
  }
  return {
    ...link,
    socket: async (text, options) => replies.get(text) ?? link.socket(text, options),
  };
}
