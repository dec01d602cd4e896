/** The terms of use, which the stores require beside a subscription. */
import { html } from 'hono/html';

import { page } from './layout';

export const termsPage = (contact: string) =>
  page(
    'Terms of use',
    html`<p>
        Pitlamp watches and controls mining hardware that you own or are allowed to manage. It does
        not mine on your phone, and it holds no coins.
      </p>
      <h2>Premium</h2>
      <ul>
        <li>
          The App Store or Google Play takes the payment, at the price that it shows, and handles
          refunds. Its own terms apply too.
        </li>
        <li>
          A monthly or yearly plan renews by itself unless you cancel it in the store at least 24
          hours before the period ends. A free trial becomes a paid plan in the same way.
        </li>
        <li>
          The lifetime plan is one payment. Buying it does not cancel a subscription, and neither
          does deleting the app or your account.
        </li>
        <li>A purchase belongs to one Pitlamp account at a time. Restoring it moves it.</li>
        <li>When premium ends, its features lock. Nothing is deleted.</li>
      </ul>
      <h2>Your hardware</h2>
      <p>
        A change of frequency, voltage or fan speed can damage a miner and void its warranty.
        Pitlamp checks each value and asks before it writes, but the decision and the risk are
        yours.
      </p>
      <h2>Alerts and estimates</h2>
      <p>
        Alerts depend on your miners, your network and other people’s services, and can come late or
        not at all. They are no fire alarm. Odds, prices and block values are estimates, not
        financial advice.
      </p>
      <h2>Warranty</h2>
      <p>
        As far as the law allows, Pitlamp comes as it is, with no warranty and no liability for lost
        earnings or damaged hardware. Your statutory rights stay yours.
      </p>
      <h2>Contact</h2>
      <p>Write to ${contact}.</p>`
  );
