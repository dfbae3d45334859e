import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Type } from '@/components/Type';
import { PinGate } from '@/features/pin/PinGate';
import { NowPlayingBar } from '@/features/player/NowPlayingBar';
import { PlayerScreen } from '@/features/player/PlayerScreen';
import { Phone } from '@/test/phone';
import { show } from '@/test/show';
import { HomeScreen } from './HomeScreen';

const hiddenToo = { includeHiddenElements: true };

test.each([
  ['load', () => true],
  ['can’t load', (url) => !url.endsWith('.json')],
])('nothing renders while locked, when the words %s', async (_, isServed) => {
  const phone = await Phone.withFamily([{ age: 9 }], { platform: 'ios', chapterSec: 20 });
  phone.host = async (url, init) =>
    isServed(url) ? phone.healthyHost(url, init) : new Response(null, { status: 500 });
  await phone.play();
  phone.app.player.setTimer(15);
  const onRender = jest.fn();
  const pass = await show(
    phone,
    <Profiler id="all" onRender={onRender}>
      <HomeScreen />
      <PlayerScreen />
      <NowPlayingBar />
    </Profiler>,
  );
  await act(async () => phone.background.fire());
  onRender.mockClear();

  await pass(27.6);
  expect(onRender).not.toHaveBeenCalled();
  expect(screen.queryByText('0:07', hiddenToo)).toBeNull();

  await act(async () => phone.foreground.fire());
  expect(screen.getByText('0:07', hiddenToo)).toBeTruthy();
  await act(() => phone.settle());
});

test('the Parent Zone is taken off the screen before the app returns', async () => {
  const phone = await Phone.withFamily();
  await phone.app.gate.tryPin('1234');
  await show(
    phone,
    <PinGate>
      <Type>For parents</Type>
    </PinGate>,
  );
  expect(screen.getByText('For parents')).toBeTruthy();

  await act(async () => phone.background.fire());
  expect(screen.queryByText('For parents')).toBeNull();
});
