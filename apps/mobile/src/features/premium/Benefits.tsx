import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Type } from '@/components/Type';
import { benefitsOf } from '@/domain/premium/offer-rules';
import { useLibrary } from '@/features/catalog/useLibrary';
import { scenes } from '@/theme/art';
import { layout, space } from '@/theme/scale';

export function Benefits() {
  return (
    <Card style={styles.hero}>
      <Image accessibilityLabel="" source={scenes.premium} style={styles.lanterns} />
      <View style={[layout.wrap, styles.benefits]}>
        {benefitsOf(useLibrary()).map(({ icon, text }) => (
          <View key={text} style={[layout.tightRow, styles.benefit]}>
            <Icon name={icon} size={18} tone="done" />
            <Type variant="caption">{text}</Type>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { padding: 0, gap: 0, overflow: 'hidden' },
  lanterns: { aspectRatio: 2.8 },
  benefits: { padding: space.md },
  benefit: { flexGrow: 1, flexBasis: 140, minWidth: '45%' },
});
