import { z } from 'zod';

const built = z.object({
  /** The `fingerprint` of the chapter or du'a when this track was built. */
  fingerprint: z.hash('sha256'),
  durationMs: z.int().positive(),
});

const speaker = z.union([
  /** The synthetic voice's name. */
  z.object({ voice: z.string().min(1) }),
  /** The name of the audio file in `recordings/`. */
  z.object({ recording: z.string().min(1) }),
]);

/** When each phrase is heard. In the practice track, the room to repeat it is left out. */
const phrases = z.array(z.object({ startMs: z.int().nonnegative(), endMs: z.int().positive() }));

const storyTrackSchema = built.and(speaker);
const duaTrackSchema = built.extend({ phrases }).and(speaker);

/** A story's media/narration.json: `{ "full-1": {…}, "micro": {…} }`. */
export const storyNarrationSchema = z.record(z.string(), storyTrackSchema);

/** A du'a's media/narration.json. */
export const duaNarrationSchema = z.object({ dua: duaTrackSchema, practice: duaTrackSchema });

export type DuaTrack = z.infer<typeof duaTrackSchema>;
export type StoryNarration = z.infer<typeof storyNarrationSchema>;
export type DuaNarration = z.infer<typeof duaNarrationSchema>;
