/** What makes one pool valid, declared once for the form and for the write. */
import { z } from 'zod';

import type { PoolRules } from '../firmware/control';
import type { PoolField, PoolLine, PoolProblem } from './model';

export const POOL_FIELDS = ['url', 'worker', 'password'] as const;

/** For pools that are meant for many miners. Each miner's own rules apply after these. */
export const GENERAL_POOL_RULES: PoolRules = {
  maxPools: 3,
  canRemove: true,
  supportsTls: true,
  forbiddenCharacters: '',
  maxBytes: { url: 255, worker: 255, password: 255 },
  keepsPassword: 'never',
};

const URL_PARTS = /^stratum\+(tcp|ssl):\/\/([^:]*)(?::(.*))?$/;
/** Marks of no width, which come along when text is copied from a web page or a chat. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;

export function tidyPoolField(field: PoolField, text: string) {
  const trimmed = text.replace(INVISIBLE, '').trim();
  if (field !== 'url') return trimmed;
  const parts = trimmed.toLowerCase().split(/([+:/])/);
  return parts
    .map((part) => part.trim())
    .join('')
    .replace(/\/$/, '');
}

function urlProblem(url: string, { supportsTls }: PoolRules) {
  const [, scheme, host = '', port] = URL_PARTS.exec(url) ?? [];
  if (!scheme) return 'scheme';
  if (!(/^[\d.]+$/.test(host) ? z.ipv4() : z.hostname()).safeParse(host).success) return 'host';
  if (!port) return 'no-port';
  if (!/^[1-9]\d*$/.test(port) || Number(port) > 65_535) return 'port';
  return scheme === 'ssl' && !supportsTls ? 'no-tls' : null;
}

/** Whatever the miner would refuse, cut or misread in one tidied field. */
export function poolProblem(field: PoolField, text: string, rules: PoolRules): PoolProblem | null {
  if (!text) return field === 'password' ? null : { field, kind: 'required' };
  const maxBytes = rules.maxBytes[field];
  if (new TextEncoder().encode(text).length > maxBytes)
    return { field, kind: 'too-long', maxBytes };
  const kind = field === 'url' ? urlProblem(text, rules) : null;
  if (kind) return { field, kind };
  if (field === 'worker' && /\s/.test(text)) return { field, kind: 'spaces' };
  if ([...text].some((one) => one < ' ')) return { field, kind: 'unprintable' };
  const character = [...rules.forbiddenCharacters].find((one) => text.includes(one));
  return character ? { field, kind: 'character', character } : null;
}

interface FormRules {
  rules: PoolRules;
  /** The pool as the miner has it. What it already holds needs no checking. */
  origin: PoolLine | undefined;
  needsPassword: boolean;
}

export const poolFormSchema = (
  { rules, origin, needsPassword }: FormRules,
  word: (problem: PoolProblem) => string
) =>
  z
    .object({ url: z.string(), worker: z.string(), password: z.string() })
    .transform((typed, context) => {
      const fields = { ...typed };
      for (const field of POOL_FIELDS) {
        if (field !== 'password' && typed[field] && typed[field] === origin?.[field]) continue;
        fields[field] = tidyPoolField(field, typed[field]);
        const problem: PoolProblem | null =
          needsPassword && !fields[field]
            ? { field, kind: 'required' }
            : poolProblem(field, fields[field], rules);
        if (problem) context.addIssue({ code: 'custom', path: [field], message: word(problem) });
      }
      return fields;
    });
