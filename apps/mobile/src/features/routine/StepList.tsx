import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import type { Profile } from '@/domain/family/profile';
import type { Plan } from '@/domain/routine/plan';
import { MAX_STEPS } from '@/domain/routine/routine';
import type { Situation } from '@/domain/routine/situation';
import { layout } from '@/theme/scale';
import { StepRow } from './StepRow';
import { lookOf, StepForm, stepKinds } from './step-kinds';
import type { RoutineDraft } from './useRoutineDraft';

interface StepListProps {
  draft: RoutineDraft;
  plan: Plan;
  child: Profile;
  situation: Situation;
}

export function StepList({ draft, plan, ...setting }: StepListProps) {
  const { lines } = draft;
  /** The key of the line that the sheet shows. */
  const [shown, setShown] = useState<number | 'kinds' | null>(null);
  const open = lines.find(({ key }) => key === shown);
  const close = () => setShown(null);
  const placed = (line: (typeof lines)[number]) => ({
    ...setting,
    step: line.step,
    isLast: line === lines.at(-1),
  });

  const footer = open && (
    <View style={layout.tightRow}>
      {lines.length > 1 && (
        <Button
          kind="plain"
          tone="danger"
          label="Remove"
          onPress={() => {
            draft.remove(open);
            close();
          }}
          style={layout.fill}
        />
      )}
      <Button label="Done" onPress={close} style={layout.fill} />
    </View>
  );

  return (
    <View role="group" aria-label="Steps">
      <RowCard>
        {lines.map((line, index) => (
          <StepRow
            key={line.key}
            look={lookOf(placed(line))}
            part={plan[index]}
            onOpen={() => setShown(line.key)}
            onMoveUp={lines[index - 1] && (() => draft.moveTo(line, index - 1))}
            onMoveDown={lines[index + 1] && (() => draft.moveTo(line, index + 1))}
          />
        ))}
        <Row
          icon="add-circle-outline"
          title="Add a step"
          detail={lines.length < MAX_STEPS ? undefined : `A bedtime holds up to ${MAX_STEPS}`}
          disabled={lines.length >= MAX_STEPS}
          mark={null}
          onPress={() => setShown('kinds')}
        />
      </RowCard>
      {/* One sheet for both, since iOS can't present one while another is leaving. */}
      {shown !== null && (
        <Sheet
          title={open ? stepKinds[open.step.type].name : 'Add a step'}
          onClose={close}
          footer={footer}
        >
          {open ? (
            <StepForm {...placed(open)} onChange={(step) => draft.edit(open, step)} />
          ) : (
            <RowCard>
              {Object.values(stepKinds).map(({ name, icon, blank }) => (
                <Row
                  key={name}
                  icon={icon}
                  title={name}
                  onPress={() => setShown(draft.add(blank))}
                />
              ))}
            </RowCard>
          )}
        </Sheet>
      )}
    </View>
  );
}
