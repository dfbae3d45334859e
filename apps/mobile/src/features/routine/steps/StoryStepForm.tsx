import { type Category, categories } from '@fanoos/catalog';
import { useState } from 'react';
import { Section } from '@/components/Card';
import { Segmented } from '@/components/Choices';
import { orderStories } from '@/domain/access/ordering';
import { refusalOf } from '@/domain/access/refusal';
import { layerOf } from '@/domain/family/profile';
import { nextNight, seriesIn } from '@/domain/routine/series';
import type { StoryStep } from '@/domain/routine/steps/story';
import type { StoryChoice } from '@/domain/routine/steps/story-choices';
import { categoryNames, kindOptions, layerBadges } from '@/features/catalog/labels';
import { lengthOf } from '@/features/library/useStories';
import { dotted } from '@/lib/wording';
import { PickList, PickRow } from './PickRow';
import { choosing, type Placed, type StepFormProps, type StepLook } from './step-form';

const choiceNames: Record<StoryChoice, string> = {
  new: 'Something new',
  favourite: 'A favourite',
  series: 'The next night',
  fixed: 'Every night',
};

const kindNotes = {
  full: 'The whole story. A long one goes on from where it stopped.',
  micro: 'The story retold in a minute or two.',
};

const categoryOptions = categories.map((value) => ({ value, label: categoryNames[value] }));

export function storyLook({ step, situation: { library } }: Placed<StoryStep>): StepLook {
  const story = step.choice === 'fixed' ? library.storyById.get(step.id ?? '') : undefined;
  const series = seriesIn(library).find(({ id }) => step.choice === 'series' && id === step.id);
  const kind = kindOptions.find(({ value }) => value === step.kind);
  return {
    title: (story ?? series)?.title ?? 'A story',
    detail: dotted(choiceNames[step.choice], kind?.label),
    picturePath: story?.coverPath ?? series?.picturePath,
  };
}

export function StoryStepForm(props: StepFormProps<StoryStep>) {
  const { step, child, situation, onChange } = props;
  const { library, circumstances } = situation;
  const [category, setCategory] = useState<Category>(
    library.storyById.get(step.id ?? '')?.category ?? categories[0],
  );
  const stories = orderStories(
    library.stories.filter((story) => story.category === category && story.chapters[step.kind][0]),
    layerOf(child),
    (story) => refusalOf(circumstances, story),
  );

  return (
    <>
      <Section title="Length" note={kindNotes[step.kind]}>
        <Segmented
          label="Length"
          options={kindOptions}
          value={step.kind}
          onChange={(kind) => onChange({ ...step, kind })}
        />
      </Section>
      <PickList title="A different one each night">
        <PickRow
          {...choosing(props, { choice: 'new', id: null })}
          icon="sparkles-outline"
          title={choiceNames.new}
          detail="Not heard yet, or not for a while"
        />
        <PickRow
          {...choosing(props, { choice: 'favourite', id: null })}
          icon="heart-outline"
          title={choiceNames.favourite}
          detail="Each in turn, or something new until there is one"
        />
        {seriesIn(library).map((series) => (
          <PickRow
            key={series.id}
            {...choosing(props, { choice: 'series', id: series.id })}
            title={series.title}
            detail={choiceNames.series}
            picturePath={series.picturePath}
            isFree={nextNight(series, step.kind, situation)?.isFree}
          />
        ))}
      </PickList>
      <PickList
        title="Or always the same one"
        filter={
          <Segmented
            label="Category"
            options={categoryOptions}
            value={category}
            onChange={setCategory}
          />
        }
      >
        {stories.map((story) => (
          <PickRow
            key={story.id}
            {...choosing(props, { choice: 'fixed', id: story.id })}
            title={story.title}
            detail={dotted(layerBadges[story.ageLayer].label, lengthOf(story, step.kind))}
            picturePath={story.coverPath}
            isFree={story.isFree}
          />
        ))}
      </PickList>
    </>
  );
}
