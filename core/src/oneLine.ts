/** Names and other short texts go into notifications, logs and files, each as one line. */
import { z } from 'zod';

/** Control characters, line breaks, and the marks that turn the text after them around. */
const UNPRINTABLE = /[\p{Cc}\u2028-\u202e\u2066-\u2069]+/gu;

export const oneLine = (text: string) => text.replace(UNPRINTABLE, ' ');

export const nameSchemaOf = (maxLength: number) =>
  z.string().overwrite(oneLine).trim().min(1).max(maxLength);
