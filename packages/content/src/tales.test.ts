import { readLibrary } from '.';
import { sampleContent } from './test/sample-content';
import { STORY } from './test/samples';

const tellingOf = (tale) => STORY.replace('dua: rain', `tale: ${tale}`);

test('every telling carries the tale, the first too, and a story told once has none', () => {
  const content = sampleContent().addStory('planks', tellingOf('ship')).addStory('well', STORY);
  const tales = readLibrary(content.dir).stories.map(({ id, tale }) => [id, tale]);
  expect(Object.fromEntries(tales)).toEqual({ ship: 'ship', planks: 'ship', well: null });
});

test('a telling that names another retelling is sent to the first', () => {
  const content = sampleContent()
    .addStory('planks', tellingOf('ship'))
    .addStory('nails', tellingOf('planks'));
  expect(() => readLibrary(content.dir)).toThrow(
    /nails.story\.md:12: tale must name the first telling, and "planks" retells "ship"$/,
  );
});
