import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { readLibrary, sentencesOf } from '@fanoos/content';
import {
  COLLECTION_FILE,
  DUA_FILE,
  publishableContent,
  STORY_FILE,
} from '@fanoos/content/src/test/sample-content';
import { STORY } from '@fanoos/content/src/test/samples';
import { withDatabase } from '../db/data-folder';
import { latestCatalog } from '../db/releases';
import { forDrafts } from '../settings';
import { eventually, sampleServer, settingsFor } from '../test/sample-server';
import { publish } from './publish';

const RETELLING = STORY.replace('free: true', 'free: false\ntale: ship');

/** "ship" is the only free story, the first telling of "planks", and alone in a collection. */
const linkedContent = () =>
  publishableContent().addFullStory('planks', RETELLING).addCollection().build();
const mark = (content, file, line) => content.edit(file, 'order:', `${line}\norder:`);
const idsOf = (items) => items.map(({ id }) => id);

async function published(content, settings = settingsFor(content)) {
  const report = await publish(settings);
  return { report, ...(await withDatabase(settings, latestCatalog)) };
}

describe.each(['draft', 'withdrawn'])('%s: true', (key) => {
  test('takes a story and a du’a out of the release and of all that names them', async () => {
    const content = linkedContent();
    for (const file of [STORY_FILE, DUA_FILE]) mark(content, file, `${key}: true`);
    const { stories, chapters, ...rest } = await published(content);
    expect(stories.map(({ id, duaId, taleId }) => [id, duaId, taleId])).toEqual([
      ['planks', null, undefined],
    ]);
    expect(chapters).toHaveLength(3);
    expect(rest).toMatchObject({
      duas: [],
      collections: [],
      withdrawn: key === 'withdrawn' ? ['rain', 'ship'] : [],
    });

    content.edit(COLLECTION_FILE, '- ship', '- ship\n  - planks');
    expect((await published(content)).collections[0].storyIds).toEqual(['planks']);
  });

  test.each([': true', ' : Yes', ':\n  "true"'])(
    'holds, typed as %j, however broken the rest is',
    async (typed) => {
      const content = linkedContent();
      content.remove('stories/ship');
      content.write(STORY_FILE, `---\ntitle: "Half\n${key}${typed}\n---\n*to do*`);
      expect(idsOf((await published(content)).stories)).toEqual(['planks']);
    },
  );

  test('means nothing in a script', async () => {
    const content = linkedContent().edit(STORY_FILE, 'than a café', `${key}: yes\ncafé`).build();
    expect(idsOf((await published(content)).stories)).toContain('ship');
  });
});

test('withdrawn media of every release is served no more, even once the story is back', async () => {
  const content = linkedContent();
  const server = await sampleServer(content);
  const pathsIn = (catalog) =>
    JSON.stringify(catalog).match(/(?:stories\/ship|duas\/rain)\/[^"]+/g);
  const statusOf = async (path) => (await server.send(`/media/${path}`)).status;
  const first = await server.manifest();
  const second = await published(content.edit(STORY_FILE, 'hammer', 'saw').build());
  const paths = [...pathsIn(first), ...pathsIn(second)];
  const allGet = (status, chosen) =>
    eventually(async () =>
      expect(new Set(await Promise.all(chosen.map(statusOf)))).toEqual(new Set([status])),
    );
  await allGet(200, paths);

  for (const file of [STORY_FILE, DUA_FILE]) mark(content, file, 'withdrawn: true');
  expect((await published(content)).report).toContain('Withdrawn: ship');
  await allGet(404, paths);
  expect(existsSync(join(server.settings.dataDir, 'media/stories/ship'))).toBe(false);
  expect(await statusOf((await server.manifest()).stories[0].coverPath)).toBe(200);

  const back = await published(content.edit(STORY_FILE, 'withdrawn: true\n', ''));
  expect(back.withdrawn).toEqual(['rain']);
  await allGet(200, pathsIn(back));
  await allGet(
    404,
    paths.filter((path) => !pathsIn(back).includes(path)),
  );
});

test('a withdrawal outlasts its folder', async () => {
  const content = linkedContent();
  await published(mark(content, 'stories/planks/story.md', 'withdrawn: true'));
  content.remove('stories/planks');
  expect((await published(content)).withdrawn).toEqual(['planks']);
});

test('a preview shows the drafts that can be played, and leaves the real release alone', async () => {
  const content = publishableContent().addStory('short', STORY).build().addStory('unbuilt', STORY);
  for (const id of ['short', 'unbuilt']) mark(content, `stories/${id}/story.md`, 'draft: true');
  expect((await published(content)).report).toContain('Drafts left out: short, unbuilt');

  const { stories, report } = await published(content, forDrafts(settingsFor(content)));
  expect(idsOf(stories)).toEqual(['ship', 'short']);
  expect(report.join('\n')).toMatch(/Warning: .*narrate -- unbuilt`.*Warning: .*0\.10 minutes/s);
  expect(idsOf((await withDatabase(settingsFor(content), latestCatalog)).stories)).toEqual([
    'ship',
  ]);
});

test('credits name the narrator and reviewer, and the voice follows the recordings', async () => {
  const content = publishableContent();
  const record = (folder, track, count) => {
    const labels = Array.from({ length: count }, (_, at) => `${at}\t${at + 1}`).join('\n');
    content
      .write(`${folder}/recordings/${track}.wav`, '')
      .write(`${folder}/recordings/${track}.txt`, labels);
  };
  const recordChapter = (chapter) =>
    record('stories/ship', chapter.track, sentencesOf(chapter).length);
  const [opening, ...others] = readLibrary(content.dir).stories[0].chapters;
  const names = { narrator: 'Amina Yusuf', reviewer: 'Shaykh ‘Umar' };
  for (const file of [STORY_FILE, DUA_FILE])
    mark(content, file, "narrator: Amina Yusuf\nreviewer: Shaykh 'Umar");

  recordChapter(opening);
  record('duas/rain', 'dua', 2);
  expect(await published(content.build())).toMatchObject({
    stories: [{ ...names, voice: 'mixed' }],
    duas: [{ ...names, voice: 'human' }],
  });
  others.forEach(recordChapter);
  expect((await published(content.build())).stories[0].voice).toBe('human');
});
