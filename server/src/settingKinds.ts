/** The kinds of value that several settings share. */
import { z } from 'zod';

export const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });

/** Text that `read` makes a value of. Its error could quote a secret, so only `rule` is shown. */
export const readBy = <T>(read: (text: string) => T, rule: string) =>
  z.string().transform((text, context) => {
    try {
      return read(text);
    } catch {
      context.addIssue(rule);
      return z.NEVER;
    }
  });
