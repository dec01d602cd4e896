/** The user's own presets. Each belongs to a model, and is offered on every miner of that model. */
import { z } from 'zod';

import { nameSchemaOf } from '../oneLine';
import type { Database } from '../storage/database';
import { tuningSchema } from './model';

export const MAX_PRESET_NAME_LENGTH = 40;

export const savedPresetSchema = z.object({
  id: z.string(),
  name: nameSchemaOf(MAX_PRESET_NAME_LENGTH),
  model: z.string(),
  tuning: tuningSchema,
});
export type SavedPreset = z.infer<typeof savedPresetSchema>;

/** Of one model or of all, by name. */
export async function listSavedPresets(db: Database, model?: string): Promise<SavedPreset[]> {
  const all = db.selectFrom('presets').selectAll().orderBy('name');
  const rows = await (model === undefined ? all : all.where('model', '=', model)).execute();
  return rows.map((row) => ({ ...row, tuning: tuningSchema.parse(JSON.parse(row.tuning)) }));
}

/** Skips any whose id, or whose name for that model, is taken. Tells how many were added. */
export async function addSavedPresets(db: Database, presets: SavedPreset[]) {
  if (!presets.length) return 0;
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('presets')
    .values(presets.map((preset) => ({ ...preset, tuning: JSON.stringify(preset.tuning) })))
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return Number(numInsertedOrUpdatedRows);
}

export const removeSavedPreset = (db: Database, model: string, name: string) =>
  db.deleteFrom('presets').where('model', '=', model).where('name', '=', name).execute();
