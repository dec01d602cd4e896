import { expect, test } from 'vitest';

import { createControlRig, ended } from '../../../test/support/controlRig';

const REFUSAL = JSON.stringify({ STATUS: [{ STATUS: 'E', Code: 132, Msg: 'invalid url' }] });

async function pickyAvalon() {
  const rig = await createControlRig();
  const nano = await rig.add('avalon-nano-3s', { rebootMs: 0 });
  await rig.engine.editMiner(nano.id, { login: { user: 'admin', password: 'admin' } });
  const [socket] = nano.standIn.sockets;
  const { answer } = socket;
  socket.answer = (request) => (request.includes('bad.example') ? REFUSAL : answer(request));
  const moveTo = (...hosts) =>
    nano.editPools((drafts) =>
      drafts.map((draft, slot) => ({
        ...draft,
        url: hosts[slot] ? `stratum+tcp://${hosts[slot]}:3333` : draft.url,
        password: 'x',
      }))
    );
  return { ...nano, moveTo };
}

test('an Avalon that refuses its first pool has refused the change', async () => {
  const { moveTo, machine } = await pickyAvalon();
  expect(await moveTo('bad.example')).toEqual(ended('refused', { words: 'invalid url' }));
  expect(machine.writes).toEqual([]);
});

test('one that refuses a later pool has taken part of it, which can be put back', async () => {
  const { moveTo, machine } = await pickyAvalon();
  expect(await moveTo('good.example', 'bad.example')).toEqual(
    ended('partly-applied', { words: 'invalid url' })
  );
  expect(machine.writes).toHaveLength(1);
  expect(await moveTo()).toEqual(ended('needs-restart'));
});
