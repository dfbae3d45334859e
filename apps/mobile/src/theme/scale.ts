import { Platform, StyleSheet, type ViewStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 };

export const radius = { small: 12, card: 20, pill: 999 };

/** Milliseconds. */
export const motion = { highlight: 150, fade: 250, slide: 300, dusk: 1500 };

/** The least size of anything tapped, and of a little child's main controls. */
export const target = { normal: 48, large: 64 };

/** The widest that a form, and a grid of pictures, may grow. */
export const maxWidth = { form: 680, browse: 1120 };

export const TABLET_WIDTH = 700;
/** Below this, screens tighten so that their controls need no scrolling. */
export const SHORT_HEIGHT = 700;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  stack: { gap: space.md },
  tightStack: { gap: space.sm },
  gutter: { paddingHorizontal: space.lg },
  formColumn: { width: '100%', maxWidth: maxWidth.form, alignSelf: 'center' },
  browseColumn: { width: '100%', maxWidth: maxWidth.browse, alignSelf: 'center' },
  /** The app is in English, and must not be mirrored on a phone set to Arabic or Urdu. */
  leftToRight: Platform.select<ViewStyle>({ web: {}, default: { direction: 'ltr' } }),
});
