import { encodeRing, FRAME } from './aac-ring';
import { silence, stereo } from './dsp/signal';

const HEADER_OF_8_BYTES = [0xff, 0xf1, 0x4c, 0x80, 0x01, 0x1f, 0xfc];
const PRIMING = 255;

/** Stands in for the encoder: a priming packet, then each frame's first sample as a packet. */
function encodeFirstSamples([left]) {
  const payloads = [PRIMING, ...left.filter((_, at) => at % FRAME === 0)];
  return Buffer.from(payloads.flatMap((payload) => [...HEADER_OF_8_BYTES, payload]));
}

test('each frame is kept once, in order, primed by a copy of the last', () => {
  const numbered = stereo(() => new Float32Array(50 * FRAME).map((_, at) => at / FRAME));
  const payloads = [...encodeRing(numbered, encodeFirstSamples)].filter((_, at) => at % 8 === 7);
  expect(payloads).toEqual([49, ...Array(50).keys()]);
});

test('a length that would need padding is refused', () => {
  expect(() => encodeRing(silence(50 * FRAME + 1), encodeFirstSamples)).toThrow(/whole number/);
});
