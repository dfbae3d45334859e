import type { Subject, Take } from '@/domain/voices/recording';
import type { Trouble } from '@/domain/voices/trouble';

export const unitOf = ({ kind }: Subject) => (kind === 'chapter' ? 'paragraph' : 'line');

export const troubleWords: Record<Trouble, string> = {
  'not-allowed':
    'Fanoos isn’t allowed the microphone. Turn it on in your phone’s Settings, under Fanoos, or use a file.',
  'microphone-busy': 'The microphone wouldn’t start. If a call is on, try again after it.',
  'no-space': 'Not enough storage. Free some space and try again.',
  silent: 'Nothing was heard, so that take wasn’t kept. Check that the microphone isn’t covered.',
  'not-kept': 'That couldn’t be stored. Free some space and try again.',
  'not-saved': 'This couldn’t be saved. The take is still here: free some space and try again.',
  'wrong-type': 'That file isn’t an M4A or an MP3.',
  'too-large': 'That file is over 100 MB.',
  unplayable: 'That sound won’t play. It may be damaged, or copy-protected.',
};

export const endingWords: Partial<Record<Take['ending'], string>> = {
  interrupted: 'The take was interrupted. All that you had said is here.',
  'too-long': 'The take ended at ten minutes, the most that one can be.',
};
