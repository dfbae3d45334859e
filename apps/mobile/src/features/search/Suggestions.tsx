import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { suggestionsFrom } from '@/domain/finding/search';
import { useShelves } from '@/features/library/useStories';
import { layout, space } from '@/theme/scale';

/** Words to tap, for a child who can read better than spell. */
export function Suggestions({ onPick }: { onPick: (query: string) => void }) {
  const { figures, values } = suggestionsFrom(useShelves().lists.full);
  const groups = Object.entries({ 'Who is it about?': figures, 'What is it about?': values });
  return (
    <View style={[layout.formColumn, styles.groups]}>
      {groups.map(
        ([title, words]) =>
          words.length > 0 && (
            <Section key={title} title={title}>
              <View style={layout.wrap}>
                {words.map((word) => (
                  <Button
                    key={word}
                    kind="raised"
                    size="small"
                    label={word}
                    onPress={() => onPick(word)}
                    style={layout.shrink}
                  />
                ))}
              </View>
            </Section>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ groups: { gap: space.xl, padding: space.lg } });
