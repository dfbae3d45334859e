import { router, useLocalSearchParams } from 'expo-router';
import { RowCard, Section } from '@/components/Card';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { useLibrary } from '@/features/catalog/useLibrary';
import { useWeekReport } from '@/features/listening/useListening';
import { Picture } from '@/features/media/Picture';
import { dotted } from '@/lib/wording';
import { type ReportView, useReportView } from './useReportView';
import { WeekCard } from './WeekCard';

const WITHDRAWN = 'No longer in the library';

function FinishedRow({ chapterId }: { chapterId: string }) {
  const { chapterById, storyById } = useLibrary();
  const chapter = chapterById.get(chapterId);
  const story = chapter && storyById.get(chapter.storyId);
  if (!story) return <Row icon="book-outline" title="A chapter" detail={WITHDRAWN} />;
  return (
    <Row
      leading={<Picture path={story.coverPath} size={44} />}
      title={story.title}
      detail={dotted(
        chapter.kind === 'micro' ? 'Micro' : `Chapter ${chapter.order}`,
        chapter.title,
      )}
      onPress={() => router.navigate({ pathname: '/parent/story/[id]', params: { id: story.id } })}
    />
  );
}

function LearnedRow({ duaId }: { duaId: string }) {
  const dua = useLibrary().duas.find(({ id }) => id === duaId);
  if (!dua) return <Row icon="sparkles-outline" title="A du’a" detail={WITHDRAWN} />;
  return (
    <Row
      leading={<Picture path={dua.picturePath} size={44} />}
      title={dua.title}
      detail={dua.source}
    />
  );
}

function Achievements({ child, week }: ReportView) {
  const { finishedChapterIds, learnedDuaIds } = useWeekReport(child.id, week);
  return (
    <>
      {finishedChapterIds.length > 0 && (
        <Section title="Finished" note="Open a story for its sources and a question to talk over.">
          <RowCard>
            {finishedChapterIds.map((id) => (
              <FinishedRow key={id} chapterId={id} />
            ))}
          </RowCard>
        </Section>
      )}
      {learnedDuaIds.length > 0 && (
        <Section title="Du’as learned">
          <RowCard>
            {learnedDuaIds.map((id) => (
              <LearnedRow key={id} duaId={id} />
            ))}
          </RowCard>
        </Section>
      )}
    </>
  );
}

export function ReportScreen() {
  const view = useReportView(useLocalSearchParams<{ child?: string; week?: string }>());
  return (
    <Page title="Weekly report">
      {view && <WeekCard view={view} />}
      {view && <Achievements {...view} />}
    </Page>
  );
}
