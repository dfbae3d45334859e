import { act, fireEvent, screen } from '@testing-library/react-native';

/** Lets something happen to the phone while screens are shown. */
export const happen = (phone, event) =>
  act(async () => {
    await event();
    await phone.settle();
  });

export const tap = (phone, name, role = 'button') =>
  happen(phone, () => void fireEvent.press(screen.getByRole(role, { name }), { nativeEvent: {} }));
