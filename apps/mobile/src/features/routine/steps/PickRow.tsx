import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowCard, Section } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useApp, useStore } from '@/core/app-context';
import { dotted } from '@/lib/wording';
import { StepPicture } from './StepPicture';

interface PickListProps {
  title: string;
  filter?: ReactNode;
  children: ReactNode;
}

export function PickList({ title, filter, children }: PickListProps) {
  return (
    <Section title={title}>
      {filter}
      <View role="radiogroup" aria-label={title}>
        <RowCard>{children}</RowCard>
      </View>
    </Section>
  );
}

interface PickRowProps {
  title: string;
  detail?: string;
  /** A published item has a picture, and a rule for choosing one has an icon. */
  picturePath?: string;
  icon?: IconName;
  isFree?: boolean;
  isChosen: boolean;
  onPress: () => void;
}

export function PickRow(props: PickRowProps) {
  const { title, detail, picturePath, icon, isFree = true, isChosen, onPress } = props;
  const isLocked = !useStore(useApp().hasPremium) && !isFree;
  return (
    <Row
      role="radio"
      aria-checked={isChosen}
      title={title}
      detail={dotted(detail, isLocked && 'Locked') || undefined}
      leading={<StepPicture path={picturePath} icon={icon} isLocked={isLocked} />}
      mark={
        <Icon
          name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          tone={isChosen ? 'action' : 'quiet'}
        />
      }
      onPress={onPress}
    />
  );
}
