/** The hub's command line. */
import { Command } from 'commander';

const COMMANDS = Object.entries({
  probe: async () => (await import('./commands/probe')).probeCommand,
  scan: async () => (await import('./commands/scan')).scanCommand,
  serve: async () => (await import('./commands/serve')).serveCommand,
  pair: async () => (await import('./commands/pair')).pairCommand,
});

const program = new Command('hub').description('Finds and watches the miners on this network.');

// Only the named command is loaded, so that a probe does not wait for the server's code.
const named = COMMANDS.filter(([name]) => name === process.argv[2]);
for (const [, load] of named.length ? named : COMMANDS) program.addCommand(await load());

await program.parseAsync();
