import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type ScrollViewProps, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/Screen';
import { BackButton, TopBar } from '@/components/TopBar';
import { Type } from '@/components/Type';
import { Picture } from '@/features/media/Picture';
import { NowPlayingBar } from '@/features/player/NowPlayingBar';
import { usePalette } from '@/theme/palettes';
import { layout, maxWidth, space, TABLET_WIDTH } from '@/theme/scale';

export const onCover = { ground: 'veil', size: 56 } as const;

const BAR_HEIGHT = onCover.size + 2 * space.md;
/** The longest heading, Play and the now-playing bar, for which the picture leaves room. */
const BELOW_PICTURE = 390;

interface CoverPageProps {
  title: string;
  picturePath: string;
  /** The most of the screen's height that the picture takes. */
  share: number;
  tint?: string;
  /** A button that stands across from Back. */
  corner?: ReactNode;
  /** Draws what scrolls, under the picture unless that stands beside it. */
  children: (picture: ReactElement | null, onScroll?: ScrollViewProps['onScroll']) => ReactNode;
}

/** A page led by a picture, which melts into it from above or, on a wide screen, stands beside it. */
export function CoverPage({ title, picturePath, share, tint, corner, children }: CoverPageProps) {
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [isPastPicture, setPastPicture] = useState(false);
  const room = Math.max(top + BAR_HEIGHT, height - bottom - BELOW_PICTURE);
  const pictureHeight = Math.min(room, Math.min(width * 0.88, height * share) + top / 2);

  if (width >= TABLET_WIDTH && width > height) {
    return (
      <Screen sky={tint} bleeds={['bottom']}>
        <View style={[layout.fill, layout.browseColumn]}>
          <TopBar trailing={corner} />
          <View style={styles.sideBySide}>
            <Picture path={picturePath} size={0.42 * Math.min(width, maxWidth.browse)} />
            <View style={layout.fill}>{children(null)}</View>
          </View>
        </View>
        <NowPlayingBar />
      </Screen>
    );
  }
  return (
    <Screen sky={palette.ground} bleeds={['top', 'bottom']}>
      {children(
        <View style={[styles.hero, { height: pictureHeight }]}>
          <Picture path={picturePath} style={layout.fill} />
          <LinearGradient
            colors={[`${palette.ground}00`, palette.ground]}
            locations={[0.72, 0.98]}
            style={StyleSheet.absoluteFill}
          />
        </View>,
        ({ nativeEvent }) =>
          setPastPicture(nativeEvent.contentOffset.y > pictureHeight - top - BAR_HEIGHT),
      )}
      {isPastPicture && (
        <View
          style={[
            styles.bar,
            { height: top + BAR_HEIGHT, paddingTop: top, backgroundColor: palette.ground },
          ]}
        >
          <Type aria-hidden variant="strong" centred numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Type>
        </View>
      )}
      <BackButton {...onCover} style={[styles.back, { top: top + space.md }]} />
      <View style={[styles.corner, { top: top + space.md }]}>{corner}</View>
      <NowPlayingBar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: -space.xs },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'center',
    paddingHorizontal: BAR_HEIGHT,
  },
  back: { position: 'absolute', left: space.lg },
  corner: { position: 'absolute', right: space.lg },
  sideBySide: { flex: 1, flexDirection: 'row', gap: space.lg, paddingLeft: space.lg },
});
