import { act, fireEvent, screen } from '@testing-library/react-native';
import { addStory, browsing, collectionOf } from '@/domain/finding/test/browsing';
import { soundscapeStep } from '@/domain/routine/steps/soundscape';
import { storyStep } from '@/domain/routine/steps/story';
import { seriesOf } from '@/domain/routine/test/evening';
import { CollectionScreen } from '@/features/collections/CollectionScreen';
import { StoryListScreen } from '@/features/library/StoryListScreen';
import { StoryScreen } from '@/features/library/StoryScreen';
import { NowPlayingBar } from '@/features/player/NowPlayingBar';
import { PlayerScreen } from '@/features/player/PlayerScreen';
import { SearchScreen } from '@/features/search/SearchScreen';
import { show } from '@/test/show';
import { HomeScreen } from './HomeScreen';

// It draws nothing until it has been measured.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

const EVENING = '2027-01-06T20:00';

/** Amina is little. The Ship, a reader's story, is the one to hide. */
async function familyWith(options) {
  const family = await browsing(options);
  await family.publish((manifest) => {
    Object.assign(manifest.stories[0], { taleId: 'ship', coverPath: 'ship.svg' });
    addStory(manifest, { id: 'boat', taleId: 'ship' });
    manifest.collections = [seriesOf('milk', 'ship', 'gift'), collectionOf('sea', 'ship', 'boat')];
  });
  return family;
}

async function hear({ phone }, id, seconds) {
  await phone.play(phone.story(id, 'micro'));
  await phone.pass(seconds);
}

const routine = (...step) => ({ time: EVENING, steps: [storyStep('micro', ...step)] });

/** By its title or by its cover. */
const timesShown = (within) =>
  within.findAll(({ props }) =>
    [props.children, props['aria-label'], props.path].some(
      (text) => typeof text === 'string' && /The Ship|ship\.svg/.test(text),
    ),
  ).length;

const ways = Object.entries({
  'a shelf': { group: 'For young readers' },
  'the bedtime shelf': { time: EVENING, group: 'Short and sleepy' },
  'a favourite': { before: ({ love }) => love('ship'), group: 'Again' },
  'a story lately finished': { before: ({ finish }) => finish('ship'), group: 'Again' },
  Continue: {
    before: ({ phone }) => phone.app.progress.save(phone.childId(), 'ship-1', 4000, false),
    group: 'Continue',
  },
  'the Story List': { page: <StoryListScreen /> },
  'a collection': { page: <CollectionScreen />, id: 'sea' },
  'a series': { page: <CollectionScreen />, id: 'nights' },
  'another telling': { page: <StoryScreen />, id: 'boat' },
  'a link': { page: <StoryScreen />, id: 'ship' },
  Search: {
    page: <SearchScreen />,
    after: () => fireEvent.changeText(screen.getByLabelText('Search'), 'Nuh'),
  },
  'a routine that names it': { ...routine('fixed', 'ship'), group: /^Tonight/ },
  'a routine of favourites': {
    ...routine('favourite'),
    before: ({ love }) => love('ship'),
    group: /^Tonight/,
  },
  'a routine’s series': {
    ...routine('series', 'nights'),
    before: ({ finish }) => finish('milk', 'micro'),
    group: /^Tonight/,
  },
  'tonight’s pick': {
    ...routine(),
    before: ({ phone, who }) => phone.app.bedtime.tonight.swap(who(), 0, 'ship'),
    group: /^Tonight/,
  },
  'the swap': {
    ...routine(),
    after: () => fireEvent.press(screen.getByLabelText('Another story'), { nativeEvent: {} }),
    group: 'The Ship',
  },
  'the morning after': {
    time: EVENING,
    async before(family) {
      await hear(family, 'ship', 21);
      await family.skipTo('2027-01-07T07:00');
    },
    group: 'Last night',
  },
  'the next night, at a story’s end': {
    page: <PlayerScreen />,
    before: (family) => hear(family, 'milk', 21),
  },
  'the player': { page: <NowPlayingBar />, before: (family) => hear(family, 'ship', 2) },
  'its own ending': { page: <NowPlayingBar />, before: (family) => hear(family, 'ship', 21) },
});

test.each(ways)('a hidden story can’t be reached by %s', async (_, way) => {
  const { page = <HomeScreen />, id, before, after, group, ...options } = way;
  const family = await familyWith(options);
  await before?.(family);
  await show(family.phone, page, { id });
  await act(async () => after?.());
  expect(timesShown(group ? screen.getByLabelText(group) : screen.UNSAFE_root)).toBeGreaterThan(0);

  await act(() => family.hide('ship'));
  expect(timesShown(screen.UNSAFE_root)).toBe(0);
});

test('nor by the lock screen, and a routine’s rain outlasts it', async () => {
  const steps = [storyStep('micro', 'fixed', 'ship'), soundscapeStep(5)];
  const { phone, play, hide, sounding, skipTo } = await familyWith({ time: EVENING, steps });
  await play(2);
  await hide('ship');
  phone.main.setPlaying(true);
  await phone.settle();
  expect(sounding()).toBeNull();

  await hide('ship', false);
  await skipTo('2027-01-07T20:00');
  await play(60);
  const { stepLeftMs } = phone.playback;
  await hide('ship');
  expect(phone.playback.playlist.steps.map(({ track }) => track.id)).toEqual(['rain']);
  expect(phone.playback).toMatchObject({ phase: 'playing', index: 0, stepLeftMs });
});

test('the other layer is hidden for one child, after a relaunch too, and follows their age', async () => {
  const { phone, shelves } = await familyWith();
  const listed = (child) => shelves(child).lists.full.map(({ id }) => id);
  await phone.app.finding.hiding.hideOtherLayer(phone.childId(), true);
  await phone.launch();
  await show(phone, <HomeScreen />);
  expect(timesShown(screen.UNSAFE_root)).toBe(0);
  expect(screen.queryByText('For young readers')).toBeNull();
  expect(listed(1)).toContain('ship');

  await act(() => phone.app.profiles.edit(phone.childId(), { age: 7 }));
  expect(listed(0)).toEqual(['ship']);
});
