import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { Profiler } from 'react';
import * as text from '@/components/Type';
import { AppContext } from '@/core/app-context';
import { NowPlayingBar } from '@/features/player/NowPlayingBar';
import { PlayerScreen } from '@/features/player/PlayerScreen';
import { Phone } from '@/test/phone';
import { HomeScreen } from './HomeScreen';

async function whilePlaying(screens) {
  const phone = await Phone.withFamily([{ age: 9 }]);
  await phone.play();
  phone.app.player.setTimer(15);
  const route = { default: () => <AppContext value={phone.app}>{screens}</AppContext> };
  const routes = Object.assign(() => route, { keys: () => ['./index.tsx'] });
  render(<ExpoRoot context={routes} location="/" />);
  await act(() => phone.settle());
  return async (seconds) => {
    for (let step = 0; step < seconds * 5; step++) await act(() => phone.pass(0.2));
  };
}

test('Home does not render while sound plays', async () => {
  const onRender = jest.fn();
  const pass = await whilePlaying(
    <Profiler id="home" onRender={onRender}>
      <HomeScreen />
    </Profiler>,
  );
  expect(screen.getByText('The Ship')).toBeTruthy();
  onRender.mockClear();
  await pass(65);
  expect(onRender).not.toHaveBeenCalled();
});

test('in the player, only the clocks and the current sentence render', async () => {
  const Type = jest.spyOn(text, 'Type');
  const pass = await whilePlaying(
    <>
      <PlayerScreen />
      <NowPlayingBar />
    </>,
  );
  expect(screen.getByLabelText('This sentence begins at 20 seconds.')).toBeTruthy();
  Type.mockClear();
  await pass(7);

  const drawn = new Set(Type.mock.calls.map(([{ children }]) => children));
  expect(drawn).toContain('0:07');
  expect([...drawn].filter((words) => !/^−?\d+:\d\d$/.test(words)).sort()).toEqual(
    'This sentence begins at 0 5 seconds.'.split(' ').sort(),
  );
});
