import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Touch } from '@/components/Touch';
import { Type } from '@/components/Type';
import { dotted, percentText } from '@/lib/wording';
import type { PlanOffer } from '@/services/purchases';
import { usePalette } from '@/theme/palettes';
import { layout, radius, space, target } from '@/theme/scale';
import { billingTerms, planNames } from './plan-words';

interface PlanChoiceProps {
  offer: PlanOffer;
  /** Against paying monthly, as a fraction. */
  saving: number | null;
  isChosen: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PlanChoice({ offer, saving, isChosen, ...touch }: PlanChoiceProps) {
  const palette = usePalette();
  const look = {
    backgroundColor: palette.card,
    borderColor: isChosen ? palette.action : palette.line,
  };
  return (
    <Touch {...touch} role="radio" aria-checked={isChosen} style={[layout.row, styles.plan, look]}>
      <Icon
        name={isChosen ? 'radio-button-on' : 'radio-button-off'}
        tone={isChosen ? 'action' : 'quiet'}
      />
      <View style={layout.fill}>
        <Type variant="strong">{planNames[offer.plan]}</Type>
        <Type variant="caption" tone="quiet">
          {dotted(billingTerms[offer.plan], offer.familyShareable && 'Family Sharing')}
        </Type>
        {saving !== null && (
          <Type variant="caption" tone="done">
            {percentText(saving)} less than monthly
          </Type>
        )}
      </View>
      <Type variant="button">{offer.price}</Type>
    </Touch>
  );
}

const styles = StyleSheet.create({
  plan: {
    minHeight: target.large,
    borderWidth: 2,
    borderRadius: radius.card,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
