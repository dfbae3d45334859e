import { join } from 'node:path';
import type { Segment, Span } from '@fanoos/catalog';
import {
  type ChapterSource,
  type Sentence,
  type StorySource,
  sentencesOf,
  wordsOf,
} from '@fanoos/content';
import { alignedRecording } from './aligned-recording';
import { LEAD_IN_MS, STORY_DELIVERY, STORY_SPEAKER } from './delivery';
import { fitPauses } from './pacing';
import { pronounce } from './pronunciation';
import { labelledRecording } from './recorded';
import { arrange, lengthMs, shifted } from './samples';
import { sentenceClip } from './sentence-clip';
import { checkSpeakable } from './speakable';
import type { Studio } from './studio';
import { zip } from './zip';

/** A chapter's sound and transcript: from its recording if it has one, or else from the voice. */
export async function chapterTrack(story: StorySource, chapter: ChapterSource, studio: Studio) {
  const { recording } = chapter;
  if (!recording) return spokenChapter(story, chapter, studio);
  const sentences = sentencesOf(chapter);
  if (recording.labels.length > 0) {
    const { spans, ...track } = await labelledRecording(recording, studio.encoder);
    // Labels time whole sentences, and word times are never guessed.
    return { ...track, segments: zip(sentences, spans, toSegment) };
  }
  const { times, ...track } = await alignedRecording(recording.audioFile, story, chapter, studio);
  return { ...track, segments: zip(sentences, times, toSegmentWithWords) };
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
  const segments = zip(clips, spans, (clip, span) => {
    const words = clip.words.map((time) => shifted(time, span.startMs));
    return toSegmentWithWords(clip.sentence, { span, words });
  });
  return { samples, segments, speaker: { voice: STORY_SPEAKER } };
}

function toSegmentWithWords(sentence: Sentence, times: { span: Span; words: Span[] }): Segment {
  const words = zip(sentence.words, times.words, ({ text, term }, time) => ({
    text,
    ...time,
    arabic: term?.entry.arabic,
  }));
  return { ...toSegment(sentence, times.span), words };
}

function toSegment({ text, words }: Sentence, span: Span): Segment {
  const terms = new Set(words.flatMap(({ term }) => term?.entry.arabic ?? []));
  return { ...span, text, arabic: [...terms].join('، ') || null };
}
