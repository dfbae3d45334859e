import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Touch } from '@/components/Touch';
import { Type } from '@/components/Type';
import { useApp } from '@/core/app-context';
import type { Refusal } from '@/domain/access/refusal';
import { refusalMarks, useAnswerRefusal, useRefusal } from '@/features/access/useAccess';
import { useLibrary } from '@/features/catalog/useLibrary';
import { Picture } from '@/features/media/Picture';
import { usePreferences } from '@/features/profiles/useChild';
import { layout, radius, space } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';
import { Chip } from './Chip';
import { VolumeSlider } from './VolumeSlider';

interface ChoiceProps {
  name: string;
  picturePath?: string;
  refusal?: Refusal | null;
  isChosen: boolean;
  onPress: () => void;
}

function Choice({ name, picturePath, refusal, isChosen, onPress }: ChoiceProps) {
  const styles = useStyles();
  return (
    <Touch
      role="radio"
      aria-label={refusal ? `${name}, ${refusalMarks[refusal].label}` : name}
      aria-checked={isChosen}
      onPress={onPress}
      style={styles.choice}
    >
      <View style={[layout.centre, styles.frame, isChosen && styles.chosen]}>
        {picturePath ? (
          <Picture path={picturePath} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="volume-mute" size={30} tone="quiet" />
        )}
        {refusal && <Badge icon={refusalMarks[refusal].icon} />}
      </View>
      <Type
        variant="caption"
        tone={isChosen ? 'action' : 'text'}
        centred
        maxFontSizeMultiplier={1.3}
      >
        {name}
      </Type>
    </Touch>
  );
}

/** Chooses the soundscape under the story. */
export function AmbienceChip() {
  const styles = useStyles();
  const { profiles } = useApp();
  const { ambienceId } = usePreferences();
  const refusalOf = useRefusal();
  const answerRefusal = useAnswerRefusal();
  const [isOpen, setOpen] = useState(false);
  const soundscapes = useLibrary().soundscapes.map((soundscape) => ({
    ...soundscape,
    refusal: refusalOf(soundscape, { audioPath: soundscape.loopPath }),
  }));
  const chosen = soundscapes.find(({ id, refusal }) => id === ambienceId && !refusal);

  const choose = (id: string, refusal: Refusal | null) => {
    if (!refusal) return profiles.prefer({ ambienceId: id, soundscapeId: id });
    setOpen(false);
    answerRefusal(refusal);
  };

  return (
    <>
      <Chip
        aria-label={`Sounds, ${chosen?.name ?? 'off'}`}
        icon={chosen ? 'rainy' : 'rainy-outline'}
        text={chosen?.name ?? 'Sounds'}
        state={chosen ? 'set' : 'off'}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="Under the story" onClose={() => setOpen(false)}>
          <VolumeSlider of="ambienceVolume" />
          <View role="radiogroup" aria-label="Soundscape" style={styles.choices}>
            <Choice
              name="None"
              isChosen={!chosen}
              onPress={() => profiles.prefer({ ambienceId: null })}
            />
            {soundscapes.map(({ id, name, picturePath, refusal }) => (
              <Choice
                key={id}
                name={name}
                picturePath={picturePath}
                refusal={refusal}
                isChosen={id === chosen?.id}
                onPress={() => choose(id, refusal)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  choice: { width: '33.3%', gap: space.xs, paddingHorizontal: space.xs },
  frame: {
    aspectRatio: 1.2,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: palette.ground,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.action },
}));
