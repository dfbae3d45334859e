import { join } from 'node:path';
import type { Segment, Span } from '@fanoos/catalog';
import {
  type ChapterSource,
  type Sentence,
  type StorySource,
  sentencesOf,
  wordsOf,
} from '@fanoos/content';
import { LEAD_IN_MS, STORY_DELIVERY, STORY_SPEAKER } from './delivery';
import { fitPauses } from './pacing';
import { pronounce } from './pronunciation';
import { loadRecording } from './recorded';
import { arrange, lengthMs, shifted } from './samples';
import { sentenceClip } from './sentence-clip';
import { checkSpeakable } from './speakable';
import type { Studio } from './studio';
import { zip } from './zip';

/** A chapter's sound and transcript: from its recording if it has one, or else from the voice. */
export async function chapterTrack(story: StorySource, chapter: ChapterSource, studio: Studio) {
  if (!chapter.recording) return spokenChapter(story, chapter, studio);
  const { spans, ...track } = await loadRecording(chapter.recording, studio.encoder);
  // Labels time whole sentences, and word times are never guessed.
  return { ...track, segments: zip(sentencesOf(chapter), spans, toSegment) };
}

async function spokenChapter(story: StorySource, chapter: ChapterSource, studio: Studio) {
  const { voice, progress, contentDir } = studio;
  const { speed, wordsAMinute } = STORY_DELIVERY[story.layer];
  for (const { phonemes, line } of wordsOf(chapter).flatMap(({ term }) => term?.entry ?? [])) {
    await checkSpeakable(phonemes, { file: join(contentDir, 'glossary.tsv'), line }, voice);
  }

  const sentences = sentencesOf(chapter);
  const paragraphEnds = chapter.paragraphs.map((paragraph) => paragraph.sentences.at(-1));
  let spoken = 0;
  const clips = await Promise.all(
    sentences.map(async (sentence) => {
      const wordPhonemes = await pronounce(sentence.words, voice);
      const phonemes = wordPhonemes.join(' ');
      await checkSpeakable(phonemes, { file: story.file, line: sentence.line }, voice);
      const speech = await voice.speak({ phonemes, speaker: STORY_SPEAKER, speed });
      progress.working(`${chapter.id}: sentence ${++spoken} of ${sentences.length}`);
      return { sentence, ...sentenceClip(speech, wordPhonemes) };
    }),
  );

  const pauses = fitPauses(
    clips.map(({ sentence, samples }) => ({
      text: sentence.text,
      spokenMs: lengthMs(samples),
      endsParagraph: paragraphEnds.includes(sentence),
    })),
    wordsAMinute.aim,
  );
  const parts = zip(clips, pauses, ({ samples }, pauseMs) => ({ samples, pauseMs }));
  const { samples, spans } = arrange(parts, LEAD_IN_MS);
  const segments = zip(clips, spans, (clip, span) => ({
    ...toSegment(clip.sentence, span),
    words: zip(clip.sentence.words, clip.words, ({ text, term }, time) => ({
      text,
      ...shifted(time, span.startMs),
      arabic: term?.entry.arabic,
    })),
  }));
  return { samples, segments, speaker: { voice: STORY_SPEAKER } };
}

function toSegment({ text, words }: Sentence, span: Span): Segment {
  const terms = new Set(words.flatMap(({ term }) => term?.entry.arabic ?? []));
  return { ...span, text, arabic: [...terms].join('، ') || null };
}
