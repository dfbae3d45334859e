import { router } from 'expo-router';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { TopBar } from '@/components/TopBar';
import { Touch } from '@/components/Touch';
import { Type } from '@/components/Type';
import { useIsOnline } from '@/features/catalog/useLibrary';
import { Avatar } from '@/features/profiles/Avatar';
import { ParentZoneButton } from '@/features/profiles/ParentZoneButton';
import { useChild } from '@/features/profiles/useChild';
import { layout } from '@/theme/scale';

export function Greeting({ isStillNight }: { isStillNight: boolean }) {
  const { name, avatar } = useChild();
  const isOnline = useIsOnline();
  return (
    <View style={layout.browseColumn}>
      <TopBar
        leading={
          <Touch aria-label="Switch child" onPress={() => router.navigate('/profiles')}>
            <View style={isStillNight && { opacity: 0.6 }}>
              <Avatar name={avatar} size={54} />
            </View>
          </Touch>
        }
        trailing={<ParentZoneButton />}
      >
        {isOnline || isStillNight ? (
          <Type variant="caption" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {isStillNight ? 'It’s still night' : 'Assalamu ‘alaykum'}
          </Type>
        ) : (
          <View style={layout.row}>
            <Badge icon="cloud-offline" label="Offline" tone="quiet" />
          </View>
        )}
        <Type role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {name}
        </Type>
      </TopBar>
    </View>
  );
}
