import { screen } from '@testing-library/react-native';
import { Phone } from '@/test/phone';
import { show } from '@/test/show';
import { ChapterList } from './ChapterList';

const afterwards = {
  'Next at 98%': [0, 98, ({ app }) => app.player.next()],
  'a replay of 2 s': [2, 101, (phone) => phone.play(phone.story(), 2)],
  'Back 15 after its end': [2, 101, ({ app }) => app.player.skipBack()],
};

test.each(Object.keys(afterwards))('a finished chapter keeps its tick through %s', async (what) => {
  const [index, seconds, act] = afterwards[what];
  const phone = await Phone.withFamily([{}], { chapterSec: 100 });
  await phone.play(phone.story(), index);
  await phone.pass(seconds);
  await act(phone);
  await phone.pass(2);
  phone.app.player.pause();

  const { story, chapter } = phone.story().steps[index].track;
  await show(phone, <ChapterList story={story} chapters={[chapter]} onPick={() => {}} />);
  expect(screen.getByText('2 min · Finished')).toBeTruthy();
});
