import { act, fireEvent, screen } from '@testing-library/react-native';
import { browsing, ids } from '@/domain/finding/test/browsing';
import { WelcomeScreen } from '@/features/onboarding/WelcomeScreen';
import { AboutScreen } from '@/features/parent/AboutScreen';
import { PaywallScreen } from '@/features/premium/PaywallScreen';
import { show } from '@/test/show';
import { ParentLibraryScreen } from './ParentLibraryScreen';
import { StoryNotesScreen } from './StoryNotesScreen';

const credits = { voice: 'human', narrator: 'Safiyyah', reviewer: 'Dr Idris' };

async function open(page, params) {
  const family = await browsing();
  await family.phone.app.gate.tryPin('1234');
  const pass = await show(family.phone, page, params);
  async function tap(text) {
    await act(async () => void fireEvent.press(screen.getByText(text), { nativeEvent: {} }));
    await pass(0.4);
  }
  return { ...family, tap };
}

const shows = (text) => screen.queryAllByText(text).length > 0;

test('a locked story shows its note and credits, can be hidden, and has its text with Premium', async () => {
  const { phone, publish, shelves, tap } = await open(<StoryNotesScreen />, { id: 'well' });
  expect(['A synthetic voice', /^No scholar/, 'Part 1'].map(shows)).toEqual([true, true, false]);
  await act(() => publish(({ stories }) => Object.assign(stories[3], credits, { note: 'Deep.' })));
  expect(['Safiyyah', 'Dr Idris', 'Deep.'].map(shows)).toEqual([true, true, true]);
  expect(shows(/synthetic|scholar/)).toBe(false);

  await tap('Hide from Yusuf');
  expect([ids(shelves(0).locked), ids(shelves(1).locked)]).toEqual([['well'], []]);

  await act(() => phone.set({ subscription: 'yearly' }));
  await tap('Part 1');
  expect(shows('This sentence begins at 5 seconds.')).toBe(true);
});

test('Library lists what a hidden layer keeps from whom, and a parent still finds it', async () => {
  const { tap } = await open(<ParentLibraryScreen />);
  await tap('Hidden');
  expect(shows('The Ship')).toBe(false);
  await tap('Hide Reader stories from Amina');
  expect(['The Ship', 'Hidden from Amina', 'The Milk'].map(shows)).toEqual([true, true, false]);
  await tap('Du’as');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Search'), 'ship'));
  expect(['The Ship', 'The Milk'].map(shows)).toEqual([true, false]);
});

test('the paywall plays the story that was tapped, until it is left', async () => {
  const { phone, tap } = await open(<PaywallScreen />, { story: 'well' });
  expect(shows('The Well')).toBe(true);
  await tap('Hear 30 seconds');
  expect(phone.players[2]).toMatchObject({ isSounding: true, uri: expect.stringMatching('well') });
  screen.unmount();
  expect(phone.players[2].isSounding).toBe(false);
});

test.each([
  ['Welcome', WelcomeScreen],
  ['the paywall', PaywallScreen],
  ['About', AboutScreen],
])('%s says how the stories are made, as the catalog has it', async (_, Page) => {
  const { publish } = await open(<Page />);
  expect(shows(/sources, read by a synthetic voice, and not yet reviewed/)).toBe(true);
  await act(() =>
    publish(({ stories, duas }) => {
      for (const item of [...stories, ...duas]) Object.assign(item, credits);
    }),
  );
  expect(shows(/sources, read by people, and reviewed by a scholar/)).toBe(true);
  expect(shows(/read by a synthetic|not yet reviewed|Kokoro/)).toBe(false);
});
