/** Controls a Canaan Avalon. Only a change of pools needs the miner's login. */
import { SECOND_MS } from '../../../time';
import type { MinerControl, PoolRules, PoolWrite, Settings, SettingsSheet } from '../../control';
import type { MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { number, text } from '../../fields';
import { refusal, sendInSteps } from '../../refusal';
import { ask } from '../cgminer/ask';
import { askPools } from '../cgminer/common';
import { editablePool, passwordOf, POOL_SLOTS } from '../pools';
import { choiceNamed, demandAvalon, type Choices } from './models';
import { askSensors, numberIn, stopCauseOf } from './sensors';

const AUTOMATIC_FAN = -1;
const STANDBY_DELAY_S = 5;
/** A smaller `When` is the time since boot. */
const EARLIEST_DATE_S = 1e9;
const LAMP = { steady: '1', flashing: '2', memoryKey: 'lamp-effect' };

const POOL_RULES: PoolRules = {
  maxPools: POOL_SLOTS,
  canRemove: false,
  supportsTls: true,
  forbiddenCharacters: ',',
  maxBytes: { url: 384, worker: 128, password: 128 },
  keepsPassword: 'never',
};

async function setOption(link: MinerLink, option: string) {
  const { STATUS, Msg } = (await ask(link, 'ascset', { parameter: `0,${option}` })).status;
  // "Information" is how standby reports success, and how other options say they were ignored.
  const isDone = STATUS === 'S' || (STATUS === 'I' && text(Msg)?.includes('success'));
  if (!isDone) throw refusal(Msg);
}

async function readSettings(link: MinerLink): Promise<SettingsSheet> {
  const { capabilities, modes, levels } = await demandAvalon(link);
  const tokens = (await askSensors(link)) ?? {};
  const sheet: SettingsSheet = { current: {}, offers: {} };

  const offer = (key: 'workMode' | 'workLevel', choices: Choices | undefined, token: unknown) => {
    if (!choices || !capabilities.includes('work-mode')) return;
    sheet.offers[key] = Object.keys(choices);
    const current = choiceNamed(choices, numberIn(token));
    if (current) sheet.current[key] = current;
  };
  offer('workMode', modes, tokens.WORKMODE);
  offer('workLevel', levels, tokens.WORKLEVEL);
  if (capabilities.includes('pause')) sheet.current.paused = stopCauseOf(tokens) === 'paused';
  // No token tells whether the fan is automatic, so it has no current value.
  if (capabilities.includes('fan')) sheet.offers.fanPct = { range: { min: 15, max: 100 } };
  return sheet;
}

function known<T>(value: T | undefined) {
  if (value === undefined) throw new MinerError('rejected');
  return value;
}

/** Standby is scheduled by the miner's own clock, which need not agree with ours. */
async function standbyOption(link: MinerLink, paused: boolean) {
  const whenS = number((await ask(link, 'version')).status.When) ?? 0;
  const nowS = whenS > EARLIEST_DATE_S ? whenS : Math.floor(link.now() / SECOND_MS);
  return `${paused ? 'softoff' : 'softon'},1:${nowS + STANDBY_DELAY_S}`;
}

async function writeSettings(link: MinerLink, change: Settings) {
  const { workMode, workLevel, fanMode, fanPct, paused } = change;
  const { modes, levels } = await demandAvalon(link);
  const options = [
    workMode && `workmode,set,${known(modes?.[workMode])}`,
    workLevel && `worklevel,set,${known(levels?.[workLevel])}`,
    fanMode && `fan-spd,${fanMode === 'auto' ? AUTOMATIC_FAN : Math.round(known(fanPct))}`,
    paused !== undefined && (await standbyOption(link, paused)),
  ].flatMap((option) => (option ? [option] : []));
  await sendInSteps(options, (option) => setOption(link, option));
  return 'live' as const;
}

async function readPools(link: MinerLink) {
  const pools = await askPools(link);
  if (!pools) throw new MinerError('garbled');
  return { pools: pools.map(editablePool), rules: POOL_RULES };
}

async function writePools(link: MinerLink, pools: PoolWrite[]) {
  if (!link.login) throw new MinerError('login-needed');
  const login = [link.login.user, link.login.password];
  // Commas part the fields and have no escape, so an empty field or a comma shifts the rest.
  if (login.some((field) => !field || field.includes(','))) throw new MinerError('login-refused');
  const slots = pools.map((pool) => [pool.url, pool.worker, passwordOf(pool)]);
  if (slots.flat().some((field) => field.includes(','))) throw new MinerError('rejected');

  await sendInSteps(slots, async (pool, slot) => {
    const parameter = [...login, slot, ...pool].join(',');
    const { STATUS, Msg } = (await ask(link, 'setpool', { parameter })).status;
    if (STATUS === 'S') return;
    if (/user(name|pass) err/.test(text(Msg) ?? '')) throw new MinerError('login-refused');
    throw refusal(Msg, [...login, ...pool]);
  });
  return 'hidden-until-restart' as const;
}

/** Makes the lamp flash in its own colour, or puts back what it did before. */
async function identify(link: MinerLink) {
  const [effect, ...colour] = text((await askSensors(link))?.LEDUser)?.split('-') ?? [];
  if (!effect) throw new MinerError('garbled');
  const earlier = text(link.memory.get(LAMP.memoryKey)) ?? LAMP.steady;
  const next = effect === LAMP.flashing ? earlier : LAMP.flashing;
  await setOption(link, `ledset,${[next, ...colour].join('-')}`);
  if (next === LAMP.flashing) link.memory.set(LAMP.memoryKey, effect);
}

export const avalonControl: MinerControl = {
  settings: { read: readSettings, write: writeSettings },
  pools: { read: readPools, write: writePools },
  restart: (link) => setOption(link, 'reboot,0'),
  identify,
};
