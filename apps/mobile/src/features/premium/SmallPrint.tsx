import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Type } from '@/components/Type';
import { useContactLinks } from '@/features/contact/useContactLinks';
import { layout } from '@/theme/scale';

const link = { kind: 'link', size: 'small', style: layout.shrink } as const;

/** What the stores require beside a price. */
export function SmallPrint() {
  const { policy, email } = useContactLinks();
  return (
    <View>
      <Type variant="caption" tone="quiet">
        The free library stays free. A subscription is charged to your store account and renews at
        the price shown until you cancel it there, at least 24 hours before it renews. Fanoos never
        sees your name or card.
      </Type>
      <View style={[layout.wrap, styles.links]}>
        <Button {...link} label="Terms" onPress={() => router.navigate('/parent/terms')} />
        {policy ? (
          <Button {...link} role="link" label="Privacy policy" onPress={policy.open} />
        ) : (
          <Button {...link} label="Privacy" onPress={() => router.navigate('/parent/about')} />
        )}
        {email && <Button {...link} role="link" label={email.address} onPress={email.open} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ links: { rowGap: 0 } });
