import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { Phone } from '@/test/phone';
import { show } from '@/test/show';
import { dim } from '@/theme/palettes';
import { PlayerScreen } from './PlayerScreen';

test('in the dark, Android’s Back only brightens the hint, and a screen reader can wake it', async () => {
  const phone = await Phone.withFamily();
  await phone.play(phone.soundscape('rain'));
  await show(phone, <PlayerScreen />);
  jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  act(() => phone.app.bedtime.lights.putOut());
  const hint = () => screen.queryByText('Hold the lantern to wake');
  expect(hint()).toHaveStyle({ color: dim.quiet });

  const [, onBack] = listen.mock.lastCall;
  act(() => expect(onBack()).toBe(true));
  expect(hint()).toHaveStyle({ color: dim.text });

  fireEvent(screen.getByLabelText('Wake the screen'), 'accessibilityAction');
  expect(hint()).toBeNull();
  expect(screen.getByLabelText('Pause')).toBeTruthy();
});
