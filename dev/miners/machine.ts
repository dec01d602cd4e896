/** One simulated miner, whatever its firmware. Tests and the workbench change its fields freely. */
import { systemClock, type Clock } from '@pitlamp/core/ports/clock';
import { HOUR_MS, SECOND_MS } from '@pitlamp/core/time';

import { simulate, stockSettings, type MachineSettings, type Rating } from './physics';

export interface MachinePool {
  /** Whole: `stratum+tcp://host:port`. */
  url: string;
  worker: string;
  password: string;
}

export interface MachineOptions extends Partial<Rating> {
  clock?: Clock;
  /** Makes the MAC and the hostname. Left out, each machine gets the next one. */
  serial?: number;
  hostname?: string;
  pools?: MachinePool[];
  rebootMs?: number;
  /** How far the readings wander, as a share of their value. They are steady by default. */
  wobble?: number;
}

export type ReplyFault = 'silent' | 'stall' | 'drip' | 'truncated' | 'oversize' | 'html';

interface Faults {
  latencyMs: number;
  reply: ReplyFault | null;
  /** Writes are answered as usual, and change nothing. */
  ignoreWrites: boolean;
  /** Keys, as the firmware names them, that are left out of JSON replies at any depth. */
  omit: string[];
}

type Readings = ReturnType<typeof simulate> &
  Record<'uptimeS' | 'sharesAccepted' | 'sharesRejected', number>;

const FIRST_UPTIME_MS = 26 * HOUR_MS;
const SECONDS_PER_SHARE = 12;
let lastSerial = 0;

/** A locally administered address, which no real device has. */
const macOf = (serial: number) =>
  `02504C${serial.toString(16).padStart(6, '0')}`.toUpperCase().replace(/..(?!$)/g, '$&:');

const poolsOf = (hostname: string) =>
  ['solo.pool.example:3333', 'backup.pool.example:4334'].map((address, index) => ({
    url: `stratum+tcp://${address}`,
    worker: `bc1qexampleexampleexampleexampleexample0000.${hostname}`,
    password: `pool-secret-${index + 1}`,
  }));

export class Machine {
  readonly clock: Clock;
  readonly rating: Rating;
  readonly serial: number;
  mac: string;
  hostname: string;
  /** What the miner has stored, and so reads back. */
  settings: MachineSettings;
  /** What the hardware runs on. A reboot makes it equal to `settings`. */
  running: MachineSettings;
  pools: MachinePool[];
  /** The place in `pools` of the one in use; `null` when none answers. */
  activePool: number | null = 0;
  paused = false;
  /** Why the firmware itself stopped the chips. */
  halted: 'overheated' | 'fault' | null = null;
  bestDiff = 4.29e9;
  sessionBestDiff = 1.25e8;
  blockCount = 0;
  sessionBlockCount = 0;
  networkDifficulty = 1e14;
  rebootMs: number;
  rebootCount = 0;
  /** Readings that are held at a value, whatever the settings. */
  pinned: Partial<Readings> = {};
  readonly faults: Faults = { latencyMs: 0, reply: null, ignoreWrites: false, omit: [] };
  /** Every write that arrived, obeyed or not. */
  readonly writes: { command: string; payload: unknown }[] = [];
  private readonly wobble: number;
  private bootedAtMs: number;
  /** How much of the uptime, up to the last read, earned no shares. */
  private idle = { forS: 0, readAtS: FIRST_UPTIME_MS / SECOND_MS };

  constructor(model: Rating & { name: string }, options: MachineOptions = {}) {
    this.clock = options.clock ?? systemClock;
    this.rating = { ...model, ...options };
    this.serial = options.serial ?? ++lastSerial;
    this.mac = macOf(this.serial);
    this.hostname = options.hostname ?? `${model.name}-${this.serial}`;
    this.settings = stockSettings(this.rating);
    this.running = { ...this.settings };
    this.pools = options.pools ?? poolsOf(this.hostname);
    this.rebootMs = options.rebootMs ?? 15 * SECOND_MS;
    this.wobble = options.wobble ?? 0;
    this.bootedAtMs = this.clock.elapsedMs() - FIRST_UPTIME_MS;
  }

  /** While it reboots, it answers nothing. */
  get isBooting() {
    return this.clock.elapsedMs() < this.bootedAtMs;
  }

  get isMining() {
    const hasPool = this.activePool !== null && this.pools[this.activePool] !== undefined;
    return hasPool && !this.paused && !this.halted;
  }

  read(): Readings {
    const uptimeS = Math.max(0, Math.floor((this.clock.elapsedMs() - this.bootedAtMs) / SECOND_MS));
    const drift = (Math.sin(uptimeS / 7 + this.serial) + Math.sin(uptimeS / 97)) / 2;
    if (!this.isMining) this.idle.forS += uptimeS - this.idle.readAtS;
    this.idle.readAtS = uptimeS;
    const shares = (uptimeS - this.idle.forS) / SECONDS_PER_SHARE;
    return {
      ...simulate(this.rating, this.running, this.isMining ? 1 + this.wobble * drift : 0),
      uptimeS,
      sharesAccepted: Math.floor(shares),
      sharesRejected: Math.floor(shares / 600),
      ...this.pinned,
    };
  }

  /** Logs a write, and carries it out with `obey` unless writes are being ignored. */
  receive(command: string, payload: unknown, obey?: () => void) {
    this.writes.push({ command, payload });
    if (!this.faults.ignoreWrites) obey?.();
  }

  configure(change: Partial<MachineSettings>, effect: 'live' | 'after-restart' = 'live') {
    Object.assign(this.settings, change);
    if (effect === 'live') Object.assign(this.running, change);
  }

  reboot() {
    this.bootedAtMs = this.clock.elapsedMs() + this.rebootMs;
    this.rebootCount += 1;
    this.idle = { forS: 0, readAtS: 0 };
    this.running = { ...this.settings };
    this.paused = false;
    this.sessionBestDiff = 0;
    this.sessionBlockCount = 0;
  }

  /** A share at or above the network's difficulty is a block. */
  findShare(difficulty: number) {
    this.sessionBestDiff = Math.max(this.sessionBestDiff, difficulty);
    this.bestDiff = Math.max(this.bestDiff, difficulty);
    if (difficulty < this.networkDifficulty) return;
    this.blockCount += 1;
    this.sessionBlockCount += 1;
  }

  findBlock() {
    this.findShare(Math.round(Math.max(this.networkDifficulty, this.sessionBestDiff) * 1.2));
  }

  /** A reply as JSON text, without the omitted keys. */
  json(value: unknown) {
    return JSON.stringify(value, (key, field: unknown) =>
      this.faults.omit.includes(key) ? undefined : field
    );
  }
}
