import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { TILE_GAP, useGrid } from '@/components/Shelf';
import { TopBar } from '@/components/TopBar';
import { Touch } from '@/components/Touch';
import { Type } from '@/components/Type';
import { useApp, useStore } from '@/core/app-context';
import { MAX_PROFILES } from '@/domain/family/profile';
import { layout, maxWidth, radius, space } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';
import { Avatar } from './Avatar';
import { ParentZoneButton } from './ParentZoneButton';
import { RestingSheet } from './RestingSheet';
import { useChildren } from './useChild';
import { useHandOver } from './useHandOver';

export function ProfilePickerScreen() {
  const styles = useStyles();
  const children = useChildren();
  const { activeProfileId, pinToSwitch } = useStore(useApp().profiles.family);
  const resting = useStore(useApp().limit.reached);
  const [tappedId, setTappedId] = useState<string>();
  const tapped = children.find(({ id }) => id === tappedId && resting.includes(id));
  const handOver = useHandOver();
  const { tileWidth } = useGrid(children.length > 3 ? 104 : 136, maxWidth.form);
  const size = Math.min(132, tileWidth - space.xl);
  const nameType = {
    variant: tileWidth < 136 ? 'label' : 'button',
    maxFontSizeMultiplier: 1.2,
  } as const;
  const tile = [styles.tile, { width: tileWidth }];

  const pick = (id: string) => {
    if (resting.includes(id)) return setTappedId(id);
    const needsPin = pinToSwitch && children.length > 1 && id !== activeProfileId;
    if (needsPin) router.navigate({ pathname: '/parent/switch/[id]', params: { id } });
    else handOver(id);
  };

  return (
    <Screen>
      <View style={layout.browseColumn}>
        <TopBar leading={null} trailing={<ParentZoneButton />} />
      </View>
      <ScrollView contentContainerStyle={[layout.formColumn, styles.content]}>
        <View>
          <Type tone="quiet" centred>
            Assalamu ‘alaykum
          </Type>
          <Type role="heading" variant="display" centred>
            Who’s listening?
          </Type>
        </View>
        <View style={styles.tiles}>
          {children.map(({ id, name, avatar }) => (
            <Touch
              key={id}
              aria-label={resting.includes(id) ? `${name}, resting` : name}
              onPress={() => pick(id)}
              style={[tile, styles.child]}
            >
              <View style={layout.centre}>
                <View style={resting.includes(id) && styles.faded}>
                  <Avatar name={avatar} size={size} />
                </View>
                {resting.includes(id) && (
                  <View style={styles.mark}>
                    <Badge icon="moon" label="Resting" />
                  </View>
                )}
              </View>
              <Type {...nameType} centred numberOfLines={2} style={styles.name}>
                {name}
              </Type>
            </Touch>
          ))}
          {children.length < MAX_PROFILES && (
            <Touch
              aria-label="Add"
              onPress={() => router.navigate('/parent/child/new')}
              style={[tile, styles.add]}
            >
              <View style={[layout.centre, { height: size }]}>
                <Icon name="add" size={44} tone="quiet" />
              </View>
              <Type {...nameType} tone="quiet">
                Add
              </Type>
            </Touch>
          )}
        </View>
      </ScrollView>
      {tapped && <RestingSheet child={tapped} onClose={() => setTappedId(undefined)} />}
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xxl,
    paddingHorizontal: space.lg,
    paddingBottom: 2 * space.huge,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: TILE_GAP },
  tile: {
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
    paddingVertical: space.lg,
  },
  child: { backgroundColor: palette.card, borderColor: palette.card },
  add: { borderColor: palette.line, borderStyle: 'dashed' },
  faded: { opacity: 0.4 },
  mark: { position: 'absolute', bottom: 0 },
  name: { alignSelf: 'stretch', paddingHorizontal: space.xs },
}));
