/** The browser that stands in for a phone: Chromium from PATH, or the one at PITLAMP_CHROMIUM. */
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'UTC',
};

export function launchOptions() {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const onPath = folders.flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const executablePath = process.env.PITLAMP_CHROMIUM || onPath.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Name it in PITLAMP_CHROMIUM.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
