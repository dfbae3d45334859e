import { spawnSync } from 'node:child_process';
import { SAMPLE_RATE, type Stereo, stereo } from './dsp/signal';

const RAW_STEREO = ['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-ac', '2'];

function ffmpeg(args: string[], input?: Uint8Array) {
  const run = spawnSync('ffmpeg', ['-hide_banner', '-nostats', '-y', ...args], {
    input,
    maxBuffer: 2 ** 28,
  });
  if (run.status === 0) return { output: run.stdout, log: run.stderr.toString() };
  throw new Error(`This tool needs ffmpeg, which failed: ${run.stderr ?? run.error?.message}`);
}

function interleave([left, right]: Stereo): Uint8Array {
  const samples = new Float32Array(2 * left.length);
  for (let at = 0; at < left.length; at++) {
    samples[2 * at] = left[at] ?? 0;
    samples[2 * at + 1] = right[at] ?? 0;
  }
  return new Uint8Array(samples.buffer);
}

/** AAC-LC in ADTS packets. Noise substitution and intensity stereo would blur the drops. */
export function encodeAac(sound: Stereo): Buffer {
  const codec = ['-c:a', 'aac', '-b:a', '96k', '-cutoff', '12000', '-aac_pns', '0', '-aac_is', '0'];
  return ffmpeg(
    [...RAW_STEREO, '-i', '-', ...codec, '-bitexact', '-f', 'adts', '-'],
    interleave(sound),
  ).output;
}

/** Wraps ADTS packets as they are, with an edit list that skips the first `priming` samples. */
export function writeM4a(path: string, adts: Buffer, priming: number) {
  const input = ['-itsoffset', (-priming / SAMPLE_RATE).toFixed(6), '-f', 'aac', '-i', '-'];
  ffmpeg([...input, '-c', 'copy', '-bitexact', '-movflags', '+faststart', path], adts);
}

export function decode(path: string): Stereo {
  const { output } = ffmpeg(['-i', path, ...RAW_STEREO, '-']);
  const samples = new Float32Array(new Uint8Array(output).buffer);
  return stereo((side) =>
    new Float32Array(samples.length / 2).map((_, at) => samples[2 * at + side] ?? 0),
  );
}

export interface Loudness {
  lufs: number;
  truePeakDb: number;
  /** The loudest 400 ms, in LUFS. */
  loudestMoment: number;
}

/** EBU R 128 loudness. */
export function measureLoudness(sound: Stereo): Loudness {
  const { log } = ffmpeg(
    [...RAW_STEREO, '-i', '-', '-af', 'ebur128=peak=true', '-f', 'null', '-'],
    interleave(sound),
  );
  const readings = (label: string) =>
    [...log.matchAll(new RegExp(` ${label}: *(-?[\\d.]+)`, 'g'))].map((match) => Number(match[1]));
  return {
    lufs: readings('I').at(-1) ?? Number.NaN,
    truePeakDb: readings('Peak').at(-1) ?? Number.NaN,
    loudestMoment: Math.max(...readings('M')),
  };
}
