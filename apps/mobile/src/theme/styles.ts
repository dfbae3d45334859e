import { StyleSheet } from 'react-native';
import { type Palette, usePalette } from './palettes';

/** Makes a hook for styles that have colours in them. Each palette's are built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T) {
  const built = new Map<Palette, T>();
  return function useStyles(): T {
    const palette = usePalette();
    const styles = built.get(palette) ?? StyleSheet.create(build(palette));
    built.set(palette, styles);
    return styles;
  };
}
