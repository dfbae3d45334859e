import { type Stereo, stereo } from './dsp/signal';

/** Samples in an AAC frame. A decoder spends the first packet on priming. */
export const FRAME = 1024;

/** Frames of the loop that the encoder hears on each side of it, so that it meets no edge. */
const MARGIN = 48;

function withMargins(loop: Float32Array): Float32Array {
  const margin = MARGIN * FRAME;
  const padded = new Float32Array(loop.length + 2 * margin);
  padded.set(loop.subarray(-margin));
  padded.set(loop, margin);
  padded.set(loop.subarray(0, margin), margin + loop.length);
  return padded;
}

function splitPackets(adts: Buffer): Buffer[] {
  const packets: Buffer[] = [];
  for (let at = 0; at < adts.length;) {
    // Bits 30 to 42 of an ADTS header hold the packet's size.
    const size = (adts.readUIntBE(at + 3, 3) >> 5) & 0x1fff;
    if (size === 0) throw new Error('The encoder did not return ADTS packets.');
    packets.push(adts.subarray(at, at + size));
    at += size;
  }
  return packets;
}

/**
 * Encodes a loop as one priming packet and then one packet a frame, with no padding. Each AAC frame
 * overlaps the one before, so the priming packet is a copy of the last: the start then decodes just
 * as if the end had played before it.
 */
export function encodeRing(loop: Stereo, encodeAac: (sound: Stereo) => Buffer): Buffer {
  const frames = loop[0].length / FRAME;
  if (!Number.isInteger(frames) || frames < MARGIN) {
    throw new Error(
      `A loop must be a whole number of AAC frames, ${MARGIN} or more, not ${frames}.`,
    );
  }
  const packets = splitPackets(encodeAac(stereo((side) => withMargins(loop[side]))));
  const ring = packets.slice(1 + MARGIN, 1 + MARGIN + frames);
  return Buffer.concat([...ring.slice(-1), ...ring]);
}
