/** `hub serve`: watches the miners until it is told to stop. */
import { DEFAULT_HUB_PORT } from '@pitlamp/core/hub/address';
import { systemClock } from '@pitlamp/core/ports/clock';
import { Command, InvalidArgumentError } from 'commander';
import { pino } from 'pino';

import { startHub } from '../hub';
import { nodeTransport } from '../transport';
import { dataOption, EVERY_INTERFACE, printInvitation, urlOption } from './invite';

interface Options {
  data: string;
  host: string;
  port: number;
  url?: string;
}

function readPort(typed: string) {
  if (/^\d{1,5}$/.test(typed) && Number(typed) <= 65_535) return Number(typed);
  throw new InvalidArgumentError('A port is a number up to 65535.');
}

async function serve({ data, host, port, url }: Options, command: Command) {
  const stopAsked = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const log = pino({ base: null, timestamp: pino.stdTimeFunctions.isoTime });
  const parts = { transport: nodeTransport, clock: systemClock, log };
  const hub = await startHub({ dataDir: data, host, port, ...parts }).catch(({ message }: Error) =>
    command.error(`The hub cannot start: ${message}`)
  );

  log.info({ data, port: hub.port }, 'The hub is watching.');
  await printInvitation({ listening: { host, port: hub.port }, code: await hub.issueCode(), url });
  await stopAsked;
  await hub.stop();
  log.info('The hub has stopped.');
}

export const serveCommand = new Command('serve')
  .description('watch the miners day and night, and answer paired phones')
  .addOption(dataOption())
  .option('--host <host>', 'the address to listen on', EVERY_INTERFACE)
  .option('--port <port>', 'the port to listen on', readPort, DEFAULT_HUB_PORT)
  .addOption(urlOption())
  .action(serve);
