/** The writing half of a driver. It translates and sends; `control/` decides what may be sent. */
import type { MinerLink } from './driver';

/** A key is absent where the miner lacks the setting or does not say what it is. */
export interface Settings {
  frequencyMhz?: number;
  coreVoltageMv?: number;
  fanMode?: 'auto' | 'manual';
  /** The manual speed. A change to manual always carries one. */
  fanPct?: number;
  workMode?: string;
  workLevel?: string;
  powerTargetW?: number;
  paused?: boolean;
}

export interface Range {
  min: number;
  max: number;
}

/** What is known of the values that one numeric setting may take. */
export interface NumberOffer {
  /** The values that the miner itself lists. */
  options?: number[];
  /** The miner's own ceiling, where it has a non-zero one. */
  absoluteMax?: number;
  /** A range that the miner reports or its firmware enforces. */
  range?: Range;
  /** What the maker lists for this chip. */
  makerRange?: Range;
  stock?: number;
  eco?: number;
}

export interface SettingsSheet {
  current: Settings;
  /** A key is present only if that setting can be written. */
  offers: {
    frequencyMhz?: NumberOffer;
    coreVoltageMv?: NumberOffer;
    fanPct?: NumberOffer;
    powerTargetW?: NumberOffer;
    /** Lower-case words (`eco`, `standard`) or the miner's own profile names; coolest first. */
    workMode?: string[];
    workLevel?: string[];
  };
}

export interface MinerPool {
  /** The firmware's own place for this pool. */
  slot: number;
  /** Always whole: `stratum+tcp://host:port` or `stratum+ssl://host:port`. */
  url: string;
  worker: string;
  /** `null` where the firmware does not give it back. */
  password: string | null;
  isActive: boolean;
}

export interface PoolRules {
  maxPools: number;
  /** False where a filled slot cannot be emptied. */
  canRemove: boolean;
  supportsTls: boolean;
  /** Characters that the firmware would cut or misread in any pool field. */
  forbiddenCharacters: string;
  maxBytes: { url: number; worker: number; password: number };
  /**
   * When a password that is not sent survives a write: `always`, only while the pool keeps its
   * place in the order (`in-place`), or `never`.
   */
  keepsPassword: 'always' | 'in-place' | 'never';
}

export interface PoolSheet {
  /** In order of priority. */
  pools: MinerPool[];
  rules: PoolRules;
}

export interface PoolWrite {
  /** The slot that this pool was read from; `null` for a new pool. */
  fromSlot: number | null;
  url: string;
  worker: string;
  /** `null` keeps the pool's password, which `PoolRules.keepsPassword` must allow. */
  password: string | null;
}

/**
 * When a write takes effect: at once; after a restart, though it reads back at once; or after a
 * restart, reading back old until then.
 */
export type WriteEffect = 'live' | 'after-restart' | 'hidden-until-restart';

/** Each write is sent once. A refusal throws a `MinerError` with the miner's words. */
export interface MinerControl {
  settings?: {
    read(link: MinerLink): Promise<SettingsSheet>;
    write(link: MinerLink, change: Settings): Promise<WriteEffect>;
  };
  pools?: {
    read(link: MinerLink): Promise<PoolSheet>;
    /** Takes the whole new list, in order of priority. */
    write(link: MinerLink, pools: PoolWrite[]): Promise<WriteEffect>;
  };
  restart?(link: MinerLink): Promise<void>;
  identify?(link: MinerLink): Promise<void>;
}
