import { readFileSync } from 'node:fs';
import { describeProblem } from '@fanoos/content';
import { sampleContent } from '@fanoos/content/src/test/sample-content';
import { m4a } from '@fanoos/content/src/test/sample-media';
import { narrate } from '../narrate';
import { lengthMs, sampleCount } from '../samples';
import { atRate, sampleListener } from './sample-hearing';

export const SYMBOL_MS = 80;
export const COMMA_MS = 300;
const PAD_MS = 400;
const SYMBOLS = new Set('abcdefghijklmnopqrstuvwxyzAIOWYTæɑɔəɪʊɹʔᵊᵻˈˌː ,.!?');

/** A steady level for each symbol, and silence for each mark and at both ends, as Kokoro leaves. */
export function sampleSpeech(phonemes) {
  const symbolStartsMs = [];
  let elapsedMs = PAD_MS;
  const samples = new Float32Array(sampleCount(2 * PAD_MS + phonemes.length * COMMA_MS));
  for (const [index, symbol] of [...phonemes].entries()) {
    const isMark = /\p{P}/u.test(symbol);
    const isSilent = isMark || /\p{P}/u.test(phonemes[index - 1] ?? '');
    symbolStartsMs.push(elapsedMs);
    samples.fill(isSilent ? 0 : 0.25, sampleCount(elapsedMs), sampleCount(elapsedMs + SYMBOL_MS));
    elapsedMs += isMark ? COMMA_MS : SYMBOL_MS;
  }
  return { samples: samples.slice(0, sampleCount(elapsedMs + PAD_MS)), symbolStartsMs };
}

export function sampleVoice() {
  return {
    phonemise: async (text) => text.toLowerCase().replace(/[^a-z ]/g, ''),
    symbols: jest.fn(async () => SYMBOLS),
    speak: jest.fn(async ({ phonemes }) => sampleSpeech(phonemes)),
  };
}

/** An audio file as the sample encoder reads it: bare samples, all of one level. */
export function sampleAudio(ms, level) {
  return new Float32Array(sampleCount(ms)).fill(level);
}

/** The level at a moment of a track that the sample encoder wrote. */
export function levelAt(track, ms) {
  return track.readFloatLE(track.indexOf('mdat') + 4 + sampleCount(ms) * 4);
}

export function sampleStudio(content = sampleContent()) {
  const reports = [];
  const warnings = [];
  const studio = {
    contentDir: content.dir,
    voice: sampleVoice(),
    listener: sampleListener(),
    encoder: {
      decode: async (file, rate) =>
        atRate(new Float32Array(new Uint8Array(readFileSync(file)).buffer), rate),
      master: jest.fn(async (samples) => m4a(lengthMs(samples), Buffer.from(samples.buffer))),
    },
    progress: {
      working: (line) => reports.push(line),
      done: (line) => reports.push(line),
      warn: (problem) => warnings.push(describeProblem(problem)),
    },
  };
  return {
    ...studio,
    content,
    reports,
    warnings,
    narrate: (ids = [], options = {}) => narrate(ids, { ...studio, ...options }),
    json: (path) => JSON.parse(content.read(path).toString()),
  };
}
