/** Stand-in miners on a make-believe network, and a client that notes each request to them. */
import { USUAL_PORTS } from '@pitlamp/core/discovery/address';
import { recognise } from '@pitlamp/core/discovery/recognise';
import { createMinerClient } from '@pitlamp/core/firmware/client';
import { DRIVERS } from '@pitlamp/core/firmware/drivers';
import { onTestFinished } from 'vitest';

import { createLan } from '../../dev/miners/lan';
import { STAND_INS } from '../../dev/miners/standIns';
import { createManualClock } from './clock';

export function valueOf(result) {
  if (!result.ok) throw new Error(`Failed: ${JSON.stringify(result.error)}`);
  return result.value;
}

/** Over real sockets, unless another `wire` is given. Time passes only by `clock.advance`. */
export function startMinerLan({ wire } = {}) {
  const clock = createManualClock();
  const lan = createLan({ clock, wire });
  onTestFinished(lan.close);

  const requests = [];
  const load = { now: 0, peak: 0 };
  const noting = (send) => (request) => {
    requests.push(request);
    load.peak = Math.max(load.peak, ++load.now);
    return send(request).finally(() => (load.now -= 1));
  };
  const transport = { http: noting(lan.transport.http), socket: noting(lan.transport.socket) };
  const client = createMinerClient({ transport, clock, drivers: DRIVERS });

  /** `alter` makes another device of the stand-in. */
  async function plug(model, { host, alter = (standIn) => standIn } = {}) {
    const standIn = alter(STAND_INS[model]({ clock, rebootMs: 0 }));
    return { ...standIn, host: await lan.plug(standIn, host) };
  }

  /** A stand-in with its driver's operations. */
  async function connect(model, options) {
    const { host, machine } = await plug(model, options);
    const { driver, endpoint } = valueOf(await recognise(client, { host, ...USUAL_PORTS }));
    const target = { ...endpoint, driverId: driver.id };
    const control = (work, call) =>
      client.operate(target, (_, link) => work(driver.control, link), call);
    return {
      machine,
      target,
      control,
      poll: () => client.read(target),
      read: async () => valueOf(await client.read(target)),
      settings: async () => valueOf(await control(({ settings }, link) => settings.read(link))),
      pools: async () => valueOf(await control(({ pools }, link) => pools.read(link))),
      set: (change, call) => control(({ settings }, link) => settings.write(link, change), call),
      setPools: (list) => control(({ pools }, link) => pools.write(link, list)),
      restart: () => control(({ restart }, link) => restart(link)),
    };
  }

  return { clock, lan, client, requests, load, plug, connect };
}

/** For `alter`: a device that gives every path the same answer, as routers and printers do. */
export const answering =
  (body, status = 200) =>
  ({ machine }) => ({ machine, http: () => ({ status, body }) });

/** For `alter`: lays more keys over the reply at one path. */
export const adding =
  (keys, path = '/api/system/info') =>
  (standIn) => ({
    ...standIn,
    http(request) {
      const reply = standIn.http(request);
      if (request.path !== path) return reply;
      return { ...reply, body: JSON.stringify({ ...JSON.parse(reply.body), ...keys }) };
    },
  });
