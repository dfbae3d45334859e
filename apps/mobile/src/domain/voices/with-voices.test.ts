import { currentTrack } from '@/domain/playback/playback';
import { defaultRoutine, withGoodnight } from '@/domain/routine/routine';
import { duaStep } from '@/domain/routine/steps/dua';
import { voiceStep } from '@/domain/routine/steps/voice';
import { ownChapter } from './own-story';
import { paragraphsOf } from './subjects';
import { DUA, PASSAGE, studio } from './test/studio';

test('a routine of family voices plays locked and offline after a kill', async () => {
  const { phone, record, goodnight, voices, setSteps, play, booked } = await studio();
  const story = await voices().shelf.saveStory({ title: 'Our camel', picture: 'camel' });
  await record(DUA, 6);
  await record(PASSAGE, 1, 1, 1);
  await record(ownChapter(story, 2), 8);
  await record(ownChapter(story, 1), 7);
  await record(goodnight(), 9);
  await setSteps([
    duaStep(),
    voiceStep('recitation', 'passage', 3),
    voiceStep('story', story),
    voiceStep('goodnight'),
  ]);
  await phone.set({ host: 'offline' });
  await phone.launch();
  phone.clock.timersFrozen = true;
  await play(45);
  expect(booked()).toEqual([
    ['lying-down', 6],
    ['passage', 9],
    [`${story}.1`, 7],
    [`${story}.2`, 8],
    ['goodnight', 9],
  ]);
  expect(phone.sounded.filter(({ main }) => !main.uri.includes('/recordings/'))).toEqual([]);
  expect(phone.playback.phase).toBe('ended');
});

test('a goodnight asks the host for nothing, not even its picture', async () => {
  const { phone, record, goodnight, play, booked } = await studio({
    steps: [voiceStep('goodnight')],
  });
  await record(goodnight(), 6);
  phone.requests.length = 0;
  await play(7);
  expect([booked(), phone.requests]).toEqual([[['goodnight', 6]], []]);
});

test('a step that isn’t recorded is left out, and a goodnight joins a routine once, before the rain', async () => {
  const routine = withGoodnight(defaultRoutine);
  expect(withGoodnight(routine)).toBe('there');
  expect(withGoodnight({ steps: Array(12).fill(duaStep()) })).toBe('full');
  const { record, goodnight, planned } = await studio({ steps: routine.steps });
  await record(goodnight(1), 2);
  expect(planned()).toEqual(['lying-down', 'milk-micro', 'rain']);
  await record(goodnight(), 2);
  expect(planned()).toEqual(['lying-down', 'milk-micro', 'goodnight', 'rain']);
});

test('a recording keeps the words that were read, until it is deleted', async () => {
  const { phone, record, publish, plan, play, voices } = await studio();
  const words = () => plan()[0].steps[0].track.lines.map(({ text }) => text);
  await record(DUA, 6);
  await publish(({ duas }) => Object.assign(duas[0].phrases[0], { transliteration: 'Mended' }));
  expect(words()).toEqual(['Bismillāh']);
  await play(1);
  await voices().shelf.remove(DUA);
  expect([words(), phone.playback.playlist]).toEqual([['Mended'], null]);
});

test('a chapter is heard in the chosen voice, and finished by that voice’s length', async () => {
  const { phone, record, voices } = await studio();
  await record({ kind: 'chapter', id: 'ship-1' }, 10);
  await phone.play();
  expect(currentTrack(phone.playback)).toMatchObject({ speaker: 'Mama', durationMs: 10_000 });
  await phone.pass(12);
  expect(phone.place('ship-1').finishedOn).toHaveLength(1);
  expect(phone.main.uri).toContain('ship-2');

  voices().shelf.chooseNarrator('ship', true);
  await phone.settle();
  await phone.launch();
  await phone.play();
  expect(phone.main.uri).toContain('ship-1');
});

test.each([
  [
    [1, 3],
    ['a', 'b c d'],
  ],
  [undefined, ['a b c', 'd']],
])('a script with paragraphs of %j is read as %j', (paragraphs, expected) => {
  const sentences = [...'abcd'].map((text) => ({ text }));
  expect(paragraphsOf({ paragraphs }, sentences).map(({ text }) => text)).toEqual(expected);
});
