/** The backend's log: one JSON object a line. */
import { pino, stdSerializers, type DestinationStream } from 'pino';

/** Errors of pg and of HTTP clients carry rows and headers in their other fields. */
function describeError(error: Error) {
  const { type, message, stack } = stdSerializers.err(error);
  return { type, message, stack };
}

export const createLog = (level: string, destination?: DestinationStream) =>
  pino({ level, serializers: { err: describeError } }, destination);
