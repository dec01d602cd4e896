/** The stores' keys. A store without them has its receipts refused. */
import { createPrivateKey } from 'node:crypto';

import { z } from 'zod';

import { httpUrl, readBy } from '../settingKinds';

const APPLE_ROOT_CA_G3 =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';

const keyFileSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: httpUrl.default('https://oauth2.googleapis.com/token'),
});

const serviceAccountSchema = readBy((text) => {
  const file = keyFileSchema.parse(JSON.parse(text));
  const key = createPrivateKey(file.private_key);
  return { email: file.client_email, key, tokenUrl: file.token_uri };
}, "must be the JSON text of a service account's key file");
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

export const purchaseSettings = {
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_ROOT_SHA256: z
    .string()
    .overwrite((text) => text.replace(/[\s:]/g, '').toLowerCase())
    .regex(/^[\da-f]{64}$/, 'must be a SHA-256 fingerprint')
    .prefault(APPLE_ROOT_CA_G3),
  GOOGLE_PACKAGE_NAME: z.string().optional(),
  GOOGLE_SERVICE_ACCOUNT: serviceAccountSchema.optional(),
  GOOGLE_PLAY_URL: httpUrl.default('https://androidpublisher.googleapis.com'),
  ACCEPT_TEST_PURCHASES: z.stringbool('must be true or false').default(false),
};
