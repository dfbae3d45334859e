import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Type } from '@/components/Type';
import { layout, space } from '@/theme/scale';

/** Says whose voice it is, when it is one of the family's. */
export function Speaker({ name, centred = true }: { name: string; centred?: boolean }) {
  return (
    <View style={[layout.tightRow, styles.speaker, centred && layout.centre]}>
      <Icon name="mic" size={15} tone="quiet" />
      <Type
        variant="caption"
        tone="quiet"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={layout.shrink}
      >
        {name}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({ speaker: { gap: space.xs } });
