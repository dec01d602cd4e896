/** The app's line to the dev process: calls go out, answers and events come back. */
import { MinerError } from '@pitlamp/core/firmware/failure';

import { BRIDGE_PATH, TOKEN_META, type AppMessage, type WorldMessage } from '../protocol';

const waiting = new Map<number, { resolve(result: unknown): void; reject(error: Error): void }>();
const events = new EventTarget();
let line: Promise<WebSocket> | null = null;
let lastId = 0;

function receive({ data }: MessageEvent<string>) {
  const message = JSON.parse(data) as WorldMessage;
  if ('event' in message) {
    events.dispatchEvent(new CustomEvent(message.event, { detail: message.payload }));
    return;
  }
  const { id, result, error } = message;
  if (error === undefined) waiting.get(id)?.resolve(result);
  else if (typeof error === 'string') waiting.get(id)?.reject(new Error(error));
  else waiting.get(id)?.reject(new MinerError(error.reason, error.detail));
}

const connect = () =>
  (line ??= new Promise((resolve) => {
    const token = document.querySelector<HTMLMetaElement>(`meta[name=${TOKEN_META}]`)?.content;
    const socket = new WebSocket(`ws://${location.host}${BRIDGE_PATH}?token=${token}`);
    socket.onopen = () => resolve(socket);
    socket.onmessage = receive;
    socket.onclose = () => {
      line = null;
      const stopped = new MinerError('unreachable', 'the dev process has stopped');
      waiting.forEach((caller) => caller.reject(stopped));
    };
  }));

const send = (message: AppMessage) =>
  void connect().then((socket) => socket.send(JSON.stringify(message)));

/** Runs one of the `calls` of a part in dev/world. Input and result travel as JSON. */
export function askWorld<Result = void>(name: string, input?: unknown, signal?: AbortSignal) {
  const id = ++lastId;
  const cancel = () => send({ cancel: id });
  signal?.addEventListener('abort', cancel);
  return new Promise<Result>((resolve, reject) => {
    waiting.set(id, { resolve, reject });
    send({ id, name, input });
  }).finally(() => {
    waiting.delete(id);
    signal?.removeEventListener('abort', cancel);
  });
}

/** Hears what a part sends with `emit`. Returns a function that stops it. */
export function onWorldEvent<Payload = void>(event: string, listener: (payload: Payload) => void) {
  const hear = (heard: Event) => listener((heard as CustomEvent<Payload>).detail);
  void connect();
  events.addEventListener(event, hear);
  return () => events.removeEventListener(event, hear);
}
