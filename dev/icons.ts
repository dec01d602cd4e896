/**
 * `npm run icons -- NAME...` adds Ionicons to the app's icon font. The app ships only the glyphs
 * listed in assets/icons.json, which are a small part of the whole set.
 */
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import subsetFont from 'subset-font';

import listed from '../assets/icons.json';

const readIonicons = (file: string) =>
  readFile(
    createRequire(import.meta.url).resolve(
      `@expo/vector-icons/build/vendor/react-native-vector-icons/${file}`
    )
  );
const asset = (name: string) => new URL(`../assets/${name}`, import.meta.url);

const known = JSON.parse(String(await readIonicons('glyphmaps/Ionicons.json'))) as Record<
  string,
  number
>;
const glyphs = [...Object.keys(listed), ...process.argv.slice(2)].sort().map((name) => {
  const codePoint = known[name];
  if (codePoint === undefined) throw new Error(`Ionicons has no icon named "${name}".`);
  return [name, codePoint] as const;
});

const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
await writeFile(
  asset('icons.ttf'),
  await subsetFont(await readIonicons('Fonts/Ionicons.ttf'), characters)
);
await writeFile(asset('icons.json'), `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
