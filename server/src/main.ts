/** `npm run server`: the backend, set up from environment variables. */
import { startBackend } from './backend';
import { readSettings } from './settings';

function refuseToStart(reasons: string[]): never {
  console.error(['The backend cannot start:', ...reasons].join('\n  '));
  console.error('docs/backend.md lists the settings.');
  process.exit(1);
}

const causesOf = (error: unknown): string[] =>
  error instanceof Error ? [error.message, ...causesOf(error.cause)].filter(Boolean) : [];

const settings = readSettings(process.env);
if (!settings.ok) refuseToStart(settings.error);

const backend = await startBackend({ settings: settings.value }).catch((error: unknown) =>
  refuseToStart(causesOf(error))
);

await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
await backend.stop();
