import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ScenePage } from '@/components/ScenePage';
import { Type } from '@/components/Type';
import { HowItIsMade } from '@/features/catalog/HowItIsMade';
import { layout, space } from '@/theme/scale';

const promises = [
  { icon: 'eye-off-outline', text: 'No ads' },
  { icon: 'person-outline', text: 'No account' },
  { icon: 'shield-checkmark-outline', text: 'No tracking' },
] as const;

export function WelcomeScreen() {
  return (
    <ScenePage
      scene="welcome"
      wordsHeight={250}
      action={
        <Button label="Set up for your family" onPress={() => router.navigate('/choose-pin')} />
      }
    >
      <Type role="heading" variant="wordmark" centred>
        Fanoos
      </Type>
      <Type variant="lead" centred style={styles.tagline}>
        Calm stories and bedtime du’as for Muslim children
      </Type>
      <View style={[layout.wrap, styles.promises]}>
        {promises.map(({ icon, text }) => (
          <View key={text} style={[layout.row, styles.promise]}>
            <Icon name={icon} size={17} tone="done" />
            <Type variant="caption" tone="quiet">
              {text}
            </Type>
          </View>
        ))}
      </View>
      <HowItIsMade centred style={styles.making} />
    </ScenePage>
  );
}

const styles = StyleSheet.create({
  tagline: { maxWidth: 288 },
  promises: { justifyContent: 'center', columnGap: space.md, marginTop: space.sm },
  making: { marginTop: space.sm },
  promise: { gap: space.xs },
});
