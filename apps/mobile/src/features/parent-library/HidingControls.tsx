import type { Story } from '@fanoos/catalog';
import { View } from 'react-native';
import { RowCard, Section } from '@/components/Card';
import { useNotify } from '@/components/Notice';
import { Row } from '@/components/Row';
import { SwitchRow } from '@/components/SwitchRow';
import { useApp, useStore } from '@/core/app-context';
import { layerOf, type Profile } from '@/domain/family/profile';
import { whyHidden } from '@/domain/finding/hiding';
import { useChildren } from '@/features/profiles/useChild';
import { isolated } from '@/lib/wording';
import { layout, space } from '@/theme/scale';

function useHiding(child: Profile) {
  const { hiding } = useApp().finding;
  const notify = useNotify();
  return {
    hiding,
    hidden: useStore(hiding.hidden(child.id)),
    name: isolated(child.name),
    others: `${layerOf(child) === 'little' ? 'Reader' : 'Little'} stories`,
    warnUnlessSaved(isSaved: boolean) {
      if (!isSaved) notify({ icon: 'alert-circle', message: 'This device couldn’t save that' });
    },
  };
}

function HideStoryRow({ story, child }: { story: Story; child: Profile }) {
  const { hiding, hidden, name, others, warnUnlessSaved } = useHiding(child);
  const reason = whyHidden(story, child, hidden);
  if (reason === 'layer') {
    const detail = `Like all ${others}. Change that under Hidden, in Library.`;
    return <Row title={`Hidden from ${name}`} detail={detail} />;
  }
  return (
    <SwitchRow
      title={`Hide from ${name}`}
      detail={reason ? 'On no shelf, and in no search or bedtime' : 'They can find it now'}
      isOn={reason !== null}
      onPress={() => hiding.hideStory(child.id, story.id, !reason).then(warnUnlessSaved)}
    />
  );
}

export function HideStory({ story }: { story: Story }) {
  return (
    <RowCard>
      {useChildren().map((child) => (
        <HideStoryRow key={child.id} story={story} child={child} />
      ))}
    </RowCard>
  );
}

function HideLayerRow({ child }: { child: Profile }) {
  const { hiding, hidden, name, others, warnUnlessSaved } = useHiding(child);
  return (
    <SwitchRow
      title={`Hide ${others} from ${name}`}
      detail="Also any that are added later"
      isOn={hidden.hidesOtherLayer}
      onPress={() => hiding.hideOtherLayer(child.id, !hidden.hidesOtherLayer).then(warnUnlessSaved)}
    />
  );
}

export function HiddenLayers() {
  return (
    <View style={[layout.formColumn, { padding: space.lg }]}>
      <Section
        title="Stories for another age"
        note="To hide one story, open it under Stories. Whatever is hidden is listed here."
      >
        <RowCard>
          {useChildren().map((child) => (
            <HideLayerRow key={child.id} child={child} />
          ))}
        </RowCard>
      </Section>
    </View>
  );
}
