import { act, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { AppContext } from '@/core/app-context';

/** Draws screens over the phone's app. Returns a function that lets seconds pass. */
export async function show(phone, screens, params = {}) {
  const route = { default: () => <AppContext value={phone.app}>{screens}</AppContext> };
  const routes = Object.assign(() => route, { keys: () => ['./index.tsx'] });
  render(<ExpoRoot context={routes} location={`/?${new URLSearchParams(params)}`} />);
  await act(() => phone.settle());
  return async (seconds) => {
    for (let step = 0; step < seconds * 5; step++) await act(() => phone.pass(0.2));
  };
}
