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

export interface Mailer {
  /** `refused` is final for that recipient; `unavailable` is worth another try. */
  send(mail: Mail): Promise<Result<void, 'refused' | 'unavailable'>>;
}

/** All that is logged of a failure, since its message can quote the recipient. */
const smtpErrorSchema = z
  .object({ code: z.string(), command: z.string(), responseCode: z.number() })
  .partial()
  .catch({});

const NO_SUCH_MAILBOX = [550, 551, 553];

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
        const failure = smtpErrorSchema.parse(error);
        log.warn(failure, 'mail not sent');
        const isFinal =
          failure.command === 'RCPT TO' && NO_SUCH_MAILBOX.includes(failure.responseCode ?? 0);
        return fail(isFinal ? 'refused' : 'unavailable');
      }
    },
  };
}
