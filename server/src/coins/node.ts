/** Reads a coin's difficulty and block reward from its node, over JSON-RPC. */
import type { CoinSymbol } from '@pitlamp/core/coins/model';
import { z } from 'zod';

import { callOut } from '../outbound';

const positive = z.number().positive();

const plainDifficulty = z.object({ difficulty: positive }).transform((info) => info.difficulty);
const inSatoshis = positive.int().transform((satoshis) => satoshis / 1e8);

interface NodeDialect {
  difficulty: z.ZodType<number>;
  reward: z.ZodType<number>;
  /** On Bitcoin's schedule of halvings, in the node's own unit. */
  firstSubsidy?: number;
}

const HALVING_BLOCKS = 210_000;

const NODES: Record<CoinSymbol, NodeDialect> = {
  BTC: { difficulty: plainDifficulty, reward: inSatoshis, firstSubsidy: 50e8 },
  BCH: { difficulty: plainDifficulty, reward: positive, firstSubsidy: 50 },
  // The rest of an eCash block goes to the miner fund and to staking.
  XEC: {
    difficulty: plainDifficulty,
    reward: positive.transform((xec) => (xec * 58) / 100),
    firstSubsidy: 50e6,
  },
  // DigiByte's plain difficulty is that of whichever algorithm the node itself would mine.
  DGB: {
    difficulty: z
      .object({ difficulties: z.object({ sha256d: positive }) })
      .transform((info) => info.difficulties.sha256d),
    reward: inSatoshis,
  },
  LTC: { difficulty: plainDifficulty, reward: inSatoshis },
  DOGE: { difficulty: plainDifficulty, reward: inSatoshis },
};

const replySchema = z.object({
  result: z.unknown().optional(),
  error: z.object({ message: z.string() }).nullish(),
});

const tipSchema = z.object({
  chain: z.literal('main', 'The node is not on the main chain.'),
  initialblockdownload: z.literal(false, 'The node is still syncing.'),
  blocks: z.number(),
  bestblockhash: z.string(),
});

async function callNode(url: string, method: string, params: unknown[]) {
  const data = { jsonrpc: '1.0', id: 'pitlamp', method, params };
  // A node sends its own errors as JSON with HTTP 500.
  const response = await callOut({ url, method: 'post', data, validateStatus: null });
  const reply = replySchema.safeParse(response.data).data;
  if (!reply) throw new Error(`The node answered HTTP ${response.status} with no result.`);
  if (reply.error) throw new Error(reply.error.message);
  return reply.result;
}

export async function readChain(symbol: CoinSymbol, url: string) {
  const { difficulty, reward, firstSubsidy } = NODES[symbol];
  const info = await callNode(url, 'getblockchaininfo', []);
  const { blocks, bestblockhash } = tipSchema.parse(info);
  const stats = await callNode(url, 'getblockstats', [bestblockhash, ['subsidy']]);
  const { subsidy } = z.object({ subsidy: positive }).parse(stats);

  // BTC, BCH and XEC share a port, and another coin's difficulty would raise false block alerts.
  const halvings = Math.floor(blocks / HALVING_BLOCKS);
  if (firstSubsidy && Math.round(Math.log2(firstSubsidy / subsidy)) !== halvings) {
    throw new Error(`By its subsidy, this is not a ${symbol} node.`);
  }
  return { difficulty: difficulty.parse(info), blockReward: reward.parse(subsidy) };
}
