import { screen } from '@testing-library/react-native';
import { Type } from '@/components/Type';
import { holdBack, packEverything, subscriber } from '@/domain/downloads/test/subscriber';
import { WhenLibraryLoaded } from '@/features/catalog/WhenLibraryLoaded';
import { Phone } from '@/test/phone';
import { show } from '@/test/show';
import { happen, tap } from '@/test/touch';
import { DownloadsScreen } from './DownloadsScreen';

// The list draws more rows on a timer of its own.
jest.useFakeTimers();

test('a pack gives its size first, pauses, and ends on “Everything is downloaded”', async () => {
  const phone = await subscriber();
  const pass = await show(phone, <DownloadsScreen />);
  await tap(phone, 'Choose stories');
  await tap(phone, /^Amina’s stories/);
  expect(screen.getByText('Everything is downloaded for Amina')).toBeTruthy();
  expect(screen.getByText('About 1.0 MB')).toBeTruthy();

  const release = holdBack(phone, /ship-(3|micro)/);
  await tap(phone, 'Download everything');
  await pass(1);
  expect(screen.getByText(/^54% of about 1.0 MB/)).toBeTruthy();
  await tap(phone, 'Pause');
  await happen(phone, release);
  await tap(phone, 'Resume');
  expect(screen.getByText('Everything is downloaded')).toBeTruthy();
});

test('a story lists its chapters in order, whichever came first', async () => {
  const phone = await subscriber();
  await show(phone, <DownloadsScreen />);
  for (const id of ['ship-micro', 'ship-3', 'ship-1'])
    await happen(phone, () => phone.app.downloads.add([id]));
  await tap(phone, /^The Ship/);
  const titles = () => screen.getAllByText(/^(Part|In short)/).map(({ props }) => props.children);
  expect(titles()).toEqual(['Part 1', 'Part 3', 'In short']);
  await tap(phone, 'Delete Part 3');
  expect(titles()).toEqual(['Part 1', 'In short']);
});

test('after a lapse, whatever had failed or was waiting says that it needs Premium', async () => {
  const phone = await subscriber();
  phone.files.free = 0;
  await phone.download();
  phone.files.free = null;
  holdBack(phone, /media/);
  await show(phone, <DownloadsScreen />);
  expect(screen.getByLabelText('Retry The Ship')).toBeTruthy();
  await happen(phone, () => phone.set({ subscription: null }));
  expect(screen.getByText(/Needs Premium/)).toBeTruthy();
  expect(screen.queryByLabelText(/Retry/)).toBeNull();

  await happen(phone, () => phone.set({ subscription: 'yearly' }));
  await happen(phone, () => packEverything(phone));
  await happen(phone, () => phone.set({ subscription: null }));
  expect(screen.getAllByText(/Needs Premium/)).toHaveLength(5);
  expect(screen.queryByText(/Retry|Waiting|Downloading/)).toBeNull();
});

test('a first reply that can’t be used isn’t called offline, and has a way on', async () => {
  const phone = new Phone();
  phone.host = async () => Response.json({ ...phone.manifest, stories: [] });
  await phone.launch();
  await show(
    phone,
    <WhenLibraryLoaded>
      <Type>Stories</Type>
    </WhenLibraryLoaded>,
  );
  expect(screen.getByText('The stories aren’t ready yet')).toBeTruthy();
  phone.host = phone.healthyHost;
  await tap(phone, 'Try again');
  expect(screen.getByText('Stories')).toBeTruthy();
});
