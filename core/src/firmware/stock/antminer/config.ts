/** The configuration of an S19 or later, which is read and written whole. */
import type { MinerLink } from '../../driver';
import { fields, number, parseJson, type Fields } from '../../fields';
import { refusal, secretsIn } from '../../refusal';
import { cgi } from '../web/cgi';

export const WORK_MODES = { normal: 0, sleep: 1 };

export async function readConfig(link: MinerLink) {
  const saved = fields(await cgi(link).get('get_miner_conf'));
  const mode = number(saved['bitmain-work-mode'] ?? saved['miner-mode']) ?? WORK_MODES.normal;
  return { saved, mode, pools: saved.pools };
}

interface Config {
  saved: Fields;
  mode: number;
  pools: unknown;
}

export async function writeConfig(link: MinerLink, { saved, mode, pools }: Config) {
  // Some keys are written under another name than they are read by, and builds differ on which.
  const body = {
    pools,
    'bitmain-fan-ctrl': saved['bitmain-fan-ctrl'],
    'bitmain-fan-pwm': saved['bitmain-fan-pwm'],
    'freq-level': saved['bitmain-freq-level'],
    'miner-mode': mode,
    'bitmain-work-mode': mode,
  };
  const reply = fields(parseJson(await cgi(link).write('POST', 'set_miner_conf', body)));
  if (reply.stats !== 'success') throw refusal(reply.msg, secretsIn(body));
}
