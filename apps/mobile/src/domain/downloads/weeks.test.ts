import fc from 'fast-check';
import { filesOn, holdBack, packEverything, publish, stockOf, subscriber } from './test/subscriber';

const doneIds = (phone) =>
  [...stockOf(phone).stories.values()].flatMap(({ chapters }) => chapters.map(({ id }) => id));

/** Each is given one chapter of the catalog. */
const events = {
  download: ({ app }, { id }) => app.downloads.add([id]),
  delete: ({ app }, { id }) => app.downloads.remove([id]),
  pack: packEverything,
  cancel: ({ app }) => app.downloads.cancelPack(),
  play: (phone, { storyId, kind }) => phone.play(phone.story(storyId, kind)),
  kill: (phone) => phone.launch(),
  offline: (phone) => phone.set({ host: 'offline' }),
  online: (phone) => phone.set({ host: 'healthy' }),
  stall: (phone, { storyId }) => void holdBack(phone, new RegExp(`${storyId}.*(json|svg)`)),
  correct: (phone, chapter) =>
    publish(phone, ({ stories, version }) => {
      for (const field of ['audioPath', 'transcriptPath'])
        chapter[field] = `v${version}-${chapter[field]}`;
      stories.find(({ id }) => id === chapter.storyId).coverPath =
        `${chapter.storyId}-v${version}.svg`;
    }),
};

const week = fc.array(fc.tuple(fc.constantFrom(...Object.keys(events)), fc.nat(7)), {
  minLength: 12,
  maxLength: 20,
});

test('a download is on the device until it is deleted, and ends up as the catalog has it', () =>
  fc.assert(
    fc.asyncProperty(week, async (steps) => {
      const phone = await subscriber();
      for (const [event, index] of steps) {
        const chapter = phone.manifest.chapters[index];
        const owned = doneIds(phone).filter((id) => event !== 'delete' || id !== chapter.id);
        await events[event](phone, chapter);
        await phone.pass(1.2);
        const { chapterById, storyById } = phone.app.library.getState();
        const paths = owned
          .map((id) => chapterById.get(id))
          .flatMap((own) => [
            own.audioPath,
            own.transcriptPath,
            storyById.get(own.storyId).coverPath,
          ]);
        expect(filesOn(phone)).toEqual(expect.arrayContaining(paths));
      }

      phone.host = phone.healthyHost;
      await phone.set({ host: 'healthy' });
      await phone.launch();
      const published = JSON.stringify(phone.manifest);
      expect(filesOn(phone).filter((name) => !published.includes(`"${name}"`))).toEqual([]);
      expect(filesOn(phone, /json$/)).toHaveLength(doneIds(phone).length);
      expect(stockOf(phone).needs).toEqual([]);
    }),
    { seed: 16, numRuns: 25 },
  ));
