import type { Dua } from '@fanoos/catalog';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Touch } from '@/components/Touch';
import { Type } from '@/components/Type';
import { NEEDS_INTERNET } from '@/domain/access/refusal';
import { isLearned } from '@/domain/listening/learning';
import { Tile } from '@/features/access/Tile';
import {
  refusalMarks,
  useAnswerRefusal,
  useDimming,
  useRefusal,
} from '@/features/access/useAccess';
import { useLearned } from '@/features/listening/useListening';
import { Picture } from '@/features/media/Picture';
import { useChild } from '@/features/profiles/useChild';
import { dotted } from '@/lib/wording';
import { layout, radius, space } from '@/theme/scale';
import { themedStyles } from '@/theme/styles';

const LEARNED = { icon: 'star', label: 'Learned', tone: 'done' } as const;

function useDuaLink(dua: Dua) {
  const refusal = useRefusal()(dua, dua.audioPath);
  const answerRefusal = useAnswerRefusal();
  return {
    refusal,
    mark: isLearned(useLearned(useChild().id), dua.id) && LEARNED,
    // Offline it still opens, to be read.
    onPress: () =>
      refusal === 'premium'
        ? answerRefusal(refusal, { dua: dua.id })
        : router.navigate({ pathname: '/dua/[id]', params: { id: dua.id } }),
  };
}

export function DuaCard({ dua, width }: { dua: Dua; width?: number }) {
  const styles = useStyles();
  const { refusal, mark: learned, onPress } = useDuaLink(dua);
  const obstacle = refusal && refusalMarks[refusal];
  const dimming = useDimming(refusal);
  return (
    <Touch
      aria-label={[dua.title, learned ? learned.label : null, obstacle?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[layout.row, styles.card, { width }]}
    >
      <Picture path={dua.picturePath} size={84} style={dimming} />
      <View style={layout.fill}>
        <Type variant="strong">{dua.title}</Type>
        <Type variant="caption" tone="quiet">
          {refusal === 'offline' ? NEEDS_INTERNET : dua.when}
        </Type>
      </View>
      <View style={layout.tightStack}>
        {obstacle && <Icon name={obstacle.icon} tone="quiet" />}
        {learned && <Icon name={learned.icon} tone={learned.tone} />}
      </View>
    </Touch>
  );
}

export function DuaRow({ dua }: { dua: Dua }) {
  const { refusal, onPress } = useDuaLink(dua);
  const obstacle = refusal && refusalMarks[refusal];
  return (
    <Row
      title={dua.title}
      detail={dotted('Du’a', obstacle?.label ?? dua.when)}
      leading={<Picture path={dua.picturePath} size={60} />}
      mark={obstacle && <Icon name={obstacle.icon} size={24} tone="quiet" />}
      onPress={onPress}
    />
  );
}

export function DuaTile({ dua, width }: { dua: Dua; width: number }) {
  return (
    <Tile title={dua.title} picturePath={dua.picturePath} width={width} {...useDuaLink(dua)} />
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: radius.card,
    padding: space.sm,
    paddingRight: space.lg,
  },
}));
