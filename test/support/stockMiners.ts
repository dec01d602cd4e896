/** A stock stand-in on real sockets, with a client that talks to it as the app does. */
import { onTestFinished } from 'vitest';

import { recognise } from '@pitlamp/core/discovery/recognise';
import { createMinerClient, type CallOptions } from '@pitlamp/core/firmware/client';
import type { MinerControl, PoolWrite, Settings } from '@pitlamp/core/firmware/control';
import type { Login, MinerLink } from '@pitlamp/core/firmware/driver';
import { DRIVERS } from '@pitlamp/core/firmware/drivers';

import { createLan } from '../../dev/miners/lan';
import { STOCK_STAND_INS } from '../../dev/miners/stock/standIns';
import { createManualClock } from './clock';
import { valueOf } from './minerLan';

type StockName = keyof typeof STOCK_STAND_INS;
export const STOCK_NAMES = Object.keys(STOCK_STAND_INS) as StockName[];

export async function plugInStock<Name extends StockName>(name: Name) {
  const clock = createManualClock();
  const lan = createLan({ clock });
  onTestFinished(lan.close);
  const standIn = STOCK_STAND_INS[name]({ clock }) as ReturnType<(typeof STOCK_STAND_INS)[Name]>;
  const endpoint = { host: await lan.plug(standIn), port: 80, socketPort: 4028 };
  const client = createMinerClient({ transport: lan.transport, clock, drivers: DRIVERS });
  const sighting = valueOf(await recognise(client, endpoint));
  const target = { ...endpoint, driverId: sighting.driver.id };
  const login = 'login' in standIn ? { ...(standIn.login as Login) } : null;

  const read = (options?: CallOptions) => client.read(target, { login, ...options });
  const operate = <T>(
    work: (control: Required<MinerControl>, link: MinerLink) => Promise<T>,
    options?: CallOptions
  ) =>
    client.operate(target, ({ control }, link) => work(control as Required<MinerControl>, link), {
      login,
      ...options,
    });

  return {
    standIn,
    machine: standIn.machine,
    clock,
    lan,
    client,
    target,
    sighting,
    read,
    report: async (options?: CallOptions) => valueOf(await read(options)),
    settings: async () => valueOf(await operate(({ settings }, link) => settings.read(link))),
    pools: async () => valueOf(await operate(({ pools }, link) => pools.read(link))),
    change: (change: Settings) => operate(({ settings }, link) => settings.write(link, change)),
    savePools: (list: Omit<PoolWrite, 'fromSlot'>[], options?: CallOptions) => {
      const writes = list.map((pool) => ({ ...pool, fromSlot: null }));
      return operate(({ pools }, link) => pools.write(link, writes), options);
    },
    restart: () => operate(({ restart }, link) => restart(link)),
    identify: () => operate(({ identify }, link) => identify(link)),
  };
}
