/** The backup file. It holds no ids, so nothing in it can point at something that is not there. */
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { baselineSchema } from '../alerts/baseline';
import { alertRuleSchema } from '../alerts/model';
import { savedPresetSchema } from '../control/savedPresets';
import { poolConfigSchema } from '../control/storedPools';
import { parseAddress } from '../discovery/address';
import { minerSchema } from '../fleet/model';
import { MAX_WIDGET_MINERS, preferencesSchema } from '../preferences';
import { fail, ok, type Result } from '../result';

/** Several times what a hundred miners take. */
export const MAX_BACKUP_BYTES = 1_000_000;
export const MAX_POOLS_PER_MINER = 16;
const MAX_PRESETS = 2000;

const FORMAT = 'pitlamp-backup';
/** Raise it when a file of the new shape would not restore in an older app. */
const VERSION = 1;

const headingSchema = z.object({ format: z.literal(FORMAT), version: z.coerce.number() });
const rulesSchema = z.array(alertRuleSchema.omit({ id: true, minerId: true }));

/** A host goes into URLs, so it passes the same check as one that was typed. */
const hostSchema = minerSchema.shape.host.transform((typed, context) => {
  const address = parseAddress(typed);
  if (address.ok && !typed.includes(':')) return address.value.host;
  context.addIssue({ code: 'custom' });
  return z.NEVER;
});

const contentsSchema = z.object({
  createdAt: z.string().refine((date) => isValid(parseISO(date))),
  /** In the user's order. */
  miners: z.array(
    minerSchema.omit({ id: true, sortOrder: true, mutedUntil: true }).extend({
      host: hostSchema,
      /** The all-time best share, which only the app remembers for most stock firmware. */
      record: baselineSchema.shape.record,
      /** Its row in the widget, from 1. */
      widgetRow: z.int().min(1).max(MAX_WIDGET_MINERS).nullable(),
      pools: z.array(poolConfigSchema.pick({ url: true, worker: true })).max(MAX_POOLS_PER_MINER),
      rules: rulesSchema,
    })
  ),
  rules: rulesSchema,
  presets: z.array(savedPresetSchema.omit({ id: true })).max(MAX_PRESETS),
  preferences: preferencesSchema.omit({ widgetMinerIds: true }),
});
export type Backup = z.infer<typeof contentsSchema>;

type BackupProblem =
  | { reason: 'too-large' | 'not-a-backup' | 'cut-short' | 'newer-version' }
  /** `where` is the path of the first wrong value, such as `miners[2].port`. */
  | { reason: 'damaged'; where: string };

/** The schema drops every key that it does not name, so no password can slip into the file. */
export const writeBackup = (backup: Backup) =>
  `${JSON.stringify({ format: FORMAT, version: VERSION, ...contentsSchema.parse(backup) }, null, 2)}\n`;

interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export async function readBackup(file: PickedFile): Promise<Result<Backup, BackupProblem>> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) return fail({ reason: 'too-large' });
  // Trimming takes a byte-order mark too.
  const text = (await file.readText()).trim();
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return fail({ reason: text.includes(FORMAT) ? 'cut-short' : 'not-a-backup' });
  }

  const heading = headingSchema.safeParse(json);
  if (!heading.success) return fail({ reason: 'not-a-backup' });
  if (heading.data.version > VERSION) return fail({ reason: 'newer-version' });
  const contents = contentsSchema.safeParse(json);
  if (contents.success) return ok(contents.data);
  return fail({ reason: 'damaged', where: z.core.toDotPath(contents.error.issues[0]?.path ?? []) });
}
