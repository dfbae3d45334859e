import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { DuaCard, DuaTile } from '@/features/duas/DuaCard';
import { Greeting } from '@/features/home/Greeting';
import { SoundscapeTiles } from '@/features/soundscapes/SoundscapeTiles';
import { Phone } from '@/test/phone';
import { show } from '@/test/show';
import { happen, tap } from '@/test/touch';
import { StoryDetails } from './StoryDetails';
import { StoryTile } from './StoryTile';

const pictures = () => screen.UNSAFE_getAllByType(Image).filter(({ props }) => props.onError);
const lanterns = () => pictures().filter(({ props }) => !props.source.uri);
const failPictures = (phone) => happen(phone, () => pictures().map(({ props }) => props.onError()));

test.each([
  ['full', 1, 'ship-2'],
  ['micro', 0, 'ship-micro'],
])('the tile and Play lead to the only %s chapter on the device', async (kind, index, id) => {
  jest.spyOn(router, 'navigate').mockImplementation(() => {});
  const phone = await Phone.withFamily([{}], { chapterSec: 30 });
  await phone.set({ subscription: 'yearly' });
  const step = phone.story('ship', kind).steps[index];
  await phone.download({ steps: [step] });
  await phone.set({ host: 'offline' });
  const pass = await show(
    phone,
    <>
      <StoryTile story={step.track.story} kind="full" width={160} />
      <StoryDetails story={step.track.story} firstKind="full" />
    </>,
  );
  expect(screen.getByLabelText(/^The Ship, \d min$/)).toBeTruthy();
  await tap(phone, 'Play');
  await pass(1);
  expect(phone.sounded.at(-1).main.uri).toContain(`downloads/${id}.`);
});

test('pictures that fail show that the host is gone, and come back with it', async () => {
  const phone = await Phone.withFamily();
  const pass = await show(
    phone,
    <>
      <Greeting isStillNight={false} />
      <SoundscapeTiles width={160} />
    </>,
  );
  phone.host = () => Promise.reject(new TypeError('Network request failed'));
  await failPictures(phone);
  expect(screen.getByText('Offline')).toBeTruthy();
  expect(lanterns()).toHaveLength(3);

  phone.host = phone.healthyHost;
  await pass(3);
  expect(screen.queryByText('Offline')).toBeNull();
  expect(lanterns()).toEqual([]);

  // A drop so short that the host is back before it is asked.
  await failPictures(phone);
  expect(lanterns()).toHaveLength(3);
  await pass(3);
  expect(lanterns()).toEqual([]);
});

test('on the free tier, only what plays is bright', async () => {
  const phone = await Phone.withFamily();
  await phone.play(phone.soundscape('wind'));
  await show(phone, <SoundscapeTiles width={160} />);
  const brightness = () =>
    pictures().map(({ props }) => StyleSheet.flatten(props.style).opacity ?? 1);
  expect(brightness()).toEqual([1, 1, 1]);
  await happen(phone, () => phone.set({ host: 'offline' }));
  expect(brightness()).toEqual([1, 0.45, 0.45]);
});

test.each([DuaCard, DuaTile])('a learned du’a keeps its star in a %p', async (Link) => {
  const phone = await Phone.withFamily();
  const [dua] = phone.manifest.duas;
  phone.app.learning.mark(phone.childId(), dua.id, true);
  await phone.set({ host: 'offline' });
  await show(phone, <Link dua={dua} width={160} />);
  expect(screen.UNSAFE_getAllByType(Icon).map(({ props }) => props.name)).toContain('star');
});
