/** For firmware with two ways in, either of which may be shut. */
import { MinerError } from '../failure';

const CLOSED = ['unreachable', 'http-status'];

/** `null` if the port is closed or its server fails. A slow or garbled reply is still a failure. */
export async function unlessClosed<T>(request: Promise<T>): Promise<T | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof MinerError && CLOSED.includes(error.failure.reason)) return null;
    throw error;
  }
}
