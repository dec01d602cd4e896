/** The HTTP habits that these firmwares share. */
import type { HttpReply } from '../../ports/transport';
import type { HttpOptions, MinerLink } from '../driver';
import { MinerError } from '../failure';
import { fields, parseJson, text, type Fields } from '../fields';
import { refusal, secretsIn } from '../refusal';
import { familyOf, type Family } from './family';

export const INFO_PATH = '/api/system/info';
export const SETTINGS_PATH = '/api/system';

/** Errors are a few bare words. Anything longer is a web page, or echoes what was sent. */
const SHORT_MESSAGE = /^[^<>{}]{1,120}$/;

function objectIn({ body }: HttpReply): Fields {
  try {
    return fields(JSON.parse(body));
  } catch {
    return {};
  }
}

/** A 401 that asks for no login means that the caller's address is not private. */
function checkCaller({ status, headers, body }: HttpReply) {
  if (status === 401 && body.trim() === 'Unauthorized' && !headers['www-authenticate']) {
    throw new MinerError('caller-refused');
  }
}

/** A path that does not exist gives a 404, or a redirect which phones follow to a page. */
function fieldsIfAny(reply: HttpReply): Fields {
  checkCaller(reply);
  return reply.status === 200 ? objectIn(reply) : {};
}

/** Reads a path that may not exist. */
export const peek = async (link: MinerLink, path: string) => fieldsIfAny(await link.http(path));

export async function get(link: MinerLink, path: string): Promise<Fields> {
  const reply = await link.http(path);
  checkCaller(reply);
  if (reply.status !== 200) throw new MinerError('http-status', String(reply.status));
  if (reply.body.trimStart().startsWith('<')) throw new MinerError('not-a-miner');
  return fields(parseJson(reply.body));
}

export function infoIn(reply: HttpReply, family: Family) {
  const info = fieldsIfAny(reply);
  return familyOf(info) === family ? info : null;
}

/** A driver's `recognise`, for a family whose info names the model. */
export const recogniseByInfo =
  (family: Family, modelOf: (info: Fields) => string) => async (link: MinerLink) => {
    const info = infoIn(await link.http(INFO_PATH), family);
    return info && { model: modelOf(info) };
  };

/** Another family's reply is refused: the same key can have another unit there. */
export async function getInfo(link: MinerLink, family: Family) {
  const info = await get(link, INFO_PATH);
  if (familyOf(info) !== family) throw new MinerError('not-a-miner');
  return info;
}

/** Success says only that the request arrived. Its body may be empty, plain text or JSON. */
export function accepted(reply: HttpReply, sent?: Fields): Fields {
  checkCaller(reply);
  const answer = objectIn(reply);
  if (reply.status >= 200 && reply.status < 300) return answer;
  const words = text(answer.error) ?? text(answer.message) ?? reply.body.trim();
  if (!SHORT_MESSAGE.test(words)) throw new MinerError('http-status', String(reply.status));
  if (reply.status === 401 && /OTP/.test(words)) throw new MinerError('code-needed', words);
  throw refusal(words, secretsIn(sent));
}

type Headers = HttpOptions['headers'];

export async function post(link: MinerLink, path: string, headers?: Headers) {
  accepted(await link.http(path, { method: 'POST', headers }));
}

/** Keys whose value is `undefined` are not sent. */
export async function patch(link: MinerLink, path: string, change: Fields, proof?: Headers) {
  const headers = { 'Content-Type': 'application/json', ...proof };
  const body = JSON.stringify(change);
  accepted(await link.http(path, { method: 'PATCH', headers, body }), change);
}

export const restart = (link: MinerLink, proof?: Headers) =>
  post(link, '/api/system/restart', proof);
