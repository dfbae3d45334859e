import { partOfDay } from '@/domain/family/bedtime';
import { endedChapter, waysOn } from './ending';
import { morningAfter } from './morning';
import { duaStep } from './steps/dua';
import { soundscapeStep } from './steps/soundscape';
import { storyStep } from './steps/story';
import { evening, seriesOf } from './test/evening';

test.each([
  ['19:30', '04:59', 'bedtime'],
  ['19:30', '05:00', 'morning'],
  ['19:30', '12:00', 'day'],
  ['19:30', '18:29', 'day'],
  ['19:30', '18:30', 'soon'],
  ['00:30', '23:45', 'soon'],
  ['03:00', '01:00', 'day'],
])('with bedtime at %s, %s is %s', (bedtime, time, expected) => {
  expect(partOfDay(bedtime, Date.parse(`2027-01-06T${time}`))).toBe(expected);
});

describe('lights out', () => {
  async function watching(options, isReading = false) {
    const night = await evening(options);
    const { lights } = night.phone.app.bedtime;
    await night.play();
    const leave = lights.watchPlayer(isReading);
    const after = (seconds) => night.phone.pass(seconds).then(lights.areOut.getState);
    return { ...night, lights, leave, after };
  }

  test('comes after 20 idle seconds, and ends on the foreground', async () => {
    const { phone, lights, after } = await watching();
    expect(await after(18)).toBe(false);
    lights.touch();
    expect([await after(19), await after(2)]).toEqual([false, true]);
    phone.foreground.fire();
    expect([await after(1), await after(20)]).toEqual([false, true]);
  });

  test('waits for a du’a’s words, and a later du’a doesn’t light the room', async () => {
    const said = duaStep('practice');
    const { after } = await watching({ steps: [said, said, storyStep('micro'), said] });
    expect([await after(23), await after(3), await after(25)]).toEqual([false, true, true]);
  });

  test('never comes unasked during read-along, off the player, in a story, or when turned off', async () => {
    expect(await (await watching({}, true)).after(40)).toBe(false);
    for (const change of [
      ({ leave }) => leave(),
      ({ phone }) => phone.play(),
      ({ setSteps }) => setSteps([soundscapeStep(5)], false),
    ]) {
      const night = await watching();
      await change(night);
      expect(await night.after(40)).toBe(false);
    }
  });

  test.each([
    [[storyStep('micro')], false],
    [[soundscapeStep('all-night')], true],
  ])('outlasts the sound, and ends at 05:00 unless it still plays', async (steps, isOutAtFive) => {
    const { after, skipTo } = await watching({ steps });
    await after(30);
    await skipTo('2027-01-07T04:59:50');
    expect([await after(1), await after(10)]).toEqual([true, isOutAtFive]);
  });
});

describe('waking at night', () => {
  const isStillNight = (phone) => phone.app.bedtime.waking.isStillNight.getState();

  async function asleep(child) {
    const night = await evening({ child, steps: [storyStep('micro')] });
    await night.publish(({ duas }) => duas.push({ ...duas[0], id: 'stirring', occasion: 'night' }));
    await night.play(25);
    return night;
  }

  test('Home is dim from an hour of silence until 05:00, for that child alone', async () => {
    const { phone, skipTo } = await asleep();
    const seen = [];
    for (const time of ['06T20:59', '06T21:01', '07T04:59', '07T05:00', '07T22:00']) {
      await skipTo(`2027-01-${time}`);
      await phone.launch();
      seen.push(isStillNight(phone));
    }
    expect(seen).toEqual([false, true, true, false, false]);
    await skipTo('2027-01-07T02:00');
    phone.app.profiles.choose(phone.childId(1));
    expect(isStillNight(phone)).toBe(false);
  });

  test('a routine that was over before bedtime counts too', async () => {
    const { phone, play, skipTo } = await evening({
      time: '2027-01-06T19:00',
      steps: [storyStep('micro')],
    });
    await play(25);
    await skipTo('2027-01-07T02:00');
    expect(isStillNight(phone)).toBe(true);
  });

  test('the rest of Home is a tap away, until the app is next opened', async () => {
    const { phone, skipTo } = await asleep();
    await skipTo('2027-01-07T02:00');
    phone.app.bedtime.waking.dismiss();
    expect(isStillNight(phone)).toBe(false);
    phone.foreground.fire();
    expect(isStillNight(phone)).toBe(true);
  });

  test.each([
    [null, 15 * 60],
    [30, 5 * 60 - 8],
    [10, 100 - 8],
  ])('with a limit of %s, Back to sleep is a du’a and %i s of faint rain', async (limit, rain) => {
    const { phone, who, skipTo, booked } = await asleep({ dailyLimitMin: limit });
    phone.app.profiles.prefer({ ambienceVolume: 1, soundscapeVolume: 1 });
    await skipTo('2027-01-07T02:00');
    phone.sounded = [];
    phone.clock.timersFrozen = true;
    phone.app.bedtime.waking.backToSleep(who());
    expect(phone.app.bedtime.lights.areOut.getState()).toBe(true);
    await phone.pass(rain + 20);
    expect(booked().slice(1)).toEqual([
      ['stirring', 8],
      ['rain', rain],
    ]);
    expect(Math.max(...phone.sounded.map(({ main }) => main.volume))).toBe(0.5);
    expect(isStillNight(phone)).toBe(true);
  });
});

test('the morning has last night’s story, after rain all night too, and the next has none', async () => {
  const { phone, who, play, skipTo } = await evening({
    steps: [storyStep('micro'), soundscapeStep('all-night')],
  });
  await play(30);
  await skipTo('2027-01-07T05:30');
  await phone.pass(20);
  const { logs, situations } = (await phone.launch()).bedtime;
  const on = (day) => morningAfter(logs(who().id).getState(), day, situations(who().id).getState());
  expect(on('2027-01-07')).toMatchObject({ story: { id: 'milk' }, kind: 'micro' });
  expect(on('2027-01-08')).toBeNull();
});

describe('a story’s ending', () => {
  test.each([false, true])('shows once the voice stops (rain outlasts it: %s)', async (hasRain) => {
    const { phone, sounding } = await evening();
    phone.app.profiles.prefer({ ambienceId: hasRain ? 'rain' : null });
    await phone.play(phone.story('milk', 'micro'));
    phone.app.player.setTimer(5);
    await phone.pass(19);
    expect(endedChapter(phone.playback)).toBeUndefined();
    await phone.pass(3);
    expect(endedChapter(phone.playback).id).toBe('milk-micro');
    expect(sounding()).toBe(hasRain ? 'rain' : null);
  });

  test('offers its du’a and the next night, but no padlock', async () => {
    const { phone, who, publish } = await evening();
    await publish(({ stories, collections }) => {
      collections.push(seriesOf('milk', 'gift', 'well'));
      stories.find(({ id }) => id === 'milk').duaId = 'lying-down';
      stories.find(({ id }) => id === 'gift').duaId = 'last-words';
    });
    const after = (id) =>
      waysOn(phone.story(id).steps[2].track, phone.app.bedtime.situations(who().id).getState());
    expect(after('milk')).toMatchObject({
      dua: { id: 'lying-down' },
      nextNight: { story: { id: 'gift' } },
      soundscape: { id: 'rain' },
    });
    expect(after('gift')).toMatchObject({ dua: undefined, nextNight: undefined });
  });
});
