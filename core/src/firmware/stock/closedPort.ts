/** For firmware with two ways in, either of which may be shut. */
import { MinerError } from '../failure';

/** `null` if the port was closed. A slow or broken reply still fails the whole operation. */
export async function unlessClosed<T>(request: Promise<T>): Promise<T | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof MinerError && error.failure.reason === 'unreachable') return null;
    throw error;
  }
}
