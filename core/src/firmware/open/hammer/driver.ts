/** Hammer's firmware. It is never tuned: its voltage may span several chips, in steps of 10 mV. */
import type { Algorithm } from '../../../coins/model';
import type { Driver, MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { fields, highest, list, text, type Fields } from '../../fields';
import { getInfo, INFO_PATH, infoIn, patch, restart, SETTINGS_PATH } from '../api';
import { flatPoolChange, flatPoolRules, flatPools } from '../flatPools';
import { isOverheated, reportOf } from '../readings';
import { percent, temperature } from '../values';
import { getStatus, peekDevice } from './wrapped';

const modelOf = (info: Fields) => text(info.DeviceModel) ?? 'Hammer';

function algorithmOf(model: string): Algorithm {
  if (/\bDC\d/i.test(model)) return 'scrypt';
  return /\bBC\d/i.test(model) ? 'sha256d' : 'unknown';
}

const report = (info: Fields, isWritable: boolean) =>
  reportOf(info, {
    identity: {
      model: modelOf(info),
      algorithm: algorithmOf(modelOf(info)),
      capabilities: isWritable ? ['restart', 'pools'] : [],
    },
    measures: {
      chipTempC: highest(list(info.chips).map((chip) => temperature(fields(chip).temperature))),
    },
    details: {
      idleCause: isOverheated(info) ? 'overheated' : null,
      pools: flatPools(info),
      // Unlike on AxeOS, `temp` is not a chip's.
      boardTempC: temperature(info.temp),
      errorPct: percent(info.hwRate),
      coreVoltageMv: null,
      expectedHashrateThs: null,
    },
  });

async function readWrapped(link: MinerLink, failure = new MinerError('not-a-miner')) {
  const device = await peekDevice(link);
  if (!device) throw failure;
  link.memory.set('isWrapped', true);
  return report({ ...(await getStatus(link)), ...device }, false);
}

export const hammer: Driver = {
  id: 'hammer',
  label: 'Hammer',
  kind: 'open-firmware',
  async recognise(link) {
    const info = infoIn(await link.http(INFO_PATH), 'hammer') ?? (await peekDevice(link));
    return info && { model: modelOf(info) };
  },
  async read(link) {
    if (link.memory.has('isWrapped')) return readWrapped(link);
    try {
      const info = await getInfo(link, 'hammer');
      // The DC02 is the one model whose source shows what a write does.
      return report(info, /\bDC02\b/.test(modelOf(info)));
    } catch (error) {
      const lacksPath = ['http-status', 'not-a-miner'];
      if (!(error instanceof MinerError && lacksPath.includes(error.failure.reason))) throw error;
      return readWrapped(link, error);
    }
  },
  control: {
    pools: {
      async read(link) {
        const info = await getInfo(link, 'hammer');
        return { pools: flatPools(info), rules: { ...flatPoolRules(info), canRemove: false } };
      },
      async write(link, pools) {
        await patch(link, SETTINGS_PATH, flatPoolChange(await getInfo(link, 'hammer'), pools));
        return 'after-restart';
      },
    },
    restart,
  },
};
