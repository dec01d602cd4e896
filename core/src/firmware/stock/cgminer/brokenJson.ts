/** Parses the not-quite-JSON that the descendants of cgminer send. */
import { parseJson } from '../../fields';

/** The closing quote is optional, so that a reply which was cut short is scanned only once. */
const STRING = /("[^"\\]*(?:\\.[^"\\]*)*"?)/;

/** Mends the text between two strings. The strings hold workers' names, and stay as they are. */
const mendGap = (gap: string) =>
  gap
    .replace(/\s/g, '')
    .replaceAll('}{', '},{')
    .replaceAll('[,', '[')
    .replaceAll(',}', '}')
    .replace(/-?\b(inf|nan)\b/gi, 'null')
    // A value that runs straight into the next key.
    .replace(/(^|\w)$/, '$1,');

function mend(reply: string) {
  const parts = reply
    .replace(/[\r\n\t]/g, '')
    .replace(/^,\{?/, '{')
    .replace(/"error_code":\[("[^"]*":[^[\]]*)\]/, '"error_code":{$1}')
    .split(STRING);
  return parts.map((part, index) => (index % 2 ? part : mendGap(part))).join('');
}

export function parseBrokenJson(reply: string): unknown {
  try {
    return JSON.parse(reply);
  } catch {
    return parseJson(mend(reply));
  }
}
