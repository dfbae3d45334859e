import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Touch } from '@/components/Touch';
import { Type } from '@/components/Type';
import { beadsAt, type Round } from '@/domain/playlist/rounds';
import { Arabic } from '@/features/read-along/DuaPhrase';
import { numbered } from '@/lib/numbered';
import { clamp, sum } from '@/lib/numbers';
import { arabicType, resized, typeStyles } from '@/theme/fonts';
import { layout, space } from '@/theme/scale';
import { BeadRing } from './BeadRing';
import type { Lesson } from './useLesson';

const LARGEST_RING = 520;
/** A phrase of more letters is set smaller, to stay within the disc. */
const SHORT_PHRASE = 16;
const CLOSING_MARK = /[,،.]$/;

export function BeadCounter({ lesson, rounds }: { lesson: Lesson; rounds: Round[] }) {
  const [said, setSaid] = useState(0);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const led = lesson.mode === 'count' ? lesson.moment : undefined;
  if (led && led.turn !== said) setSaid(led.turn);
  // The voice is still saying the bead that it has reached.
  const place = beadsAt(rounds, led ? led.turn - 1 : said);
  if (!place) return null;

  const { round, isDone } = place;
  const beads = place.beads + (led ? 1 : 0);
  const line = lesson.saying.lines[led?.first ?? round.first];
  const words = line?.text.replace(CLOSING_MARK, '') ?? '';
  const size = Math.floor(Math.min(room.width, room.height, LARGEST_RING));
  const unit = size * clamp(Math.sqrt(SHORT_PHRASE / words.length), 0.6, 1);

  function countTo(wanted: number) {
    if (lesson.mode === 'count') lesson.toggle('count');
    setSaid(wanted);
  }

  function tap() {
    const endsRound = !led && beads + 1 === round.count;
    const feel = endsRound ? notificationAsync(NotificationFeedbackType.Success) : selectionAsync();
    feel.catch(() => {});
    // A child may tap along with the voice, which keeps the count.
    if (lesson.mode !== 'count' && !isDone) setSaid(said + 1);
  }

  return (
    <View style={[layout.fill, layout.formColumn, layout.gutter, layout.stack]}>
      <View
        style={[layout.fill, layout.centre, styles.room]}
        onLayout={(event) => setRoom(event.nativeEvent.layout)}
      >
        <Touch repeats aria-label={`${words}, ${beads} of ${round.count}`} onPress={tap}>
          <BeadRing size={size} count={round.count} lit={beads}>
            {size > 0 && (
              <>
                <Arabic allowFontScaling={false} style={arabicType(unit * 0.1)}>
                  {line?.arabic?.replace(CLOSING_MARK, '')}
                </Arabic>
                <Type
                  tone="quiet"
                  centred
                  allowFontScaling={false}
                  style={resized(typeStyles.lead, unit * 0.06)}
                >
                  {words}
                  {!led && round.last > round.first && '…'}
                </Type>
                <Type
                  tone="action"
                  allowFontScaling={false}
                  style={resized(typeStyles.display, size * 0.18)}
                >
                  {beads}
                </Type>
              </>
            )}
          </BeadRing>
        </Touch>
      </View>
      <Type aria-live="polite" variant="caption" tone={isDone ? 'done' : 'quiet'} centred>
        {isDone ? 'You have said them all' : 'Tap once each time you say it'}
      </Type>
      <View role="radiogroup" aria-label="Count from" style={layout.tightRow}>
        {numbered(rounds).map(([index, { count, first }]) => (
          <Button
            key={index}
            role="radio"
            aria-label={`${lesson.saying.lines[first]?.text} ${count} times`}
            aria-checked={index === place.index}
            kind="plain"
            size="small"
            label={String(count)}
            tone={index === place.index ? 'action' : 'text'}
            icon={index < place.index || isDone ? 'checkmark' : undefined}
            onPress={() => countTo(sum(rounds.slice(0, index).map((earlier) => earlier.count)))}
            style={layout.fill}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ room: { marginHorizontal: space.lg } });
