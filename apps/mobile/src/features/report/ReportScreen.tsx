import { router, useLocalSearchParams } from 'expo-router';
import { RowCard, Section } from '@/components/Card';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { useLibrary } from '@/features/catalog/useLibrary';
import { useWeekReport } from '@/features/listening/useListening';
import { Picture } from '@/features/media/Picture';
import { counted, dotted } from '@/lib/wording';
import { type ReportView, useReportView } from './useReportView';
import { WeekCard } from './WeekCard';

const WITHDRAWN = 'No longer in the library';

/** A row a story, naming its finished chapters. */
function FinishedStories({ chapterIds }: { chapterIds: string[] }) {
  const { chapterById, storyById, ownStories } = useLibrary();
  const pageOf = (id: string) =>
    ownStories.some((own) => own.id === id) ? '/parent/voices/own/[id]' : '/parent/story/[id]';
  const chapters = chapterIds.flatMap((id) => chapterById.get(id) ?? []);
  const stories = new Set(chapters.flatMap(({ storyId }) => storyById.get(storyId) ?? []));
  const withdrawn = chapterIds.length - chapters.length;
  return (
    <RowCard>
      {[...stories].map(({ id, title, coverPath }) => (
        <Row
          key={id}
          leading={<Picture path={coverPath} size={44} />}
          title={title}
          detail={dotted(...chapters.map((chapter) => chapter.storyId === id && chapter.title))}
          onPress={() => router.navigate({ pathname: pageOf(id), params: { id } })}
        />
      ))}
      {withdrawn > 0 && (
        <Row icon="book-outline" title={counted(withdrawn, 'chapter')} detail={WITHDRAWN} />
      )}
    </RowCard>
  );
}

function LearnedRow({ duaId }: { duaId: string }) {
  const { duas, recitations } = useLibrary();
  const dua = [...duas, ...recitations].find(({ id }) => id === duaId);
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
          <FinishedStories chapterIds={finishedChapterIds} />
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
