/** Finds out which firmware answers at an address, without a login. */
import type { MinerClient } from '../firmware/client';
import type { Driver, Endpoint } from '../firmware/driver';
import { MinerError, type MinerFailure } from '../firmware/failure';
import { fail, ok, type Result } from '../result';
import { startInterview, type InterviewOptions } from './interview';

/** A miner that has been recognised but not read. */
export interface Sighting {
  endpoint: Endpoint;
  driver: Driver;
  /** The firmware's name, where it tells the model only after a login. */
  model: string;
}

export async function recognise(
  client: MinerClient,
  endpoint: Endpoint,
  options: InterviewOptions = {}
): Promise<Result<Sighting, MinerFailure>> {
  const interview = startInterview(client, endpoint, options);
  let refusal: MinerFailure | undefined;

  for (const driver of client.drivers) {
    if (interview.isOver()) break;
    try {
      const match = await driver.recognise(interview.link);
      if (match) return ok({ endpoint, driver, model: match.model ?? driver.label });
    } catch (error) {
      // The port that failed this driver may be one that the next has no need of.
      if (error instanceof MinerError && error.failure.reason === 'caller-refused') {
        refusal = error.failure;
      }
    }
  }
  return fail(refusal ?? interview.verdict());
}
