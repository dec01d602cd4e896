import { expect, test, vi } from 'vitest';

import { plugInStock } from '../../../../../test/support/stockMiners';

test('a Nano 3S is read on two connections, and alike if it will not join commands', async () => {
  const { standIn, report } = await plugInStock('avalon-nano-3s');
  const [socket] = standIn.sockets;
  const { answer } = socket;
  const asked = vi.spyOn(socket, 'answer');

  const joined = await report({ login: null });
  expect(asked).toHaveBeenCalledTimes(2);

  for (const refusal of [answer('{"command":"unknown"}'), '{"summary":[{"STA']) {
    asked.mockImplementation((line) => (line.includes('+') ? refusal : answer(line)));
    expect(await report()).toEqual(joined);
  }
});
