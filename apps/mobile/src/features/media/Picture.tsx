import { Image, type ImageStyle } from 'expo-image';
import { useLayoutEffect, useState } from 'react';
import type { StyleProp } from 'react-native';
import { useApp, useStore } from '@/core/app-context';
import { bundledName } from '@/domain/media/bundled';
import { avatarPictures, scenes } from '@/theme/art';
import { usePalette } from '@/theme/palettes';
import { radius } from '@/theme/scale';

const bundled: Record<string, number> = { ...avatarPictures, ...scenes };

interface PictureProps {
  path: string;
  /** Makes it a rounded square. */
  size?: number;
  style?: StyleProp<ImageStyle>;
}

/** Published art. The lantern stands in for a picture that can't load, until the host is back. */
export function Picture({ path, size, style }: PictureProps) {
  const palette = usePalette();
  const { media, pictureRetries } = useApp();
  const uri = useStore(media.held, (held) => media.uri(path, held));
  const attempt = `${uri} ${useStore(pictureRetries.round)}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  const shipped = bundled[bundledName(path) ?? ''];

  // A cached picture can arrive before an ordinary effect has run.
  useLayoutEffect(() => {
    if (shipped || media.isAtHand({ host: path })) return;
    media.traffic.expect(path);
    return () => media.traffic.settle(path);
  }, [media, path, shipped]);

  return (
    <Image
      accessibilityLabel=""
      source={shipped ?? (failedAttempt === attempt ? scenes.welcome : { uri })}
      loading="eager"
      recyclingKey={path}
      onLoadEnd={() => media.traffic.settle(path)}
      onError={() => {
        setFailedAttempt(attempt);
        void pictureRetries.noteFailure();
      }}
      style={[
        { backgroundColor: palette.card },
        size !== undefined && {
          width: size,
          height: size,
          borderRadius: size > 100 ? radius.card : radius.small,
        },
        style,
      ]}
    />
  );
}
