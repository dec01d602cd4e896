/** The rules of the forms that name a miner or a subnet. `say` puts a problem into words. */
import { z } from 'zod';

import { loginSchema } from '../firmware/driver';
import { MAX_NAME_LENGTH, minerSchema } from '../fleet/model';
import { parseAddress, type AddressProblem } from './address';
import { parseSubnet, type SubnetProblem } from './subnet';

export type FormProblem = AddressProblem | SubnetProblem | 'no-name' | 'long-name' | 'long-login';
type Say = (problem: FormProblem) => string;

function refuse(context: z.RefinementCtx, field: string, message: string) {
  context.addIssue({ code: 'custom', path: [field], message });
  return z.NEVER;
}

const nameField = (say: Say) => z.string().trim().max(MAX_NAME_LENGTH, say('long-name'));

export const subnetForm = (say: Say) =>
  z.object({ subnet: z.string() }).transform(({ subnet }, context) => {
    const cidr = parseSubnet(subnet);
    return cidr.ok ? { subnet: cidr.value } : refuse(context, 'subnet', say(cidr.error));
  });

export const newMinerForm = (say: Say) =>
  z
    .object({ address: z.string(), port: z.string(), name: nameField(say) })
    .transform(({ address, port, name }, context) => {
      const where = parseAddress(address, port);
      if (where.ok) return { where: where.value, name: name || undefined };
      return refuse(context, parseAddress(address).ok ? 'port' : 'address', say(where.error));
    });

export const editMinerForm = (say: Say) =>
  z
    .object({
      name: nameField(say).min(1, say('no-name')),
      address: z.string(),
      coin: minerSchema.shape.coin,
      user: z.string().trim(),
      password: z.string(),
    })
    .transform(({ address: typed, user, password, ...edit }, context) => {
      const address = parseAddress(typed);
      if (!address.ok) return refuse(context, 'address', say(address.error));
      const login = loginSchema.safeParse({ user, password }).data;
      if (!login) return refuse(context, 'password', say('long-login'));
      return { ...edit, address: address.value, login };
    });
