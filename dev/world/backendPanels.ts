/** The backend, its mailbox and its push gateway on the workbench. */
import type { DevBackend } from '../backend/devBackend';
import type { Action, Panel, Row } from './part';

const SHOWN = 10;

export interface Line {
  /** `slow` never answers. */
  condition: 'up' | 'slow' | 'down';
}

const switches = <Condition extends string>(
  thing: { condition: Condition },
  labels: [NoInfer<Condition>, string][]
): Action[] =>
  labels.map(([condition, label]) => ({
    label,
    pressed: thing.condition === condition,
    run: () => (thing.condition = condition),
  }));

const UP_OR_DOWN: ['up' | 'down', string][] = [
  ['up', 'Up'],
  ['down', 'Down'],
];

const newestFirst = (rows: Row[]): Row[] =>
  rows.length > 0 ? rows.slice(-SHOWN).reverse() : [{ title: 'Nothing yet', tone: 'muted' }];

export function backendPanels(server: DevBackend, line: Line): Panel[] {
  const { mailbox, gateway } = server;
  return [
    {
      title: 'Backend',
      rows: [
        { title: 'Server', actions: switches(line, [...UP_OR_DOWN, ['slow', 'Slow']]) },
        { title: 'Sessions', actions: [{ label: 'End them all', run: server.endSessions }] },
        {
          title: 'Its clock',
          detail: 'A linked hub then seems to have been silent.',
          actions: [{ label: 'Skip 6 minutes', run: () => server.skipMinutes(6) }],
        },
      ],
    },
    {
      title: 'Mailbox',
      note: 'Sign in with any address. Its code arrives here, and no mail leaves this computer.',
      actions: switches(mailbox, UP_OR_DOWN),
      rows: newestFirst(
        mailbox.mails.map(({ subject, to, text }) => ({ title: subject, detail: to, text }))
      ),
    },
    {
      title: 'Push gateway',
      actions: switches(gateway, UP_OR_DOWN),
      rows: newestFirst(gateway.pushes.map(({ title, message }) => ({ title, detail: message }))),
    },
  ];
}
