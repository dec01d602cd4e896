import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_REPLY_BYTES } from '../../../ports/transport';
import { parseBrokenJson } from './brokenJson';

test.each([
  ['{"STATS":[{"a":1}{"b":2}]}', { STATS: [{ a: 1 }, { b: 2 }] }],
  ['{"STATS":[,{"a":1}]}', { STATS: [{ a: 1 }] }],
  ['{"a":1,}', { a: 1 }],
  ['{"Msg":"\nsaved\n","a":\n1}', { Msg: 'saved', a: 1 }],
  ['{"fan":4200"temp0":61,"b":"c""temp1":62}', { fan: 4200, temp0: 61, b: 'c', temp1: 62 }],
  ['{"error_code":["202":"2024-05-01 10:00:00"]}', { error_code: { 202: '2024-05-01 10:00:00' } }],
  ['{"a":inf,"b":-nan,"c":2}', { a: null, b: null, c: 2 }],
  [',"a":1}', { a: 1 }],
  [',{"a":1}', { a: 1 }],
])('mends %j', (reply, value) => {
  expect(parseBrokenJson(reply)).toEqual(value);
});

test('leaves the text in strings as it is while it mends a reply', () => {
  const piece = fc.oneof(
    fc.constantFrom('}{', '[,', ',}', ':nan', 'inf', '"', '\\', ' '),
    fc.string()
  );
  fc.assert(
    fc.property(fc.string({ unit: piece }), (User) => {
      const row = JSON.stringify({ User });
      expect(parseBrokenJson(`{"POOLS":[${row}${row}]}`)).toEqual({ POOLS: [{ User }, { User }] });
    })
  );
});

test('never completes a reply that was cut short', () => {
  const reply = '{"STATUS":[{"STATUS":"S"}],"STATS":[{"Type":"S9"}{"GHS 5s":"13500.10"}],"id":1}';
  for (let length = 0; length < reply.length; length += 1) {
    expect(() => parseBrokenJson(reply.slice(0, length))).toThrow('garbled');
  }
});

test.each(['\\"', '"', '[', 'a', '"error_code":["a":'])(
  'refuses the largest reply of %j',
  (unit) => {
    expect(() => parseBrokenJson(unit.repeat(MAX_REPLY_BYTES / unit.length))).toThrow('garbled');
  }
);
