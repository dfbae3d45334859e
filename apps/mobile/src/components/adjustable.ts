import { type AccessibilityActionEvent, Platform } from 'react-native';

const ARROWS: Record<string, 1 | -1> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

interface Adjustable {
  label: string;
  value: number;
  max: number;
  valueText: string;
  onStep: (direction: 1 | -1) => void;
}

/** Makes a view one slider to screen readers and to a keyboard. */
export function adjustableProps({ label, value, max, valueText, onStep }: Adjustable) {
  return {
    accessible: true,
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': max,
    'aria-valuenow': Math.round(value),
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
    ...Platform.select<object>({
      // VoiceOver adjusts only this role.
      default: { accessibilityRole: 'adjustable' },
      web: {
        role: 'slider',
        onKeyDown(event: { key: string; preventDefault(): void }) {
          const direction = ARROWS[event.key];
          if (!direction) return;
          event.preventDefault();
          onStep(direction);
        },
      },
    }),
  } as const;
}
