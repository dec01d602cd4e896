/** The stand-in coin nodes and feeds, with their switches on the workbench. */
import { COINS, coinSymbolSchema } from '@pitlamp/core/coins/model';

import type { FeedCondition, NodeCondition } from '../coins/market';
import { startCoinSources } from '../coins/sources';
import type { Action, Panel, WorldContext } from './part';

const FEED_SWITCHES: [FeedCondition, string][] = [
  ['up', 'Up'],
  ['down', 'Down'],
  ['nonsense', 'Sends nonsense'],
];
const NODE_SWITCHES: [NodeCondition, string][] = [...FEED_SWITCHES, ['syncing', 'Syncing']];

export async function startCoins(_context: WorldContext) {
  const { market, environment, close } = await startCoinSources();
  let runJob = () => Promise.resolve();

  /** Changes the market, and has the backend read it without waiting for the job's turn. */
  async function change(edit: (current: typeof market) => unknown = () => undefined) {
    edit(market);
    await runJob();
  }

  const switches = <Condition>(
    choices: [Condition, string][],
    current: Condition,
    set: (condition: Condition) => unknown
  ): Action[] =>
    choices.map(([condition, label]) => ({
      label,
      pressed: condition === current,
      run: () => change(() => set(condition)),
    }));

  const feedRow = (title: string, feed: 'priceFeed' | 'fxFeed') => ({
    title,
    actions: switches(FEED_SWITCHES, market[feed], (condition) => (market[feed] = condition)),
  });

  const panel = (): Panel => ({
    title: 'Coins',
    note: 'Made-up figures. A change reaches the open Odds tab within two minutes.',
    rows: [
      feedRow('Price feed', 'priceFeed'),
      feedRow('Exchange rate feed', 'fxFeed'),
      ...coinSymbolSchema.options.map((symbol) => {
        const chain = market.coins[symbol];
        return {
          title: `${COINS[symbol].name} node`,
          detail: `Difficulty ${chain.difficulty.toExponential(2)}`,
          actions: [
            ...switches(NODE_SWITCHES, chain.node, (condition) => (chain.node = condition)),
            { label: '10% harder', run: () => change(() => (chain.difficulty *= 1.1)) },
          ],
        };
      }),
    ],
  });

  return {
    environment,
    change,
    /** The backend says here how its job is run. */
    readBy: (job: () => Promise<void>) => void (runJob = job),
    panels: () => [panel()],
    stop: close,
  };
}

export type CoinsPart = Awaited<ReturnType<typeof startCoins>>;
