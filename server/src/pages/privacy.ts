/** The privacy policy. docs/privacy.md maps each line of it to a table. */
import { html } from 'hono/html';

import { page } from './layout';

const KEPT = [
  [
    'Your e-mail address, language, time zone, temperature unit and choice of alert channels',
    'Until you delete the account',
  ],
  ['A hash of each sign-in code', 'It works for 10 minutes, and is erased within the next hour'],
  [
    'A hash of each session token, and that phone’s push token',
    'Until you sign out, or for a year after its last use',
  ],
  [
    'Each purchase: the store’s reference, the plan, its dates and whether it was refunded',
    'For good, so that a refund stays a refund. Deleting the account removes its link to you',
  ],
  [
    'Your hub: its id, the address you paired it at, a hash of its credential, and when it was paired and last heard',
    'Until you unpair',
  ],
  [
    'The text of each alert: the name you gave the miner, its random id, what happened, when, and the difficulty or temperature',
    'Until it is sent, and 7 days at most',
  ],
  [
    'Each alert’s id, when it came, whether it was a block, and which of your phones was told',
    '30 days, or until you unpair',
  ],
  [
    'Keyed hashes of your IP address, e-mail address and purchases, to count requests',
    'A day at most; 30 days for a purchase that moved between accounts',
  ],
];

export const privacyPage = (contact: string) =>
  page(
    'Privacy',
    html`<p>
        Pitlamp talks to your miners directly, on your own network. Their readings and history stay
        on your phone and on your hub. There are no advertisements, no analytics and no tracking,
        and nothing is sold.
      </p>
      <h2>What our server can never see</h2>
      <ul>
        <li>Your miners’ addresses, logins, settings, hashrate or history.</li>
        <li>Your pools, workers, wallets or pool passwords.</li>
        <li>Your payment details, which only the store has.</li>
      </ul>
      <p>It cannot reach or control a miner or a hub. Your hub only ever calls out.</p>
      <h2>Without an account</h2>
      <p>
        The app asks the server for coin data and exchange rates, and shows it the store’s receipt
        when you buy or restore. Like any server it sees the IP address of the phone or hub that
        calls, and it does not log it.
      </p>
      <h2>What the server keeps</h2>
      <table>
        <tr>
          <th>What</th>
          <th>For how long</th>
        </tr>
        ${KEPT.map(
          ([what, howLong]) =>
            html`<tr>
              <td>${what}</td>
              <td>${howLong}</td>
            </tr>`
        )}
      </table>
      <p>
        Your hub calls once a minute, so the server can tell when your home is online. Alerts are
        not end-to-end encrypted: the server reads them in order to word them. If a miner’s name is
        a secret, rename it.
      </p>
      <h2>Who else sees anything</h2>
      <p>
        Mail passes through our mail provider and yours. A push passes through Apple or Google, who
        can read it. The server asks Google Play about purchases that were made there.
      </p>
      <h2>Your choices</h2>
      <p>
        Delete your account in the app, under Settings, or
        <a href="delete-account">on this site</a>. For a copy of your data, or any question, write
        to ${contact}.
      </p>`
  );
