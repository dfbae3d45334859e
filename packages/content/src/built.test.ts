import { readBuiltLibrary, readLibrary } from '.';
import { DUA_FILE, STORY_FILE, sampleContent } from './test/sample-content';
import { m4a } from './test/sample-media';
import { SOUNDSCAPE } from './test/samples';

const MEDIA = 'stories/ship/media';

test('a built library joins each source with its media', () => {
  const { stories, duas, soundscapes } = readBuiltLibrary(sampleContent().build().dir);
  expect(stories[0].chapters.map(({ durationMs }) => durationMs)).toEqual([3500, 2500, 2500]);
  expect(duas[0].tracks.dua.phrases[0]).toMatchObject({ transliteration: 'Allāhumma', endMs: 900 });
  expect(soundscapes[0].loopFile).toMatch(/loop\.m4a$/);
});

test('items come in their order, whatever their folders are called', () => {
  const content = sampleContent()
    .write('soundscapes/brook/soundscape.yaml', SOUNDSCAPE.replace('1', '2'))
    .write('soundscapes/notes.txt', 'not an item');
  expect(readLibrary(content.dir).soundscapes.map(({ id }) => id)).toEqual(['wind', 'brook']);
});

test('a folder’s name must be fit for an id', () => {
  const content = sampleContent().write('soundscapes/Wind copy/soundscape.yaml', SOUNDSCAPE);
  expect(() => readLibrary(content.dir)).toThrow('Wind copy: name this folder with small letters');
});

test('one error names every unbuilt item, each with the command that builds it', () => {
  expect(() => readBuiltLibrary(sampleContent().dir)).toThrow(
    /narrate -- ship`\n.*narrate -- rain`\n.*npm run soundscapes`$/,
  );
});

test.each([
  [STORY_FILE, 'Down came', 'Down fell', 'story.md:24: "The Rain" has not been narrated'],
  [DUA_FILE, 'jjiban', 'jiban', 'dua.yaml: this du’a has not been narrated'],
  ['stories/ship/cover.svg', '</svg>', '<g/></svg>', 'cover.svg has changed since'],
  [`${MEDIA}/art.json`, '#1B2440', 'navy', 'art.json: this file is damaged'],
  [`${MEDIA}/micro.json`, /]$/, '', 'micro.json: this file is damaged (it is not JSON)'],
  [`${MEDIA}/micro.json`, /,{.*}/, '', 'it has 1 segments for 2 sentences'],
  [`${MEDIA}/micro.json`, '1100', '800', 'segment 2 is out of order'],
  [`${MEDIA}/micro.json`, '1900', '2501', 'segment 2 runs past the end'],
  [`${MEDIA}/micro.json`, 'still', 'calm', 'segment 2 does not read as the script does'],
  [
    `${MEDIA}/micro.json`,
    '}',
    ',"words":[{"text":"The","startMs":0,"endMs":200}]}',
    'in segment 1, word 1 is out of order',
  ],
  [`${MEDIA}/full-1.json`, 'نُوح', '', 'segment 1 lacks the Arabic for "Nuh,"'],
  ['duas/rain/media/narration.json', '1900', '9000', 'phrase 2 runs past the end'],
  ['duas/rain/media/narration.json', /,{"startMs":1100.*?}/, '', 'phrase 2 has no timing'],
])('in %s, changing %p to %j makes it unfit to publish', (file, from, to, complaint) => {
  const content = sampleContent().build().edit(file, from, to);
  expect(() => readBuiltLibrary(content.dir)).toThrow(complaint);
});

test.each(['micro.m4a', 'cover.webp'])('%s is refused when cut short or empty', (name) => {
  const content = sampleContent().build();
  for (const end of [-1, 0]) {
    content.write(`${MEDIA}/${name}`, content.read(`${MEDIA}/${name}`).subarray(0, end));
    expect(() => readBuiltLibrary(content.dir)).toThrow(`${name}: this is not a whole`);
  }
});

test('audio of another length than its timings is refused', () => {
  const content = sampleContent().build().write(`${MEDIA}/micro.m4a`, m4a(9000));
  expect(() => readBuiltLibrary(content.dir)).toThrow(
    'it lasts 9000 ms, but its timings are for 2500',
  );
});

test('a PNG cover is followed byte for byte, and never passed over for an SVG beside it', () => {
  const content = sampleContent()
    .build()
    .write('stories/ship/cover.png', Buffer.of(0x89, 13, 10));
  const read = () => readBuiltLibrary(content.dir);
  expect(read).toThrow('cover.svg: cover.png is the cover too; keep only one');
  content.remove('stories/ship/cover.svg');
  expect(read).toThrow('cover.png has changed since it was exported; run `npm run art`');
  content.build();
  expect(read().stories[0].imageFile).toMatch(/cover\.webp$/);
  content.write('stories/ship/cover.png', Buffer.of(0x89, 10));
  expect(read).toThrow('cover.png has changed');
});
