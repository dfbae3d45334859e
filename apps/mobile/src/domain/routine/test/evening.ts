import { Phone } from '@/test/phone';
import { planOf, stepsOf } from '../plan';

/** A phone at 20:00 on a Wednesday, and what a test asks of its listening child's bedtime. */
export async function evening({ steps, child = {}, ...options } = {}) {
  const phone = await Phone.withFamily([child, { name: 'Yusuf' }], {
    time: '2027-01-06T20:00',
    chapterSec: 30,
    ...options,
  });
  const who = () => phone.app.profiles.all.getState()[0];
  const plan = () => planOf(phone.app.bedtime.tonight.evening(who()));
  const setSteps = (wanted, hasLightsOut = true) =>
    phone.app.bedtime.tonight.save(who(), { steps: wanted, hasLightsOut });
  if (steps) await setSteps(steps);

  return {
    phone,
    who,
    plan,
    setSteps,
    planned: () => stepsOf(plan()).map(({ track }) => track.id),
    booked: () => phone.sessions().map(({ itemId, seconds }) => [itemId, seconds]),
    sounding: () => (phone.main.isSounding ? /([\w-]+)\.\d+s/.exec(phone.main.uri)[1] : null),

    async play(seconds = 0) {
      const refusal = phone.app.bedtime.play(who());
      await phone.pass(0.2 + seconds);
      return refusal;
    },

    async skipTo(time) {
      phone.clock.setTime(time);
      await phone.pass(1);
    },

    async publish(change) {
      change(phone.manifest);
      phone.manifest.version += 1;
      await phone.app.catalog.refresh();
      await phone.settle();
    },
  };
}

export const seriesOf = (...storyIds) => ({
  id: 'nights',
  title: 'Nights',
  summary: '',
  picturePath: 'picture.svg',
  storyIds,
  isSeries: true,
});
