import WheelPicker from '@quidone/react-native-wheel-picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Phone } from '@/test/phone';
import { show } from '@/test/show';
import { happen, tap } from '@/test/touch';
import { ChildrenSection } from './ChildrenSection';
import { EditChildScreen } from './EditChildScreen';

async function editing(settings = {}) {
  const phone = await Phone.withFamily([
    { dailyLimitMin: 30 },
    { name: 'Yusuf', bedtime: '00:15' },
  ]);
  Object.assign(phone, settings);
  await show(
    phone,
    <>
      <ChildrenSection />
      <EditChildScreen />
    </>,
  );
  await happen(phone, () => router.setParams({ id: phone.childId() }));
  return phone;
}

const valueOn = (name) => screen.getByLabelText(name).props['aria-valuetext'];
const PIN_TO_SWITCH = /Ask for the PIN to switch child/;

test.each([
  [true, '19:30', '00:15'],
  [false, '7:30 pm', '12:15 am'],
])('times follow the phone’s clock (24 hours: %s)', async (uses24Hours, evening, night) => {
  await editing({ uses24Hours });
  expect(valueOn('Bedtime')).toBe(evening);
  expect(screen.getByText(`Bed ${night} · 0 min today`)).toBeTruthy();
});

test('the wheel’s late glide takes back no tap, and a hand still turns it', async () => {
  const phone = await editing();
  const wheel = () => screen.UNSAFE_getAllByType(WheelPicker.type ?? WheelPicker)[1];
  const comeToRest = (index) => happen(phone, () => wheel().props.onValueChanged({ index }));
  for (let taps = 0; taps < 4; taps++) {
    const before = wheel().props.value;
    await tap(phone, 'Less time');
    await comeToRest(before);
  }
  expect(valueOn('Daily limit')).toBe('10 min');

  fireEvent(wheel(), 'touchStart');
  await comeToRest(3);
  expect(valueOn('Daily limit')).toBe('20 min');
});

test.each([
  [['Back', 'Leave'], false],
  [['Save'], true],
])('“Ask for the PIN to switch child” after %s is %s', async (buttons, isSaved) => {
  const phone = await editing();
  await tap(phone, PIN_TO_SWITCH, 'checkbox');
  for (const name of buttons) await tap(phone, name);
  expect(phone.app.profiles.family.getState().pinToSwitch).toBe(isSaved);
});
