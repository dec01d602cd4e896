/** Canaan's home models, and how an Avalon names itself. */
import type { MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { macAddress, text } from '../../fields';
import type { Capability } from '../../report';
import { askRow } from '../cgminer/ask';

/** From a word to the firmware's number for it, coolest first. */
export type Choices = Record<string, number>;

interface Model {
  name: string;
  /** Which number of the `PS` token is the power in watts. */
  powerIndex: number;
  capabilities: Capability[];
  modes?: Choices;
  levels?: Choices;
  /** It is known to answer several reads in one request. */
  joinsReads?: boolean;
}

const NANO_MODES = { low: 0, medium: 1, high: 2 };

const NANO_3: Model = { name: 'Avalon Nano 3', powerIndex: 5, capabilities: [], modes: NANO_MODES };

/** By `MODEL`, or else `PROD`, in lower case. */
const MODELS = new Map(
  Object.entries<Model>({
    nano3: NANO_3,
    avalonnano: NANO_3,
    nano3s: {
      name: 'Avalon Nano 3S',
      powerIndex: 6,
      capabilities: ['work-mode', 'fan', 'identify', 'restart', 'pools'],
      modes: NANO_MODES,
      joinsReads: true,
    },
    mini3: {
      name: 'Avalon Mini 3',
      powerIndex: 6,
      capabilities: ['work-mode', 'pause', 'restart'],
      modes: { night: 2, heater: 0, mining: 1 },
      levels: { eco: -1, super: 0 },
    },
    q: {
      name: 'Avalon Q',
      powerIndex: 6,
      capabilities: ['work-mode', 'pause', 'restart'],
      modes: { eco: 0, standard: 1, super: 2 },
    },
  })
);

export const choiceNamed = (choices: Choices | undefined, code: number | null) =>
  Object.entries(choices ?? {}).find(([, value]) => value === code)?.[0];

export async function findAvalon(link: MinerLink) {
  const version = await askRow(link, 'version');
  const product = text(version.PROD) ?? '';
  if (!/^avalon/i.test(product)) return null;
  const unlisted: Model = { name: product, powerIndex: 6, capabilities: [] };
  const [byModel, byProduct] = [text(version.MODEL) ?? '', product].map((name) =>
    MODELS.get(name.toLowerCase())
  );
  const model = byModel ?? byProduct ?? unlisted;
  // Canaan's open firmware, the only one with this key, takes no writes on the socket.
  const openFirmware = text(version.FWVERSION);
  return {
    ...model,
    capabilities: openFirmware ? [] : model.capabilities,
    joinsReads: model.joinsReads && !openFirmware,
    firmwareVersion: openFirmware ?? text(version.LVERSION) ?? text(version.VERSION),
    mac: macAddress(version.MAC),
  };
}

export async function demandAvalon(link: MinerLink) {
  const avalon = await findAvalon(link);
  if (!avalon) throw new MinerError('not-a-miner');
  return avalon;
}
