import * as z from 'zod/mini';
import { hasSound, recitationSaying } from '@/domain/playlist/saying';
import { goodnightTrack, sayingTrack } from '@/domain/playlist/track';
import { type Part, type Setting, soloPart } from './part';
import { storyStep, tellingOf } from './story';

/** Something that only the family has said. */
export const voiceStepSchema = z.object({
  type: z.literal('voice'),
  of: z.enum(['goodnight', 'recitation', 'story']),
  /** Null for the child's own goodnight. */
  id: z.nullable(z.string()),
  /** How often a passage is said. */
  times: z.int().check(z.positive()),
});

export type VoiceStep = z.infer<typeof voiceStepSchema>;

export const voiceStep = (of: VoiceStep['of'], id: string | null = null, times = 1): VoiceStep => ({
  type: 'voice',
  of,
  id,
  times,
});

export function voicePart({ of, id, times }: VoiceStep, setting: Setting): Part {
  const { library, child } = setting;
  if (of === 'goodnight') {
    const voice = library.goodnights.get(child.id);
    return soloPart(setting, voice && goodnightTrack(child.name, voice), 'a goodnight');
  }
  if (of === 'recitation') {
    const recorded = library.recitations.map(recitationSaying).filter(hasSound);
    const passage = recorded.find((known) => known.id === id);
    const track = passage && sayingTrack(passage, { mode: 'listen', times });
    return soloPart(setting, track, passage?.title ?? '');
  }
  const story = library.ownStories.find((known) => known.id === id);
  return story
    ? {
        ...tellingOf(story, storyStep('full', 'fixed'), setting),
        phrase: 'a story',
        obstacle: null,
      }
    : soloPart(setting, undefined, '');
}
