import { categories } from '@fanoos/catalog';
import { router } from 'expo-router';
import { RowCard, Section } from '@/components/Card';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { useApp, useStore } from '@/core/app-context';
import { bundledPicture } from '@/domain/media/bundled';
import { categoryNames, layerBadges } from '@/features/catalog/labels';
import { Picture } from '@/features/media/Picture';
import { counted, dotted, isolated } from '@/lib/wording';
import { useIsUnlocked } from './useIsUnlocked';

export function StoryListScreen() {
  const { library, stories: own } = useStore(useApp().voices.household);
  const stories = library.stories.filter(useIsUnlocked());
  const groups = categories
    .map((category) => ({ category, items: stories.filter((it) => it.category === category) }))
    .filter(({ items }) => items.length > 0);
  return (
    <Page title="Stories" overline="Family voices">
      <Section title="Your own">
        <RowCard>
          {Object.entries(own).map(([id, { title, picture }]) => (
            <Row
              key={id}
              title={title}
              detail={counted(library.storyById.get(id)?.chapterIds.length ?? 0, 'chapter')}
              leading={<Picture path={bundledPicture(picture)} size={44} />}
              onPress={() =>
                router.navigate({ pathname: '/parent/voices/own/[id]', params: { id } })
              }
            />
          ))}
          <Row
            icon="add-circle-outline"
            title="Tell a story of your own"
            mark={null}
            onPress={() => router.navigate('/parent/voices/own/edit')}
          />
        </RowCard>
      </Section>
      {groups.map(({ category, items }) => (
        <Section key={category} title={categoryNames[category]}>
          <RowCard>
            {items.map(({ id, title, coverPath, ageLayer, speakers = [] }) => (
              <Row
                key={id}
                title={title}
                detail={dotted(layerBadges[ageLayer].label, ...speakers.map(isolated))}
                leading={<Picture path={coverPath} size={44} />}
                onPress={() =>
                  router.navigate({ pathname: '/parent/voices/story/[id]', params: { id } })
                }
              />
            ))}
          </RowCard>
        </Section>
      ))}
    </Page>
  );
}
