import { useState } from 'react';
import { Pills } from '@/components/Choices';
import { RoundButton } from '@/components/RoundButton';
import { Sheet } from '@/components/Sheet';
import { Type } from '@/components/Type';
import { useApp, useStore } from '@/core/app-context';
import { currentTrack, timeLeftMs } from '@/domain/playback/playback';
import type { SleepTimer } from '@/domain/playback/sleep-timer';
import { type TimerChoice, timerChoices } from '@/domain/playlist/playlist';
import { isForSleep } from '@/domain/routine/plan';
import { HOUR, MINUTE, SECOND } from '@/lib/numbers';
import { Chip } from './Chip';
import { usePlayback } from './usePlayback';

const labelOf = (choice: TimerChoice) =>
  typeof choice === 'number' ? `${choice} min` : { off: 'Off', chapter: 'End of chapter' }[choice];

function spanText(ms: number): string {
  if (ms > 3 * HOUR) return `${Math.round(ms / HOUR)} h`;
  return ms > MINUTE ? `${Math.ceil(ms / MINUTE)} min` : `${Math.ceil(ms / SECOND)} s`;
}

function timeLeftText({ choice, leftMs }: SleepTimer): string | null {
  if (leftMs === null) return choice === 'chapter' ? 'Chapter' : null;
  return spanText(leftMs);
}

function SleepTimerSheet({ onClose }: { onClose: () => void }) {
  const { player } = useApp();
  const choice = useStore(player.sleepTimer, (timer) => timer.choice ?? 'off');
  const isChapter = usePlayback((playback) => currentTrack(playback)?.type === 'chapter');
  const endsByItself = usePlayback(({ playlist }) => isForSleep(playlist));
  const options = timerChoices
    .filter((value) => isChapter || value !== 'chapter')
    .map((value) => ({ value, label: labelOf(value) }));
  return (
    <Sheet title="Sleep timer" onClose={onClose}>
      <Type tone="quiet">
        {endsByItself
          ? 'Bedtime ends by itself. A timer can end it sooner.'
          : 'The sound fades, and your place is kept.'}
      </Type>
      <Pills
        label="Stop after"
        options={options}
        value={choice}
        onChange={(value) => {
          player.setTimer(value);
          onClose();
        }}
      />
    </Sheet>
  );
}

export function SleepTimerChip({ isCompact }: { isCompact?: boolean }) {
  const onTimer = useStore(useApp().player.sleepTimer, timeLeftText);
  const untilItEnds = usePlayback((playback) => {
    const leftMs = isForSleep(playback.playlist) ? timeLeftMs(playback) : 0;
    // A story's three chips have no room for another word.
    const word = currentTrack(playback)?.type === 'chapter' ? '' : ' left';
    return leftMs > 0 ? spanText(leftMs) + word : null;
  });
  const left = onTimer ?? untilItEnds;
  const [isOpen, setOpen] = useState(false);
  const label = `Sleep timer, ${left ?? 'off'}`;
  const control = { icon: left ? 'moon' : 'moon-outline', onPress: () => setOpen(true) } as const;
  return (
    <>
      {isCompact ? (
        <RoundButton {...control} label={label} ground="none" tone={left ? 'action' : 'quiet'} />
      ) : (
        <Chip {...control} aria-label={label} text={left ?? 'Timer'} state={left ? 'set' : 'off'} />
      )}
      {isOpen && <SleepTimerSheet onClose={() => setOpen(false)} />}
    </>
  );
}
