/** What a board may be tuned to, from its own lists and its maker's. */
import type { NumberOffer, SettingsSheet } from '../control';
import type { MinerLink } from '../driver';
import { list, positive, present, type Fields } from '../fields';
import { peek } from './api';
import { known } from './values';

export const ASIC_PATH = '/api/system/asic';

/** A list outside these bounds is not in per-chip MHz or mV, whatever its key says. */
const PER_CHIP = {
  frequencyMhz: { min: 50, max: 1500 },
  coreVoltageMv: { min: 800, max: 1600 },
};

type Dial = keyof typeof PER_CHIP;

/** What the maker's own settings page lists for a board. */
export type MakerLists = Record<Dial, { options: number[]; stock: number }>;

/** What the miner says of one dial, as it came. */
type OwnList = Partial<Record<'options' | 'stock' | 'eco' | 'absoluteMax', unknown>>;

export type TuningOffers = Pick<SettingsSheet['offers'], Dial>;

function offerOf(dial: Dial, own: OwnList, makerLists?: MakerLists) {
  const { min, max } = PER_CHIP[dial];
  const maker = makerLists?.[dial];
  const listed = present(list(own.options).map(positive)).sort((a, b) => a - b);
  // Firmware too old to send its lists has the same ones built into its web page.
  const options = listed.length ? listed : maker?.options;
  if (!options?.every((option) => option >= min && option <= max)) return null;
  // A newer firmware's list is the maker's word too, and one name can cover two boards.
  const endorsed = [...options, ...(maker?.options ?? [])];
  return known<NumberOffer>({
    options,
    makerRange: { min: Math.min(...endorsed), max: Math.max(...endorsed) },
    stock: positive(own.stock) ?? maker?.stock,
    eco: positive(own.eco),
    absoluteMax: positive(own.absoluteMax),
  });
}

export const tuningOffers = (own: Record<Dial, OwnList>, maker?: MakerLists) =>
  known<TuningOffers>({
    frequencyMhz: offerOf('frequencyMhz', own.frequencyMhz, maker),
    coreVoltageMv: offerOf('coreVoltageMv', own.coreVoltageMv, maker),
  });

export const listsIn = (asic: Fields): Record<Dial, OwnList> => ({
  frequencyMhz: {
    options: asic.frequencyOptions,
    stock: asic.defaultFrequency,
    eco: asic.ecoFrequency,
    absoluteMax: asic.absMaxFrequency,
  },
  coreVoltageMv: {
    options: asic.voltageOptions,
    stock: asic.defaultVoltage,
    eco: asic.ecoVoltage,
    absoluteMax: asic.absMaxVoltage,
  },
});

/** For polls, which ask once for each machine and firmware and go on without an answer. */
export async function rememberedAsic(link: MinerLink, info: Fields): Promise<Fields> {
  const owner = JSON.stringify([info.macAddr, info.boardVersion, info.version]);
  const kept = link.memory.get(ASIC_PATH) as { owner: string; asic: Fields } | undefined;
  if (kept?.owner === owner) return kept.asic;
  const asic = await peek(link, ASIC_PATH).catch(() => null);
  if (asic) link.memory.set(ASIC_PATH, { owner, asic });
  return asic ?? {};
}
