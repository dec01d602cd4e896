/** A premium user whose hub is linked, as the backend sees the two. */
import { randomUUID } from 'node:crypto';

export async function linkHome(backend) {
  const { email, token } = await backend.signInPremium();
  const ask = (method, path, body) => backend.request(method, path, { token, body });
  const pairing = { hubId: 'hub-1', url: 'http://127.0.0.1:7878' };
  const { credential } = (await ask('PUT', '/me/hub', pairing)).body;
  const asHub = (method, path, body) => backend.request(method, path, { token: credential, body });

  return {
    email,
    token,
    credential,
    pairing,
    ask,
    asHub,
    event: (ruleType, facts = {}, minerId = randomUUID()) => ({
      id: randomUUID(),
      ruleType,
      minerId,
      occurredAt: new Date(backend.clock.now()).toISOString(),
      facts: { minerName: 'Shed', phase: 'began', ...facts },
    }),
    send: (...events) => asHub('POST', '/hub/events', { events }),
    beat: () => asHub('POST', '/hub/heartbeat'),
    /** Every mail after the sign-in code, once the outbox has been tried. */
    async mails() {
      await backend.runJob('deliver-alerts');
      return backend.mailbox.mails.filter(({ to }) => to === email).slice(1);
    },
    async subjects() {
      return (await this.mails()).map(({ subject }) => subject);
    },
    async addPhone(platform = 'android') {
      const pushToken = randomUUID();
      await ask('PUT', '/me/device', { platform, token: pushToken });
      async function pushes() {
        await backend.runJob('deliver-alerts');
        return backend.gateway.pushes.filter(({ tokens }) => tokens.includes(pushToken));
      }
      return { pushToken, pushes };
    },
  };
}
