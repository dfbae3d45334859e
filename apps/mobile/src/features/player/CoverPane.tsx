import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Type } from '@/components/Type';
import type { Track } from '@/domain/playlist/track';
import { Picture } from '@/features/media/Picture';
import { layout, space } from '@/theme/scale';
import { Speaker } from './Speaker';

/** The cover takes whatever room the controls and the title leave. */
export function CoverPane({ track, isCompact }: { track: Track; isCompact: boolean }) {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [titleHeight, setTitleHeight] = useState(0);
  const size = Math.floor(Math.min(room.width, room.height - titleHeight, 560));
  return (
    <View
      style={[layout.fill, layout.centre, styles.pane]}
      onLayout={(event) => setRoom(event.nativeEvent.layout)}
    >
      {titleHeight > 0 && size > 0 && <Picture path={track.picturePath} size={size} />}
      <View
        style={{ alignSelf: 'stretch', paddingTop: isCompact ? space.sm : space.lg }}
        onLayout={(event) => setTitleHeight(event.nativeEvent.layout.height)}
      >
        <Type role="heading" variant={isCompact ? 'heading' : 'title'} centred numberOfLines={2}>
          {track.title}
        </Type>
        {![track.title, track.speaker].includes(track.subtitle) && (
          <Type tone="quiet" centred numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {track.subtitle}
          </Type>
        )}
        {track.speaker && <Speaker name={track.speaker} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { marginHorizontal: space.xl, overflow: 'hidden' },
});
