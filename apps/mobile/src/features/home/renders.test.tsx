import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import * as text from '@/components/Type';
import { NowPlayingBar } from '@/features/player/NowPlayingBar';
import { PlayerScreen } from '@/features/player/PlayerScreen';
import { Phone } from '@/test/phone';
import { show } from '@/test/show';
import { HomeScreen } from './HomeScreen';

async function whilePlaying(screens) {
  const phone = await Phone.withFamily([{ age: 9 }]);
  await phone.play();
  phone.app.player.setTimer(15);
  return show(phone, screens);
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
