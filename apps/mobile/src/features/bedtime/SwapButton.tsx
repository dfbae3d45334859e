import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '@/components/Card';
import { RoundButton } from '@/components/RoundButton';
import { Sheet, useSheetWidth } from '@/components/Sheet';
import { TILE_GAP } from '@/components/Shelf';
import { useApp } from '@/core/app-context';
import type { Swap } from '@/domain/routine/plan';
import { Tile } from '@/features/access/Tile';
import { useChild } from '@/features/profiles/useChild';
import { layout } from '@/theme/scale';

/** Opens a few covers, one tap on which changes tonight's story. */
export function SwapButton({ swaps, size }: { swaps: Swap[]; size: number }) {
  const { tonight } = useApp().bedtime;
  const child = useChild();
  const [isOpen, setOpen] = useState(false);
  const width = Math.floor((useSheetWidth() - TILE_GAP) / 2);
  if (swaps.length === 0) return null;
  return (
    <>
      <RoundButton
        label="Another story"
        icon="swap-horizontal"
        ground="veil"
        size={size}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="Pick tonight’s story" onClose={() => setOpen(false)}>
          {swaps.map(({ slot, story, others }) => (
            <Section key={slot} title={`In place of ${story.title}`}>
              <View style={[layout.wrap, styles.covers]}>
                {others.map(({ id, title, coverPath }) => (
                  <Tile
                    key={id}
                    title={title}
                    picturePath={coverPath}
                    width={width}
                    refusal={null}
                    onPress={() => {
                      tonight.swap(child, slot, id);
                      setOpen(false);
                    }}
                  />
                ))}
              </View>
            </Section>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ covers: { gap: TILE_GAP } });
