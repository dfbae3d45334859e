import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync, selectionAsync } from 'expo-haptics';
import { DUA, PASSAGE, studio } from '@/domain/voices/test/studio';
import { DuaScreen } from '@/features/duas/DuaScreen';
import { PinGate } from '@/features/pin/PinGate';
import { PlayerScreen } from '@/features/player/PlayerScreen';
import { show } from '@/test/show';
import { soundOf } from '@/test/simulated-recorder';
import { RecordScreen } from './recorder/RecordScreen';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: {},
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

let parent: Awaited<ReturnType<typeof studio>>;

beforeEach(async () => {
  parent = await studio({ time: '2027-01-06T12:00', child: { age: 8 } });
});

const tap = (name, role = 'button') =>
  act(async () => {
    fireEvent.press(screen.getByRole(role, { name }), { nativeEvent: {} });
    await parent.phone.settle();
  });
const shows = (text) => screen.queryAllByText(text).length > 0;

test('a refused microphone says how to allow it', async () => {
  parent.phone.audio.microphone.answer = false;
  await show(parent.phone, <RecordScreen />, PASSAGE);
  await tap('Record');
  expect([shows(/Turn it on in your phone’s Settings/), shows('Settings')]).toEqual([true, true]);
});

test('a chapter is read by paragraph, and read-along follows those', async () => {
  const { phone } = parent;
  let pass = await show(phone, <RecordScreen />, { kind: 'chapter', id: 'ship-1' });
  for (const name of ['Record', 'Next paragraph', 'Finish', 'Save']) {
    await tap(name);
    await pass(2);
  }
  expect(shows(/Recordings are only on this phone/)).toBe(true);
  screen.unmount();

  await phone.set({ host: 'offline' });
  await phone.play();
  pass = await show(phone, <PlayerScreen />);
  const lit = () =>
    screen.getAllByLabelText(/^This sentence/).map(({ props }) => props['aria-current']);
  expect(lit()).toEqual([true, false]);
  await pass(2.2);
  expect(lit()).toEqual([false, true]);
});

test('a file is marked by listening, and saved only under a name', async () => {
  await parent.pick({ name: 'note.m4a', contents: soundOf(9) });
  const pass = await show(parent.phone, <RecordScreen />, PASSAGE);
  for (const name of ['Mark', 'Next line', 'Next line', 'Finish']) {
    await tap(name);
    await pass(1.2);
  }
  await tap('Other', 'radio');
  await tap('Save');
  expect(shows('Enter a name')).toBe(true);
  fireEvent.changeText(screen.getByLabelText('Their name'), 'Nani');
  await tap('Save');
  await pass(1);
  expect(parent.saved()).toMatchObject({
    speaker: 'Nani',
    spans: [{ endMs: 1000 }, { endMs: 2200 }, { endMs: 9000 }],
  });
});

test('Delete all data by Forgot PIN counts the recordings, copies them, and locks in the background', async () => {
  await parent.record(DUA, 2);
  const random = jest.spyOn(Math, 'random');
  await show(parent.phone, <PinGate>{null}</PinGate>);
  random.mockReturnValue(0);
  await tap('Forgot PIN?');
  random.mockRestore();
  fireEvent.changeText(screen.getByLabelText('Answer'), String(33 * 33));
  await tap('Continue');
  await tap('Save a copy');
  expect([shows('1 recording will be lost'), shows('1 recording copied.')]).toEqual([true, true]);
  await act(parent.leaveApp);
  expect([shows('Delete everything'), shows('For grown-ups')]).toEqual([false, true]);
});

test('a tap on a line of a recorded passage plays it alone', async () => {
  const { phone } = parent;
  await parent.record(PASSAGE, 2, 2, 2);
  const pass = await show(phone, <DuaScreen />, PASSAGE);
  await tap(/ithnān/);
  await pass(1);
  expect(phone.main).toMatchObject({ positionMs: 2800, volume: 1, isSounding: true });
  await pass(1.4);
  expect(phone.main.isSounding).toBe(false);
});

test('the beads go from round to round with a tap each, and stop at the last', async () => {
  await parent.publish(({ duas: [dua] }) => {
    dua.phrases = [2, 3].map((count) => ({
      ...dua.phrases[0],
      transliteration: `Word ${count}`,
      count,
    }));
  });
  await show(parent.phone, <DuaScreen />, DUA);
  for (const name of ['2, 0 of 2', '2, 1 of 2', '3, 0 of 3', '3, 1 of 3', '3, 2 of 3'])
    await tap(`Word ${name}`);
  expect([selectionAsync.mock.calls.length, notificationAsync.mock.calls.length]).toEqual([3, 2]);
  expect(shows('You have said them all')).toBe(true);
  await tap('Word 2 2 times', 'radio');
  expect(screen.getByLabelText('Word 2, 0 of 2')).toBeOnTheScreen();
});
