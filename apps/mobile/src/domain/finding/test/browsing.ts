import { evening, seriesOf } from '@/domain/routine/test/evening';

export const collectionOf = (id, ...storyIds) => ({
  ...seriesOf(...storyIds),
  id,
  title: id,
  isSeries: false,
});

export const ids = (items) => items.map((item) => (item.story ?? item.collection ?? item).id);

/** Adds a copy of The Milk, but for the fields given. */
export function addStory(manifest, fields) {
  const chapters = manifest.chapters
    .filter(({ storyId }) => storyId === 'milk')
    .map((own) => ({ ...own, id: own.id.replace('milk', fields.id), storyId: fields.id }));
  const milk = manifest.stories.find(({ id }) => id === 'milk');
  manifest.chapters.push(...chapters);
  manifest.stories.push({ ...milk, title: fields.id, chapterIds: ids(chapters), ...fields });
}

/** A phone at noon, and what a test asks of its listening child's shelves. */
export async function browsing(options = {}) {
  const family = await evening({ time: '2027-01-06T12:00', chapterSec: 10, ...options });
  const { phone } = family;
  return {
    ...family,
    shelves: (child = 0) => phone.app.finding.shelves(phone.childId(child)).getState(),
    love: (id, isOn = true) => phone.app.finding.favourites.mark(phone.childId(), id, isOn),

    async hide(id, isHidden = true) {
      await phone.app.finding.hiding.hideStory(phone.childId(), id, isHidden);
      await phone.settle();
    },

    finish(id, kind = 'full') {
      phone.clock.advance(1000);
      for (const { track } of phone.story(id, kind).steps) {
        phone.app.progress.save(phone.childId(), track.id, 0, true);
      }
    },
  };
}
