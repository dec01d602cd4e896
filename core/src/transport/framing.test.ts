import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createFrameReader, frameRequest } from './framing';

const texts = fc.string({ unit: 'grapheme' }).map((text) => JSON.stringify(text));

function readInPackets(framing, bytes, packetBytes) {
  const reader = createFrameReader(framing);
  for (let at = 0; at < bytes.length; at += packetBytes) {
    const reply = reader.push(bytes.subarray(at, at + packetBytes));
    if (reply !== null) return reply;
  }
  return null;
}

test.each([
  ['nul-terminated', (text) => Buffer.from(`${text}\0`)],
  ['length-prefixed', (text) => frameRequest(text, 'length-prefixed')],
])('a %s reply is the same however it is split, even inside a character', (framing, frame) => {
  fc.assert(
    fc.property(texts, fc.integer({ min: 1, max: 9 }), (text, packetBytes) => {
      expect(readInPackets(framing, frame(text), packetBytes)).toBe(text);
    })
  );
});

test('a length past the limit is refused before its bytes arrive', () => {
  expect(() => createFrameReader('length-prefixed').push(Buffer.from('HTTP'))).toThrow('too-large');
});

test('a reply that ends short of its length is garbled', () => {
  const reader = createFrameReader('length-prefixed');
  reader.push(frameRequest('{"a":1}', 'length-prefixed').subarray(0, 8));
  expect(reader.end).toThrow('garbled');
});
