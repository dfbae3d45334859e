import { type DuaSource, type Phrase, readText } from '@fanoos/content';
import { DUA_DELIVERY, LEAD_IN_MS, TAIL_MS } from './delivery';
import { labelledRecording } from './recorded';
import { arrange, excerpt, lengthMs } from './samples';
import { checkSpeakable } from './speakable';
import type { Studio } from './studio';
import { findVoice } from './voiced';

const PHRASE_PAUSE_MS = 650;
/** A child takes a moment to begin, and then speaks more slowly than the teacher. */
const REPEAT = { startMs: 1500, slowness: 1.5 };

/** The du'a said through, and again with room after each phrase for a child to repeat it. */
export async function duaTracks(source: DuaSource, studio: Studio) {
  const { speaker, ...dua } = source.recording
    ? await labelledRecording(source.recording, studio.encoder)
    : await spokenDua(source, studio);
  const turns = dua.spans.map((span) => {
    const samples = excerpt(dua.samples, span);
    return { samples, pauseMs: Math.round(REPEAT.startMs + lengthMs(samples) * REPEAT.slowness) };
  });
  return { speaker, dua, practice: arrange(turns, LEAD_IN_MS) };
}

async function spokenDua({ id, file, phrases }: DuaSource, { voice, progress }: Studio) {
  let spoken = 0;
  const parts = await Promise.all(
    phrases.map(async (phrase) => {
      await checkSpeakable(phrase.phonemes, { file, line: lineOf(phrase, file) }, voice);
      // Without a full stop the voice breaks off instead of coming to rest.
      const { samples } = await voice.speak({ ...DUA_DELIVERY, phonemes: `${phrase.phonemes}.` });
      progress.working(`${id}: phrase ${++spoken} of ${phrases.length}`);
      return {
        samples: excerpt(samples, findVoice(samples).extent),
        pauseMs: phrase === phrases.at(-1) ? TAIL_MS : PHRASE_PAUSE_MS,
      };
    }),
  );
  return { ...arrange(parts, LEAD_IN_MS), speaker: { voice: DUA_DELIVERY.speaker } };
}

function lineOf({ phonemes }: Phrase, file: string): number | undefined {
  const lines = readText(file).normalize('NFC').split('\n');
  return lines.findIndex((line) => line.replace(/\s+/g, ' ').includes(phonemes)) + 1 || undefined;
}
