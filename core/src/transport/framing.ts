/** Where a message on a miner's raw socket begins and ends. */
import { concatBytes } from '@noble/hashes/utils.js';

import { MinerError } from '../firmware/failure';
import { MAX_REPLY_BYTES, type Framing } from '../ports/transport';

/** The length comes first, as a little-endian 32-bit number. */
const PREFIX_BYTES = 4;

const decode = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

/** Only replies end in a NUL; the request goes bare. */
export function frameRequest(text: string, framing: Framing): Uint8Array {
  const bytes = new TextEncoder().encode(text);
  if (framing === 'nul-terminated') return bytes;
  const prefix = new DataView(new ArrayBuffer(PREFIX_BYTES));
  prefix.setUint32(0, bytes.length, true);
  return concatBytes(new Uint8Array(prefix.buffer), bytes);
}

/** Puts one reply together from its packets. Both calls throw a `MinerError` at a bad one. */
export function createFrameReader(framing: Framing) {
  const packets: Uint8Array[] = [];
  let size = 0;
  let announcedEnd: number | undefined;
  const received = () => {
    const bytes = new Uint8Array(size);
    let offset = 0;
    for (const packet of packets) {
      bytes.set(packet, offset);
      offset += packet.length;
    }
    return bytes;
  };

  function keep(packet: Uint8Array) {
    packets.push(packet);
    size += packet.length;
    if (size > MAX_REPLY_BYTES) throw new MinerError('too-large');
  }

  function upToNul(packet: Uint8Array) {
    const end = packet.indexOf(0);
    keep(end < 0 ? packet : packet.subarray(0, end));
    return end < 0 ? null : decode(received());
  }

  function upToLength(packet: Uint8Array) {
    keep(packet);
    if (size < PREFIX_BYTES) return null;
    announcedEnd ??= PREFIX_BYTES + new DataView(received().buffer).getUint32(0, true);
    if (announcedEnd > MAX_REPLY_BYTES) throw new MinerError('too-large');
    return size < announcedEnd ? null : decode(received().subarray(PREFIX_BYTES, announcedEnd));
  }

  return {
    /** Takes the next packet; gives the reply once it is whole, and `null` until then. */
    push: framing === 'nul-terminated' ? upToNul : upToLength,
    /** The reply of a miner that hung up first. Some firmware leaves the NUL out. */
    end() {
      if (size === 0) throw new MinerError('unreachable');
      if (framing === 'length-prefixed') throw new MinerError('garbled');
      return decode(received());
    },
  };
}
