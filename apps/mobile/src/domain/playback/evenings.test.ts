import fc from 'fast-check';
import { stepOf } from '@/domain/playlist/playlist';
import { Phone } from '@/test/phone';

const EARLIER_TODAY_SEC = 588;

const actions = {
  story: (phone, n) => phone.app.player.play(phone.story(n % 2 ? 'ship' : 'milk'), n % 3),
  soundscape: (phone) => phone.app.player.play(phone.soundscape('wind')),
  dua: (phone) => phone.app.player.play(phone.dua('lying-down')),
  playlist(phone, _n, drawn) {
    const { steps } = phone.story('gift');
    const others = [phone.dua('lying-down'), phone.dua('last-words'), phone.soundscape('wind')];
    const tracks = [...steps, ...others.flatMap((other) => other.steps)].map(({ track }) => track);
    const stepFrom = ({ pick, ...policy }) =>
      stepOf(tracks[pick], {
        ...policy,
        until: tracks[pick].durationMs ? 'end' : { minutes: 0.2 },
      });
    phone.app.player.play({ origin: 'routine', steps: drawn.map(stepFrom), timer: null });
  },
  next: (phone) => phone.app.player.next(),
  pause: (phone) => phone.app.player.pause(),
  resume: (phone) => phone.app.player.resume(),
  seek: (phone, n) => phone.app.player.seek(n * 1200),
  lockScreen: (phone, n) => phone.main.setPlaying(n % 2 === 0),
  headset: (phone, n) => phone.platform === 'android' && phone.ambience.setPlaying(n % 2 === 0),
  switchChild: (phone, n) => phone.app.profiles.choose(phone.childId(n % 2)),
  timer(phone, n) {
    phone.app.player.setTimer(['off', 5, 'chapter'][n % 3]);
    // Changing the timer cancels its fade.
    if (phone.sounded.length > 0) phone.sounded.at(-1).isFading = false;
  },
  kill(phone) {
    const last = phone.sounded.findLast(({ main }) => main);
    if (last && phone.playback.phase !== 'paused') last.wasKilled = true;
    return phone.launch();
  },
  async relaunch(phone) {
    await phone.app.close();
    await phone.launch();
  },
  async stall(phone, n) {
    phone.isStalled = true;
    await phone.pass(0.2 * (n + 1));
    phone.isStalled = false;
  },
  async call(phone) {
    await phone.startCall();
    await phone.pass(1);
    await phone.endCall();
  },
};

const step = fc.record({
  action: fc.constantFrom('story', 'resume', ...Object.keys(actions)),
  n: fc.nat(9),
  playlist: fc.array(
    fc.record({
      pick: fc.nat(5),
      from: fc.constantFrom('saved', 'saved-if-chosen', 'start'),
      ifRefused: fc.constantFrom('stop', 'skip'),
      level: fc.constantFrom('full', 'quiet'),
    }),
    { minLength: 1, maxLength: 4 },
  ),
  thenSeconds: fc.constantFrom(0, 0.2, 1, 3, 6, 11),
});

const evening = fc.record({
  platform: fc.constantFrom('android', 'ios'),
  isReadied: fc.boolean(),
  timerLeftSec: fc.integer({ min: 8, max: 30 }),
  steps: fc.array(step, { minLength: 3, maxLength: 9 }),
});

/** One child is close to their limit and the timer is close to its end, so that fades happen. */
async function lateInTheEvening(platform, timerLeftSec) {
  const phone = await Phone.withFamily([{ dailyLimitMin: 10 }, {}], { platform, chapterSec: 15 });
  const earlier = { id: 'earlier', itemId: 'rain', itemType: 'soundscape', startedAt: 0 };
  await phone.app.history.book(phone.childId(), [
    { ...earlier, day: '2027-01-06', seconds: EARLIER_TODAY_SEC },
  ]);
  for (const loop of ['rain.20s.wav', 'wind.20s.wav']) phone.files.cache.data.set(loop, [0]);
  phone.app.profiles.prefer({ ambienceId: 'rain' });
  await phone.settle();
  const timer = { choice: 5, leftMs: timerLeftSec * 1000 };
  phone.storage.data.set(
    'sleep-timer',
    JSON.stringify({ v: 1, data: { timer, savedAt: phone.clock.now() } }),
  );
  await phone.launch();
  phone.clock.timersFrozen = platform === 'android';
  return phone;
}

/** Notes, for each step of sound, whether a fade was under way as it began. */
function watchFades(phone) {
  const pass = phone.pass.bind(phone);
  phone.pass = async (seconds) => {
    for (let left = Math.round(seconds * 5); left > 0; left--) {
      const timerLeftMs = phone.app.player.sleepTimer.getState().leftMs ?? Infinity;
      const isFading = timerLeftMs < 10_000 || phone.playback.limitFadeLeftMs !== null;
      const steps = phone.sounded.length;
      await pass(0.2);
      if (phone.sounded.length > steps) phone.sounded.at(-1).isFading = isFading;
    }
  };
}

/** The least that must be booked: each unbroken run of 5 s or more, less what a kill may cost. */
function secondsOwed(sounded) {
  const runs = [];
  let firstUnsaved = 0;
  sounded
    .filter(({ main }) => main)
    .forEach((now, index, all) => {
      const before = all[index - 1];
      const isSameSound = before?.main.uri === now.main.uri;
      const isUnbroken = isSameSound && now.at - before.at === 200 && !before.mayEndSession;
      if (!isSameSound || before.wasPaused) firstUnsaved = runs.length;
      // A run's first status has no reading before it to be measured from, nor has a seek's.
      if (isUnbroken) runs[runs.length - 1] += before.wasSought ? 0 : 200;
      else runs.push(0);
      // A stall, or a command that left the sound alone, saved nothing: a kill reaches back past it.
      let lostMs = now.wasKilled ? 10_000 : 0;
      for (let run = runs.length - 1; run >= firstUnsaved && lostMs > 0; run--) {
        [runs[run], lostMs] = [runs[run] - lostMs, lostMs - runs[run]];
      }
    });
  return runs.reduce((sum, ms) => sum + (ms >= 5000 ? Math.floor(ms / 1000) : 0), 0);
}

test('2,000 random evenings: no fade gets louder, and no time is made up, lost or misbooked', async () => {
  const seen = { fadeSteps: 0, bookedSeconds: 0, owedSeconds: 0 };
  const property = fc.asyncProperty(
    evening,
    async ({ platform, isReadied, timerLeftSec, steps }) => {
      const phone = await lateInTheEvening(platform, timerLeftSec);
      if (!isReadied) phone.streamOnly();
      watchFades(phone);
      await phone.play();
      for (const { action, n, playlist, thenSeconds } of steps) {
        const before = phone.sounded.findLast(({ main }) => main);
        if (before && !['seek', 'timer'].includes(action)) before.mayEndSession = true;
        if (before && phone.playback.phase === 'paused') before.wasPaused = true;
        if (before && action === 'seek') before.wasSought = true;
        await actions[action](phone, n, playlist);
        await phone.pass(thenSeconds);
      }
      await actions.relaunch(phone);

      const rises = phone.sounded.filter((now, index) => {
        const before = phone.sounded[index - 1];
        if (!now.isFading || !before?.isFading || now.at - before.at > 200) return false;
        seen.fadeSteps += 1;
        return ['main', 'ambience'].some((name) => now[name]?.volume > before[name]?.volume);
      });
      expect(rises).toEqual([]);

      for (const child of [0, 1]) {
        const booked = phone.sessions(child).filter(({ id }) => id !== 'earlier');
        const owed = secondsOwed(
          phone.sounded.filter(({ childId }) => childId === phone.childId(child)),
        );
        expect(phone.bookedSeconds(child) - (child ? 0 : EARLIER_TODAY_SEC)).toBeGreaterThanOrEqual(
          owed,
        );
        seen.owedSeconds += owed;
        for (const itemId of new Set(booked.map((session) => session.itemId))) {
          const seconds = booked.reduce((sum, s) => sum + (s.itemId === itemId ? s.seconds : 0), 0);
          const heard = phone.sounded.filter(
            ({ childId, main }) => childId === phone.childId(child) && main?.uri.includes(itemId),
          );
          expect(seconds).toBeLessThanOrEqual(heard.length / 5);
          seen.bookedSeconds += seconds;
        }
      }
    },
  );
  await fc.assert(property, { seed: 1448, numRuns: 2000 });
  expect(seen.fadeSteps).toBeGreaterThan(10_000);
  expect(seen.bookedSeconds).toBeGreaterThan(5000);
  expect(seen.owedSeconds).toBeGreaterThan(0.6 * seen.bookedSeconds);
}, 240_000);
