import { TextInput, type TextInputProps, View } from 'react-native';
import { typeStyles } from '@/theme/fonts';
import { radius, space, target } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';
import { useInputDefaults } from './Field';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

interface SearchFieldProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(input: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <TextInput
        {...useInputDefaults()}
        role="searchbox"
        aria-label="Search"
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={1.6}
        {...input}
        style={styles.input}
      />
      <View style={styles.glass}>
        <Icon name="search" size={20} tone="quiet" />
      </View>
      {input.value !== '' && (
        <RoundButton
          label="Clear"
          icon="close"
          ground="none"
          onPress={() => input.onChangeText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { justifyContent: 'center' },
  input: {
    minHeight: 52,
    paddingHorizontal: target.normal - space.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: palette.line,
    backgroundColor: palette.card,
    color: palette.text,
    fontFamily: typeStyles.body.fontFamily,
    fontSize: typeStyles.body.fontSize,
  },
  glass: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
