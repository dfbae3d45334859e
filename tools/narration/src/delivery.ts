import type { StorySource } from '@fanoos/content';

export const STORY_SPEAKER = 'af_heart';

/** `wordsAMinute` counts the pauses too. */
export const STORY_DELIVERY = {
  little: { speed: 0.75, wordsAMinute: { min: 105, aim: 118, max: 125 } },
  reader: { speed: 0.78, wordsAMinute: { min: 120, aim: 136, max: 140 } },
} satisfies Record<StorySource['layer'], object>;

export const DUA_DELIVERY = { speaker: 'hf_alpha', speed: 0.9 };

/** Sound starts at once on Play, and a track ends in quiet. */
export const LEAD_IN_MS = 120;
export const TAIL_MS = 1500;
