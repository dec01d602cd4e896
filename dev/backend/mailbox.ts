/** An SMTP server that keeps the mail it gets. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  messageId: string;
  headerNames: string[];
  /** On `performance.now()`. */
  receivedMs: number;
}

/** `stalling` reads a mail and never answers, as a server does that dies in the middle of one. */
type Condition = 'up' | 'down' | 'refusing' | 'not-relaying' | 'stalling';

const REFUSALS: Partial<Record<Condition, { responseCode: number; message: string }>> = {
  down: { responseCode: 451, message: '4.3.0 Try again later' },
  refusing: { responseCode: 550, message: '5.1.1 No such mailbox' },
  'not-relaying': { responseCode: 550, message: '5.7.1 Relaying denied' },
};

export async function startMailbox() {
  const mails: ReceivedMail[] = [];
  const state = { condition: 'up' as Condition, stalled: 0 };

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo(_address, _session, answer) {
      const refusal = REFUSALS[state.condition];
      answer(refusal ? Object.assign(new Error(), refusal) : null);
    },
    onData(stream, { envelope }, answer) {
      simpleParser(stream).then(({ subject = '', text = '', messageId = '', headers }) => {
        if (state.condition === 'stalling') {
          state.stalled += 1;
          return;
        }
        const to = envelope.rcptTo.map(({ address }) => address).join();
        const headerNames = [...headers.keys()];
        mails.push({ to, subject, text, messageId, headerNames, receivedMs: performance.now() });
        answer();
      }, answer);
    },
  });
  // A sender that is killed resets its connection, which is no fault of the mailbox.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return Object.assign(state, {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    /** The code in the newest sign-in mail to an address. */
    codeFor: (email: string) =>
      mails
        .filter(({ to }) => to === email)
        .map(({ text }) => /^\d{6}$/m.exec(text)?.[0])
        .findLast(Boolean),
    close: () => new Promise<void>((resolve) => server.close(() => resolve())),
  });
}
