/** Exports the phone entry as Hermes bytecode, as a release build does. It needs no native SDK. */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { PROJECT_ROOT, runExpo } from '../../dev/expo';

type PhonePlatform = 'ios' | 'android';

interface Metadata {
  fileMetadata: Record<PhonePlatform, { bundle: string; assets: { path: string }[] }>;
}

/** What `npm run android:release` sets. The iOS widget's own bundle cannot be built with it. */
const RELEASE_SETTINGS = {
  android: { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' },
  ios: {},
};

const readJson = async <T>(path: string) => JSON.parse(await readFile(path, 'utf8')) as T;

export async function exportForPhone(platform: PhonePlatform) {
  const folder = join(PROJECT_ROOT, 'dist', platform);
  await runExpo(
    ['export', '--source-maps', '--platform', platform, '--output-dir', folder],
    RELEASE_SETTINGS[platform]
  );
  const { fileMetadata } = await readJson<Metadata>(join(folder, 'metadata.json'));
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = await readJson<{ sources: string[] }>(join(folder, `${bundle}.map`));

  return {
    bytecode: join(folder, bundle),
    assets: [...new Set(assets.map(({ path }) => join(folder, path)))],
    /** Every module in the bundle, by its path from the project's root. */
    sources: sources.map((source) => source.replace(PROJECT_ROOT, '').replace(/^\//, '')),
  };
}
