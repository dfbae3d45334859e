import { sampleContent } from '@fanoos/content/src/test/sample-content';
import { STORY } from '@fanoos/content/src/test/samples';
import { sampleStudio } from './test/sample-studio';

const UNREADABLE = STORY.replace('little', 'tiny');
const UNSPEAKABLE = STORY.replace('hear', 'hear '.repeat(110));

const withArk = (key, text) =>
  sampleStudio(sampleContent().addStory('ark', text.replace('dua: rain', `${key}: true`)));

describe.each([
  ['read', UNREADABLE, 'ark/story.md:7: layer must be', 5],
  ['spoken', UNSPEAKABLE, 'ark/story.md:22: this is too long', 7],
])('a story that can’t be %s', (_, text, complaint, built) => {
  test('is only warned of as a draft', async () => {
    const studio = withArk('draft', text);
    await studio.narrate();
    expect(studio.warnings).toEqual([expect.stringContaining(complaint)]);
    expect(studio.reports).toContain(`Tracks built: ${built}`);
  });

  test('is passed over once withdrawn', async () => {
    const studio = withArk('withdrawn', text);
    await studio.narrate();
    expect(studio.warnings).toEqual([]);
    expect(studio.reports).toContain('Tracks built: 5');
  });

  test.each(['draft', 'withdrawn'])('fails a run that names it, though %s', async (key) => {
    await expect(withArk(key, text).narrate(['ark'])).rejects.toThrow(complaint);
  });
});
