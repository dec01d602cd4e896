import { expect, test } from 'vitest';

import { readSettings } from '../settings';
import { reachOnly } from './reach';

const pretendSockets = { http: async () => 'sent', socket: async () => 'sent' };
const settingsWith = (PITLAMP_DEV_MINERS) =>
  readSettings({ PITLAMP_DEV_MINERS, PITLAMP_DEV_PORT: '0' });

async function outcomes(host) {
  const { realMiners } = await settingsWith(' http://Shed.example/ , 192.0.2.7:8080');
  const { http, socket } = reachOnly(realMiners, pretendSockets);
  return Promise.all([http, socket].map((send) => send({ host }).catch(() => 'refused')));
}

test.each(['127.0.0.1', '127.9.9.9', 'localhost', 'shed.example', '192.0.2.7'])(
  'loopback and listed miners are reached: %s',
  async (host) => expect(await outcomes(host)).toEqual(['sent', 'sent'])
);

test.each(['192.0.2.8', '127.site.example', '127.0.0.1@site.example', 'localhost.example', ''])(
  'anything else is refused: %s',
  async (host) => expect(await outcomes(host)).toEqual(['refused', 'refused'])
);

test('a wrong entry in the list is named', () =>
  expect(settingsWith('192.0.2.7,300.1.1.1')).rejects.toThrow('"300.1.1.1" in PITLAMP_DEV_MINERS'));
