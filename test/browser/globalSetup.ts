/** Builds the app before the workers start, which learn of its folder from the environment. */
import { webBuild } from './webBuild';

export default async function globalSetup() {
  await webBuild();
}
