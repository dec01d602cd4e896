/** What `serve` and `pair` share: their options, and the address and code that they print. */
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';

import { readHubUrl, spacedCode, writeInvitation } from '@pitlamp/core/hub/address';
import { MINUTE_MS } from '@pitlamp/core/time';
import { InvalidArgumentError, Option } from 'commander';
import QRCode from 'qrcode';

import { ownAddresses } from '../network';
import { CODE_LIFE_MS } from '../phones';

export const EVERY_INTERFACE = '0.0.0.0';

export const dataOption = () =>
  new Option('--data <dir>', "the folder for the hub's data")
    .default(join(homedir(), '.pitlamp-hub'), '~/.pitlamp-hub')
    .argParser((dir) => resolve(dir));

export const urlOption = () =>
  new Option('--url <url>', 'the address to print, if phones use a VPN or a proxy').argParser(
    (typed) => {
      const url = readHubUrl(typed);
      if (url.ok) return url.value;
      throw new InvalidArgumentError('Give an https address, or an http one that is private.');
    }
  );

interface Invite {
  listening: { host: string; port: number };
  code: string;
  url?: string;
}

function ownUrls({ host, port }: Invite['listening']) {
  const hosts = [EVERY_INTERFACE, '::'].includes(host) ? ownAddresses() : [host];
  return hosts.map((one) => `http://${one.includes(':') ? `[${one}]` : one}:${port}`);
}

export async function printInvitation({ listening, code, url: given }: Invite) {
  const urls = given ? [given] : ownUrls(listening);
  const [url = `http://127.0.0.1:${listening.port}`, ...others] = urls;
  const lines = [
    'In Pitlamp, open Settings → Hub, and scan this or type the address and the code.',
    await QRCode.toString(writeInvitation({ url, code }), { type: 'terminal', small: true }),
    `Address       ${[url, ...others].join('  or  ')}`,
    `Pairing code  ${spacedCode(code)}  (works once, for ${CODE_LIFE_MS / MINUTE_MS} minutes)`,
  ];
  console.log(lines.join('\n'));
}
