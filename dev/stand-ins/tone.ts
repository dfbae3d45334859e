const SAMPLE_RATE = 8000;
const HEADER_BYTES = 44;
const PITCH_HZ = 200;

export const toneBytes = (seconds: number) => HEADER_BYTES + seconds * SAMPLE_RATE;

const hum = (second: number) => 8 * Math.sin(2 * Math.PI * PITCH_HZ * second);

/** A quiet hum, or a second of another wave over and over, as an 8-bit mono WAV file. */
export function toneFile(seconds: number, wave = hum): Uint8Array<ArrayBuffer> {
  const file = new Uint8Array(toneBytes(seconds));
  const view = new DataView(file.buffer);
  file.set(new TextEncoder().encode('RIFF....WAVEfmt ....................data'));
  const pcmAndMono = 0x10001;
  const oneByteOfEightBits = 0x80001;
  const fields = [16, pcmAndMono, SAMPLE_RATE, SAMPLE_RATE, oneByteOfEightBits];
  view.setUint32(4, file.length - 8, true);
  for (const [index, value] of fields.entries()) view.setUint32(16 + 4 * index, value, true);
  view.setUint32(40, file.length - HEADER_BYTES, true);
  const period = Uint8Array.from({ length: SAMPLE_RATE }, (_, sample) =>
    Math.round(128 + wave(sample / SAMPLE_RATE)),
  );
  for (let at = HEADER_BYTES; at < file.length; at += period.length) file.set(period, at);
  return file;
}
