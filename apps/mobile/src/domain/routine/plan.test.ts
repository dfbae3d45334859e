import fc from 'fast-check';
import { planOf, stepsOf, swapsOf } from './plan';
import { describePlan, lengthAgainstLimit } from './plan-words';
import { MAX_STEPS, starters } from './routine';
import { refusalIn } from './situation';
import { duaStep } from './steps/dua';
import { soundscapeStep } from './steps/soundscape';
import { storyStep } from './steps/story';
import { evening, seriesOf } from './test/evening';

test('with no set-up it takes the child’s layer, their soundscape and an unheard story', async () => {
  const reader = await evening({ child: { age: 9 } });
  reader.phone.app.profiles.prefer({ soundscapeId: 'wind' });
  expect(reader.planned()).toEqual(['lying-down', 'ship-micro', 'wind']);

  const { phone, plan, planned } = await evening();
  await phone.play(phone.story('milk', 'micro'));
  await phone.pass(25);
  phone.app.profiles.prefer({ soundscapeId: 'ocean' });
  expect(planned()).toEqual(['lying-down', 'gift-micro', 'rain']);
  expect(describePlan(plan())).toBe('A du’a, a story, then rain · 31\u00a0min');
});

test('the du’a being learned moves on once it is learned', async () => {
  const { phone, planned } = await evening({ steps: [duaStep('practice')] });
  await phone.set({ subscription: 'yearly' });
  expect(planned()).toEqual(['lying-down']);
  phone.app.learning.mark(phone.childId(), 'lying-down', true);
  expect(planned()).toEqual(['last-words']);
});

test('tonight’s picks and a swap hold through playing, a relaunch and midnight, until 05:00', async () => {
  const { phone, who, plan, planned, play, skipTo } = await evening();
  const { tonight } = phone.app.bedtime;
  const [swap] = swapsOf(tonight.evening(who()), plan());
  expect(swap.others.map(({ id }) => id)).toEqual(['gift', 'ship']);
  tonight.swap(who(), swap.slot, 'gift');
  await play(40);
  await phone.launch();
  await skipTo('2027-01-07T04:59');
  expect(planned()).toContain('gift-micro');
  await skipTo('2027-01-07T05:00');
  expect(planned()).toContain('milk-micro');
});

test('a story that was only shown holds through a new release', async () => {
  const { phone, who, plan, planned, publish } = await evening();
  phone.app.bedtime.tonight.hold(who(), plan(), '2027-01-06');
  await publish((manifest) => manifest.stories.reverse());
  await phone.launch();
  expect(planned()).toContain('milk-micro');
});

test('a story that is locked, gone or out of reach gives way, and other steps are left out', async () => {
  const { phone, who, plan, planned, publish } = await evening({
    steps: [
      duaStep('listen', 'last-words'),
      storyStep('micro', 'fixed', 'well'),
      soundscapeStep(5, 'ocean'),
    ],
  });
  const obstacles = () => plan().map(({ obstacle }) => obstacle);
  expect(planned()).toEqual(['milk-micro']);
  expect(obstacles()).toEqual(['premium', 'premium', 'premium']);
  phone.app.bedtime.tonight.hold(who(), plan(), '2027-01-06');

  await phone.set({ subscription: 'yearly' });
  expect(planned()).toEqual(['last-words', 'well-micro', 'ocean']);
  await phone.download(phone.story('gift', 'micro'));
  await phone.set({ host: 'offline' });
  expect(planned()).toEqual(['gift-micro']);

  await phone.set({ host: 'healthy' });
  await publish((manifest) => manifest.stories.pop());
  expect(planned()).toEqual(['last-words', 'milk-micro', 'ocean']);
  expect(obstacles()).toEqual([null, 'gone', null]);
});

test('a series gives a night each night, and then goes round again', async () => {
  const { planned, play, publish, skipTo } = await evening({
    steps: [storyStep('micro', 'series', 'nights')],
  });
  await publish((manifest) => manifest.collections.push(seriesOf('gift', 'ship', 'milk')));
  const nights = [];
  for (const day of [10, 11, 12, 13, 14]) {
    await skipTo(`2027-01-${day}T20:00`);
    await play(25);
    nights.push(...planned());
  }
  expect(nights).toEqual(['gift', 'ship', 'milk', 'gift', 'ship'].map((id) => `${id}-micro`));
});

test('"something new" doesn’t start a series in its middle', async () => {
  const { planned, publish } = await evening({ steps: [storyStep('micro')] });
  await publish((manifest) => manifest.collections.push(seriesOf('gift', 'milk')));
  expect(planned()).toEqual(['gift-micro']);
});

test.each([
  ['a long telling goes on from its place', 300, 'new', { id: 'milk-2', positionMs: 12_000 }],
  ['a short story is told whole', 30, 'fixed', { id: 'milk-1', positionMs: 0 }],
])('the next night, %s', async (_, chapterSec, choice, expected) => {
  const { phone, play, skipTo, sounding } = await evening({
    chapterSec,
    steps: [duaStep(), storyStep('full', choice, choice === 'fixed' ? 'milk' : null)],
  });
  await play(8 + chapterSec + 12.4);
  phone.app.player.pause();
  await skipTo('2027-01-07T20:00');
  await play(10);
  expect(sounding()).toBe(expected.id);
  expect(Math.abs(phone.playback.positionMs - expected.positionMs - 2000)).toBeLessThan(500);
});

test('all night is ten hours, and only as the last step of a child with no limit', async () => {
  const allNight = soundscapeStep('all-night');
  const { phone, who, plan } = await evening({ steps: [allNight, allNight] });
  const minutes = () => stepsOf(plan()).map(({ until }) => until.minutes);
  expect(minutes()).toEqual([45, 600]);
  expect(lengthAgainstLimit(plan(), who()).text).toBe(
    'About 45 minutes, then sound all night. Amina has no daily limit.',
  );
  await phone.app.profiles.edit(who().id, { dailyLimitMin: 120 });
  expect(minutes()).toEqual([45, 45]);
  expect(lengthAgainstLimit(plan(), who())).toEqual({
    isOver: false,
    text: 'About 90 of Amina’s 120 minutes a day.',
  });
  expect(lengthAgainstLimit(plan(), { ...who(), dailyLimitMin: 85 }).isOver).toBe(true);
});

test('every starter plays whole without Premium, and an impossible routine is refused', async () => {
  const { phone, plan, setSteps } = await evening();
  for (const { steps } of starters(phone.app.library.getState())) {
    await setSteps(steps);
    expect(plan().map(({ obstacle }) => obstacle)).toEqual(steps.map(() => null));
  }
  for (const steps of [[], Array(MAX_STEPS + 1).fill(duaStep()), [soundscapeStep(46)]])
    expect(() => setSteps(steps)).toThrow();
});

test('any routine plans only what can play, in order, with no new story twice', async () => {
  const { phone, who } = await evening();
  const tonight = phone.app.bedtime.tonight.evening(who());
  const anyStep = fc.constantFrom(
    ...[null, 'last-words', 'gone'].map((id) => duaStep('practice', id)),
    ...[null, 'ocean', 'gone'].map((id) => soundscapeStep(5, id)),
    ...['milk', 'well', 'gone'].map((id) => storyStep('full', 'fixed', id)),
    storyStep('full', 'series', 'gone'),
    storyStep('micro'),
  );
  const property = fc.property(fc.array(anyStep, { minLength: 1, maxLength: 12 }), (steps) => {
    const plan = planOf({ ...tonight, steps });
    const parts = stepsOf(plan).map(({ part }) => part);
    expect(parts).toEqual([...parts].sort((a, b) => a - b));
    expect(stepsOf(plan).filter(({ track }) => refusalIn(tonight.situation, track))).toEqual([]);
    for (const { pick } of plan.filter(({ pick }, at) => pick && steps[at].choice === 'new'))
      expect(plan.filter((other) => other.pick === pick)).toHaveLength(1);
  });
  fc.assert(property, { seed: 1448, numRuns: 300 });
});

test('last night’s plan, still on a screen the next day, doesn’t become tonight’s', async () => {
  const { phone, who, plan, planned, play, skipTo } = await evening({
    steps: [storyStep('micro')],
  });
  await play(25);
  const shown = plan();
  await skipTo('2027-01-07T07:00');
  phone.app.bedtime.tonight.hold(who(), shown, '2027-01-06');
  expect(planned()).toEqual(['gift-micro']);
});
