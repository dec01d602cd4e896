/** Google's token service and purchases API on loopback. It checks the service account's signature. */
import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { createAdaptorServer } from '@hono/node-server';
import { listen } from '@pitlamp/core/http/listen';
import { Hono } from 'hono';
import { jwtVerify } from 'jose';

const PACKAGE = 'test.pitlamp';
const ACCOUNT = 'backend@pitlamp.test';

export async function startGooglePlay(clock) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessToken = randomUUID();
  /** A purchase is its reply, or the status that asking for it fails with. */
  const play = { subscriptions: new Map(), products: new Map(), voided: [], outage: null };

  const purchases = new Hono()
    .use(async (http, next) => {
      const isKnown = http.req.header('authorization') === `Bearer ${accessToken}`;
      const code = play.outage ?? (isKnown ? null : 401);
      return code ? http.json({ error: { code } }, code) : next();
    })
    .get('/voidedpurchases', (http) => {
      const at = Number(http.req.query('token') ?? 0);
      return http.json({
        ...(at < play.voided.length && { voidedPurchases: [{ purchaseToken: play.voided[at] }] }),
        ...(at + 1 < play.voided.length && { tokenPagination: { nextPageToken: `${at + 1}` } }),
      });
    })
    .get('/:kind/tokens/:token', (http) => {
      const { kind, token } = http.req.param();
      const shelf = { subscriptionsv2: play.subscriptions, productsv2: play.products }[kind];
      const found = shelf?.get(token) ?? 400;
      return typeof found === 'number'
        ? http.json({ error: { code: found } }, found)
        : http.json(found);
    })
    .post('/:kind/:productId/tokens/:call', (http) => {
      const { kind, call } = http.req.param();
      const token = /^(.*):acknowledge$/.exec(call)[1];
      play[kind].get(token).acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      return http.body(null, 204);
    });

  const app = new Hono()
    .route(`/androidpublisher/v3/applications/${PACKAGE}/purchases`, purchases)
    .post('/token', async (http) => {
      const { grant_type, assertion } = await http.req.parseBody();
      const { payload } = await jwtVerify(assertion, publicKey, {
        issuer: ACCOUNT,
        audience: `${url}/token`,
        currentDate: new Date(clock.now()),
      });
      const isRight =
        grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
      return isRight
        ? http.json({ access_token: accessToken, expires_in: 3600 })
        : http.json({ error: 'invalid_grant' }, 400);
    });

  const { url, close } = await listen(createAdaptorServer(app), '127.0.0.1', 0);
  const env = {
    GOOGLE_PLAY_URL: url,
    GOOGLE_PACKAGE_NAME: PACKAGE,
    GOOGLE_SERVICE_ACCOUNT: JSON.stringify({
      client_email: ACCOUNT,
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      token_uri: `${url}/token`,
    }),
  };
  return Object.assign(play, { env, close });
}
