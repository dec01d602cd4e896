/** One command on the cgminer socket, which most stock firmware has in some dialect. */
import type { MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { fields, isFields, list, type Fields } from '../../fields';
import { refusal } from '../../refusal';
import { parseBrokenJson } from './brokenJson';

export interface Reply {
  /** Holds `STATUS` (a letter), `Code`, `Msg` and `When`. */
  status: Fields;
  /** The command's own section. Empty if the firmware lacks or denies the command. */
  rows: Fields[];
  body: Fields;
  /** A front end answered that the mining process behind it is not running. */
  isStopped: boolean;
}

export function parseReply(reply: string, section: string): Reply {
  if (reply.startsWith('Socket connect failed')) {
    return { status: {}, rows: [], body: {}, isStopped: true };
  }
  const body = parseBrokenJson(reply);
  if (!isFields(body)) throw new MinerError('garbled');
  // Whatsminer's own commands answer flat, with their one row in place of the message.
  const status = Array.isArray(body.STATUS) ? fields(body.STATUS[0]) : body;
  const rows = isFields(status.Msg) ? [status.Msg] : list(body[section]).map(fields);
  return { status, rows, body, isStopped: false };
}

const SECTIONS: Record<string, string> = { estats: 'STATS', logon: 'SESSION' };

export async function ask(link: MinerLink, command: string, extra: Fields = {}) {
  const reply = await link.socket(JSON.stringify({ command, ...extra }));
  return parseReply(reply, SECTIONS[command] ?? command.toUpperCase());
}

/** The row of a command that some builds lack; it then has no fields. */
export const askRow = async (link: MinerLink, command: string) =>
  fields((await ask(link, command)).rows[0]);

/** The row of a command without which there is no reading. */
export async function demandRow(link: MinerLink, command: string) {
  const [row] = (await ask(link, command)).rows;
  if (!row) throw new MinerError('garbled');
  return row;
}

/** Sends a write, and throws the miner's reason unless it answers success. */
export async function order(link: MinerLink, command: string, parameter?: string) {
  const reply = await ask(link, command, { parameter });
  if (reply.status.STATUS !== 'S') throw refusal(reply.status.Msg);
  return reply;
}
