/** An NMAxe. It checks no range, and its pools read back old until it restarts. */
import { fields, number, text, type Fields } from '@pitlamp/core/firmware/fields';

import { Machine, type MachineOptions, type MachinePool } from '../machine';
import { jsonReply, type StandIn } from '../standIn';
import type { Bitaxe } from './axeOsInfo';
import { watchReboots } from './info';
import { NMAXE_SHAPES, stratumOf } from './nmAxeInfo';
import { command, patching, restarting, serve } from './web';

type NmBoard = Omit<Bitaxe, 'boardVersion' | 'hasVrSensor'>;
type Shape = keyof typeof NMAXE_SHAPES;

/** A write in any shape. */
type Asked = Partial<Record<'mhz' | 'mv' | 'auto' | 'speed', unknown>> & { pools?: Fields[] };

const askedOfFan = (body: Fields) => ({ auto: body.autofanspeed, speed: body.fanspeed });

function askedOfMining(body: Fields): Asked {
  const { primary, fallback } = fields(body.stratum);
  return { mhz: body.asicFreqReq, mv: body.asicVcoreReq, pools: [primary, fallback].map(fields) };
}

const askedFlat = (body: Fields): Asked => ({
  mhz: body.frequency,
  mv: body.coreVoltage,
  pools: [1, 2].map((place) => ({
    url: body[`stratumURL${place}`],
    user: body[`stratumUser${place}`],
    pwd: body[`stratumPassword${place}`],
  })),
});

const listed = (values: number[], stock: number, unit: string) => ({
  options: values.map((value) => ({
    name: `${value} ${unit}${value === stock ? ' (default)' : ''}`,
    value,
  })),
});

function createFlash(machine: Machine, shape: Shape) {
  const hasRebooted = watchReboots(machine);
  let storedPools: MachinePool[] | null = null;
  return {
    load() {
      if (!hasRebooted()) return;
      machine.pools = storedPools ?? machine.pools;
      storedPools = null;
    },
    store({ mhz, mv, auto, speed, pools = [] }: Asked) {
      const ramp = shape === 'nested' ? 'live' : 'after-restart';
      if (number(mhz)) machine.configure({ frequencyMhz: Number(mhz) }, ramp);
      if (number(mv)) machine.configure({ coreVoltageMv: Number(mv) });
      if (auto !== undefined) machine.configure({ fanMode: auto ? 'auto' : 'manual' });
      if (speed !== undefined) machine.configure({ fanPct: Number(speed) });
      if (!pools.some(({ url, user, pwd }) => url ?? user ?? pwd)) return;
      storedPools = (storedPools ?? machine.pools).map((old, slot) => ({
        url: text(pools[slot]?.url) ?? old.url,
        worker: text(pools[slot]?.user) ?? old.worker,
        password: text(pools[slot]?.pwd) ?? old.password,
      }));
    },
  };
}

export const nmAxe =
  (board: NmBoard, shape: Shape) =>
  (options?: MachineOptions): StandIn => {
    const machine = new Machine(board, options);
    const flash = createFlash(machine, shape);
    const success = jsonReply(machine, { status: 'ok' });
    const writing = (read: (body: Fields) => Asked) =>
      patching(machine, { success, obey: (body) => flash.store(read(body)) });

    const oldRoutes = {
      'PATCH /api/system': writing((body) => ({
        ...(shape === 'flat' ? askedFlat(body) : askedOfMining(body)),
        ...askedOfFan(body),
      })),
    };
    const newRoutes = {
      'GET /api/setting/mining': () =>
        jsonReply(machine, {
          stratum: stratumOf(machine),
          overclock: listed(board.frequencyOptions, board.frequencyMhz, 'MHz'),
          vcore: listed(board.voltageOptions, board.coreVoltageMv, 'mV'),
        }),
      'GET /api/setting/preference': () => {
        const auto = machine.settings.fanMode === 'auto';
        return jsonReply(machine, { fans: [{ id: 0, auto, speed: machine.read().fanPct }] });
      },
      'PATCH /api/setting/mining': writing(askedOfMining),
      'PATCH /api/setting/preference': writing(({ fans }) =>
        fields(Array.isArray(fans) && fans[0])
      ),
      'POST /api/swarm/find': command(machine, success),
    };
    const route = serve({
      'GET /api/system/info': () => jsonReply(machine, NMAXE_SHAPES[shape](machine, board)),
      'POST /api/system/restart': restarting(machine),
      ...(shape === 'nested' ? newRoutes : oldRoutes),
    });

    return {
      machine,
      http(request) {
        flash.load();
        return route(request);
      },
    };
  };
