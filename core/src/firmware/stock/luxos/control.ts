/** Controls LuxOS. A write needs the miner's one session, which must be given back. */
import { SECOND_MS } from '../../../time';
import type { MinerControl, Settings } from '../../control';
import type { MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { number, present, text, type Fields } from '../../fields';
import { ask, demandRow, order } from '../cgminer/ask';

type Write = (command: string, ...values: string[]) => Promise<unknown>;

/** A write that hangs must leave time to turn thermal management back on and free the session. */
const WRITE_TIMEOUT_MS = 10 * SECOND_MS;

export const isAsleep = (config: Fields) => text(config.CurtailMode)?.toLowerCase() === 'sleep';

async function inSession(link: MinerLink, work: (write: Write) => Promise<unknown>) {
  const sessionId = text((await order(link, 'logon')).rows[0]?.SessionID);
  if (!sessionId) throw new MinerError('garbled');
  const socket = (request: string) => link.socket(request, { timeoutMs: WRITE_TIMEOUT_MS });
  const write: Write = (command, ...values) =>
    order({ ...link, socket }, command, [sessionId, ...values].join(','));
  try {
    await work(write);
  } finally {
    // A miner that reboots cannot answer this, and the outcome is the write's either way.
    await write('logoff').catch(() => undefined);
  }
}

async function readSettings(link: MinerLink) {
  const config = await demandRow(link, 'config');
  const workMode = text(config.Profile) ?? undefined;
  const profiles = (await ask(link, 'profiles')).rows
    // Steps above 0 are overclocks, which can draw more than the power supply is made for.
    .filter((profile) => (number(profile.Step) ?? 0) <= 0 || profile['Profile Name'] === workMode)
    .sort((a, b) => (number(a.Watts) ?? 0) - (number(b.Watts) ?? 0));
  const names = present(profiles.map((profile) => text(profile['Profile Name'])));
  return {
    current: { paused: isAsleep(config), workMode },
    // A comma would be read as the end of the name.
    offers: { workMode: names.filter((name) => !name.includes(',')) },
  };
}

/** Thermal management picks the profile while it is on, so it is off for the length of the write. */
async function setProfile(link: MinerLink, write: Write, name: string) {
  const isManaged = (await demandRow(link, 'config')).IsAtmEnabled === true;
  try {
    if (isManaged) await write('atmset', 'enabled=false');
    await write('profileset', name);
  } finally {
    if (isManaged) await write('atmset', 'enabled=true');
  }
}

async function writeSettings(link: MinerLink, { workMode, paused }: Settings) {
  await inSession(link, async (write) => {
    if (workMode) await setProfile(link, write, workMode);
    if (paused !== undefined) await write('curtail', paused ? 'sleep' : 'wakeup');
  });
  return 'live' as const;
}

export const luxosControl: MinerControl = {
  settings: { read: readSettings, write: writeSettings },
  restart: (link) => inSession(link, (write) => write('rebootdevice')),
  async identify(link) {
    const isBlinking = (await demandRow(link, 'config')).RedLed === 'blink';
    await inSession(link, (write) => write('ledset', 'red', isBlinking ? 'auto' : 'blink'));
  },
};
