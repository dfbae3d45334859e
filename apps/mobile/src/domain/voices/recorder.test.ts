import { PLAYBACK_MODE } from '@/services/audio';
import { verdictOn } from './levels';
import { PASSAGE, studio } from './test/studio';

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('Next marks each line, and the microphone is on for the take alone', async () => {
    const { phone, start, read, take } = await studio({ platform });
    await phone.play(phone.soundscape('rain'));
    expect(phone.audio.microphone.timesAsked).toBe(0);
    await start();
    expect([phone.audio.isMicrophoneOn, phone.main.isSounding]).toEqual([true, false]);
    await read(2, 0, 3, 1);
    expect(take()).toMatchObject({ durationMs: 6000, ending: 'finished' });
    expect(take().spans.map(Object.values)).toEqual([
      [0, 2000],
      [2000, 5000],
      [5000, 6000],
    ]);
    expect(phone.audio.isMicrophoneOn).toBe(false);
    expect(phone.audio.mode).toEqual(PLAYBACK_MODE);
    await start();
    expect(phone.audio.microphone.timesAsked).toBe(1);
  });

  test.each([
    [
      'the background',
      async ({ phone, leaveApp, comeBack }) => {
        phone.clock.timersFrozen = true;
        await leaveApp();
        await phone.pass(5);
        await comeBack();
      },
    ],
    [
      'a call',
      async ({ phone, leaveApp, comeBack }) => {
        await phone.startCall();
        // Android's call takes the screen. iOS's may be only a banner.
        if (platform === 'android') await leaveApp();
        await phone.pass(5);
        await phone.endCall();
        await comeBack();
      },
    ],
    ['leaving the screen', ({ voices }) => voices().leave()],
  ])('%s ends a take, and keeps it through a kill', async (_, interrupt) => {
    const parent = await studio({ platform });
    const { phone, start, read, take, save, saved } = parent;
    await start();
    await read(2);
    await phone.pass(1);
    await interrupt(parent);
    await phone.pass(2);
    expect(phone.audio.isMicrophoneOn).toBe(false);

    await phone.launch();
    expect(take()).toMatchObject({ durationMs: 3000, ending: 'interrupted', spans: [{}, {}] });
    expect(saved()).toBeUndefined();
    expect(await save(PASSAGE, ' تيتا ')).toBe(true);
    expect([take(), saved().speaker]).toEqual([undefined, 'تيتا']);
  });
});

const fullDisk = () => Promise.reject(new Error('The disk is full'));

test.each([
  ['a kill', ({ phone }) => phone.launch(), null],
  [
    'Start again, then silence',
    async ({ phone, voices, read }) => {
      await voices().recorder.startAgain(voices().recorder.live.getState().subject);
      phone.audio.levelDb = -70;
      await read(1, 1, 1);
    },
    'silent',
  ],
  [
    'a disk too full to end the file',
    ({ phone, read }) => {
      phone.audio.recorders.at(-1).stop = fullDisk;
      return read(1, 1);
    },
    'not-kept',
  ],
  [
    'a disk too full to move it',
    ({ phone, read }) => {
      phone.files.recordings.append = fullDisk;
      return read(1, 1);
    },
    'not-kept',
  ],
])('%s costs only the take under way', async (_, mishap, expected) => {
  const parent = await studio();
  const { phone, record, start, read, take, saved, files, trouble } = parent;
  const first = await record(PASSAGE, 1, 1, 1);
  await start();
  await read(2, 2, 2);
  const waiting = take();
  await start();
  await read(1);
  await mishap(parent);
  expect(trouble()).toBe(expected);
  expect([saved(), take()]).toEqual([first, waiting]);
  expect(files()).toEqual([first.file, waiting.file]);
  expect([phone.audio.isMicrophoneOn, phone.soundFiles.outside.size]).toEqual([false, 0]);
});

test('a take ends at ten minutes, and the idle lock waits for it', async () => {
  const { phone, start, take } = await studio();
  const isOpen = () => phone.app.gate.state.getState().isOpen;
  await phone.app.gate.tryPin('1234');
  await start();
  await phone.pass(610);
  expect(take()).toMatchObject({ durationMs: 600_000, ending: 'too-long' });
  expect(isOpen()).toBe(true);
  await phone.pass(120);
  expect(isOpen()).toBe(false);
});

test('Android’s question doesn’t shut the gate, and no take starts behind a screen that has gone', async () => {
  const { phone, start, voices, leaveApp, comeBack } = await studio();
  await phone.app.gate.tryPin('1234');
  let answer = (_permission) => {};
  phone.audio.requestRecordingPermissionsAsync = () =>
    new Promise((resolve) => {
      answer = resolve;
    });
  const starting = start();
  await phone.settle();
  await leaveApp();
  await comeBack();
  expect(phone.app.gate.state.getState().isOpen).toBe(true);
  void voices().leave();
  answer({ granted: true });
  await starting;
  expect(phone.audio.recorders).toEqual([]);
});

test.each([
  ['not-allowed', (phone) => Object.assign(phone.audio.microphone, { answer: false })],
  ['no-space', (phone) => Object.assign(phone.files, { free: 1_000_000 })],
])('%s stops a take before it starts', async (expected, arrange) => {
  const { phone, start, trouble } = await studio();
  arrange(phone);
  await start();
  expect([trouble(), phone.audio.recorders]).toEqual([expected, []]);
});

test.each([
  [-40, 'quiet'],
  [-15, 'good'],
  [0, 'loud'],
])('the meter calls %d dB %s', async (levelDb, verdict) => {
  const { phone, start, voices } = await studio({ platform: 'ios' });
  phone.audio.levelDb = levelDb;
  await start();
  await phone.pass(4);
  expect(verdictOn(voices().recorder.live.getState().recent)).toBe(verdict);
});

test('a line leaves out the quiet before and after it', async () => {
  const { phone, start, read, take } = await studio();
  await start();
  for (const levelDb of [-60, -15, -60]) {
    phone.audio.levelDb = levelDb;
    await phone.pass(2);
  }
  await read(0, 1, 1);
  expect(take().spans[0]).toEqual({ startMs: 2000, endMs: 4200 });
});
