/** Sends plain-text mail over SMTP. */
import { done, fail, type Result } from '@pitlamp/core/result';
import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import { z } from 'zod';

interface Mail {
  to: string;
  subject: string;
  text: string;
  /** Stays the same over retries, so that a mailbox can drop a repeat. */
  id?: string;
}

/** Only `no-mailbox` is final. `refused` lasts until someone acts, and `unavailable` may pass. */
type MailFailure = 'no-mailbox' | 'refused' | 'unavailable';

export interface Mailer {
  send(mail: Mail): Promise<Result<void, MailFailure>>;
  /** Logs a mail server that cannot be used. It may only be down, so nothing stops for it. */
  check(): Promise<void>;
}

const smtpErrorSchema = z
  .object({ code: z.string(), command: z.string(), responseCode: z.number(), response: z.string() })
  .partial()
  .catch({});

/** RFC 3463's codes for a bad recipient. A 550 alone can also mean "no relaying" or "over quota". */
const NO_MAILBOX = /^5\d\d[ -]5\.(1\.(1|2|3|6|10)|2\.1)\b/;

export function createMailer(url: string, from: string, log: Logger): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: 5000,
    greetingTimeout: 5000,
    socketTimeout: 30_000,
  });

  return {
    async send({ id, subject, ...mail }) {
      try {
        await transport.sendMail({
          ...mail,
          from,
          // Mail programs decode whatever looks like `=?charset?…?=`. An invisible joiner stops that.
          subject: subject.replaceAll('=?', '=\u2060?'),
          messageId: id && `<${id}@pitlamp>`,
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
        return done;
      } catch (error) {
        // The server's words can quote the recipient, so they stay out of the log.
        const { response = '', ...failure } = smtpErrorSchema.parse(error);
        log.warn(failure, 'mail not sent');
        if (failure.command === 'RCPT TO' && NO_MAILBOX.test(response)) return fail('no-mailbox');
        return fail(response.startsWith('5') ? 'refused' : 'unavailable');
      }
    },
    async check() {
      await transport.verify().catch((error: unknown) => {
        log.error({ setting: 'SMTP_URL', reason: String(error) }, 'mail server cannot be used');
      });
    },
  };
}
