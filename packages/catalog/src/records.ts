import * as z from 'zod/mini';

export const categories = ['prophets', 'sahabah', 'women'] as const;
export const ageLayers = ['little', 'reader'] as const;
export const chapterKinds = ['full', 'micro'] as const;
/** In the order in which a night meets them. */
export const duaOccasions = ['sleep', 'evening', 'night', 'waking', 'weather'] as const;

const text = z.string().check(z.minLength(1));
const whole = z.int().check(z.nonnegative());
const positive = z.int().check(z.positive());

/** Relative to `/media/`. No step starts with a dot, so it is also safe as a file name. */
const mediaPathSchema = z.string().check(z.regex(/^\w[\w.-]*(\/\w[\w.-]*)*$/));

/** Who stands behind a story or du'a. The notices that parents read follow these. */
const creditsSchema = z.object({
  /** Whether a person reads every track or only some. Absent when the voice is synthetic. */
  voice: z.optional(z.enum(['human', 'mixed'])),
  /** The person who reads it. Never given for a synthetic voice, and a reader may go unnamed. */
  narrator: z.optional(text),
  /** The scholar who has reviewed it. Absent when none has. */
  reviewer: z.optional(text),
});

export const storySchema = z.object({
  id: text,
  title: text,
  summary: z.string(),
  /** "Prophet Nuh" */
  figure: text,
  /** "‘alayhis-salam", or empty: release 1.0 of the app skips a story that leaves it out. */
  honorific: z.string(),
  /** The name followed by its honorific. */
  figureArabic: z.string(),
  category: z.enum(categories),
  ageLayer: z.enum(ageLayers),
  isFree: z.boolean(),
  chapterIds: z.array(text),
  coverPath: mediaPathSchema,
  /** A dark colour from the cover, for the player's sky. */
  tint: z.string().check(z.regex(/^#[0-9a-f]{6}$/i)),
  sources: z.array(text),
  value: z.string(),
  question: z.string(),
  duaId: z.nullable(text),
  /** Shared by all tellings of a tale, when it has more than one. */
  taleId: z.optional(text),
  /** Tells parents of a hard moment. */
  note: z.optional(text),
  addedOn: z.optional(z.iso.date()),
  /** What else the figure is called: "Noah", "Nooh". */
  otherNames: z.optional(z.array(text)),
  ...creditsSchema.shape,
});

export const chapterSchema = z.object({
  id: text,
  storyId: text,
  kind: z.enum(chapterKinds),
  /** From 1, within its story and kind. */
  order: positive,
  title: text,
  durationSec: positive,
  audioPath: mediaPathSchema,
  transcriptPath: mediaPathSchema,
  /** Size of the audio file. */
  bytes: positive,
});

export const soundscapeSchema = z.object({
  id: text,
  name: text,
  loopPath: mediaPathSchema,
  picturePath: mediaPathSchema,
  isFree: z.boolean(),
});

export const collectionSchema = z.object({
  id: text,
  title: text,
  summary: z.string(),
  picturePath: mediaPathSchema,
  storyIds: z.array(text),
  /** A series is heard in the order of its stories. */
  isSeries: z.boolean(),
});

const spanSchema = z.object({ startMs: whole, endMs: whole });

export const duaSchema = z.object({
  id: text,
  title: text,
  occasion: z.enum(duaOccasions),
  /** "On lying down to sleep" */
  when: text,
  arabic: text,
  transliteration: text,
  meaning: text,
  source: text,
  /** How often it is said, where the source gives a number. */
  count: z.nullable(positive),
  audioPath: mediaPathSchema,
  durationSec: positive,
  picturePath: mediaPathSchema,
  isFree: z.boolean(),
  phrases: z.array(
    z.extend(spanSchema, { arabic: text, transliteration: text, count: z.nullable(positive) }),
  ),
  /** The same phrases, each followed by room to repeat it. Spans cover the spoken part only. */
  practice: z.object({
    audioPath: mediaPathSchema,
    durationSec: positive,
    phrases: z.array(spanSchema),
  }),
  ...creditsSchema.shape,
});

export type Category = (typeof categories)[number];
export type AgeLayer = (typeof ageLayers)[number];
export type ChapterKind = (typeof chapterKinds)[number];
export type DuaOccasion = (typeof duaOccasions)[number];
export type Credits = z.infer<typeof creditsSchema>;
export type Span = z.infer<typeof spanSchema>;
export type Story = z.infer<typeof storySchema>;
export type Chapter = z.infer<typeof chapterSchema>;
export type Soundscape = z.infer<typeof soundscapeSchema>;
export type Dua = z.infer<typeof duaSchema>;
export type Collection = z.infer<typeof collectionSchema>;
