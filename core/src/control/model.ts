/** What a change looks like before it is sent, and how it ends. */
import { z } from 'zod';

import type { Range, Settings } from '../firmware/control';
import type { MinerFailure } from '../firmware/failure';

export const tuningSchema = z
  .object({
    frequencyMhz: z.number(),
    coreVoltageMv: z.number(),
    powerTargetW: z.number(),
    workMode: z.string(),
    workLevel: z.string(),
  })
  .partial();
/** The settings that decide how hard a miner works. */
export type Tuning = z.infer<typeof tuningSchema>;
export const TUNING_KEYS = tuningSchema.keyof().options;

const settingsSchema = tuningSchema
  .extend({ fanMode: z.enum(['auto', 'manual']), fanPct: z.number(), paused: z.boolean() })
  .partial() satisfies z.ZodType<Settings>;
const SETTING_KEYS = settingsSchema.keyof().options;
export type SettingKey = keyof Settings;

export const NUMBER_KEYS = ['frequencyMhz', 'coreVoltageMv', 'powerTargetW', 'fanPct'] as const;
export type NumberKey = (typeof NUMBER_KEYS)[number];

export const keysOf = (settings: Settings) =>
  SETTING_KEYS.filter((key) => settings[key] !== undefined);

export const pick = (settings: Settings, keys: readonly SettingKey[]): Settings =>
  Object.fromEntries(
    keysOf(settings)
      .filter((key) => keys.includes(key))
      .map((key) => [key, settings[key]])
  );

const poolLineSchema = z.object({ url: z.string(), worker: z.string() });
export type PoolLine = z.infer<typeof poolLineSchema>;

/** Where a written pool's password comes from: the miner, the user, or this phone's keychain. */
const passwordSourceSchema = z.enum(['kept', 'typed', 'saved']);
export type PasswordSource = z.infer<typeof passwordSourceSchema>;

const trialStepSchema = z.enum(['trial', 'way-back']);
export type TrialStep = z.infer<typeof trialStepSchema>;

/** A change as old → new, for the preview and the log. It never holds a password. */
export const summarySchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('settings'),
    before: settingsSchema,
    after: settingsSchema,
    /** Present where a trial made the change. */
    step: trialStepSchema.optional(),
  }),
  z.object({
    kind: z.literal('pools'),
    before: z.array(poolLineSchema),
    after: z.array(poolLineSchema.extend({ passwordSource: passwordSourceSchema })),
  }),
  z.object({ kind: z.enum(['restart', 'identify']) }),
]);
export type Summary = z.infer<typeof summarySchema>;

/** How a change that was sent ended. */
export const outcomeSchema = z.discriminatedUnion('status', [
  /** With `replyLost`, only the read-back shows it, so it may yet need a restart. */
  z.object({ status: z.literal('applied'), replyLost: z.boolean().optional() }),
  z.object({ status: z.literal('needs-restart') }),
  z.object({ status: z.literal('refused'), words: z.string().nullable() }),
  /** The miner took the first steps of the change, and refused a later one. */
  z.object({ status: z.literal('partly-applied'), words: z.string().nullable() }),
  /** `found` is what the miner has instead, if that is neither the old nor the new settings. */
  z.object({ status: z.literal('not-applied'), found: settingsSchema.optional() }),
  /** With `unreadable`, the miner said yes to something that it never reports. */
  z.object({ status: z.literal('unknown'), unreadable: z.boolean().optional() }),
]);
export type Outcome = z.infer<typeof outcomeSchema>;

export type PoolField = 'url' | 'worker' | 'password';

export type PoolProblem = { field: PoolField } & (
  | {
      kind:
        'required' | 'scheme' | 'host' | 'no-port' | 'port' | 'no-tls' | 'spaces' | 'unprintable';
    }
  | { kind: 'character'; character: string }
  | { kind: 'too-long'; maxBytes: number }
);

/** Why nothing was changed. */
export type Obstacle =
  | { reason: 'gone' | 'unsupported' | 'unchanged' | 'storage' }
  | { reason: 'miner'; failure: MinerFailure }
  | { reason: 'out-of-range'; key: NumberKey; range: Range }
  | { reason: 'pools-changed' | 'no-pools' | 'cannot-remove' }
  | { reason: 'too-many-pools'; maxPools: number }
  | { reason: 'bad-pool'; index: number; problem: PoolProblem }
  | { reason: 'trial-running' | 'not-mining' | 'too-hot' | 'no-way-back' };

export const failureOf = (obstacle: Obstacle | null) =>
  obstacle?.reason === 'miner' ? obstacle.failure : null;

/** Something that the user should know before confirming. */
export type Caution =
  | { kind: 'outside-maker-list'; key: NumberKey; range: Range }
  | { kind: 'manual-fan' | 'more-power' };
