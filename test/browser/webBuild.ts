/** The dev entry's web export, built once for a run unless PITLAMP_WEB_BUILD names one. */
import { join } from 'node:path';

import { PROJECT_ROOT, runExpo } from '../../dev/expo';

export async function webBuild() {
  if (!process.env.PITLAMP_WEB_BUILD) {
    await runExpo(['export', '--platform', 'web', '--output-dir', 'dist/web', 'dev']);
    process.env.PITLAMP_WEB_BUILD = join(PROJECT_ROOT, 'dev', 'dist', 'web');
  }
  return process.env.PITLAMP_WEB_BUILD;
}
