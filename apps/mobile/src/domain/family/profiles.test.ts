import fc from 'fast-check';
import { Phone } from '@/test/phone';
import { amina } from '../../../../../dev/sample-family';
import { isPastBedtime, timeAt } from './bedtime';
import { layerOf, profileFieldsSchema } from './profile';

test.each([
  ['  Amina ', 'Amina'],
  ['فَاطِمَةُ الزَّهْرَاءُ', 'فَاطِمَةُ الزَّهْرَاءُ'],
  ['👨‍👩‍👧'.repeat(20), '👨‍👩‍👧'.repeat(20)],
  ['<b>007</b>', '<b>007</b>'],
  ['a'.repeat(21), undefined],
  ['   ', undefined],
  ['\u200f\u200b', undefined],
])('the name %j is kept as %j', (name, kept) => {
  expect(profileFieldsSchema.safeParse({ ...amina, name }).data?.name).toBe(kept);
});

test('the layer follows the age unless a parent has set it', () => {
  expect([3, 6, 7, 10].map((age) => layerOf({ age, layer: null }))).toEqual([
    'little',
    'little',
    'reader',
    'reader',
  ]);
  expect(layerOf({ age: 9, layer: 'little' })).toBe('little');
});

test.each([
  ['19:30', '19:29', false],
  ['19:30', '19:30', true],
  ['19:30', '00:10', true],
  ['19:30', '04:59', true],
  ['19:30', '05:00', false],
  ['00:30', '19:30', false],
  ['00:30', '00:30', true],
])('a %s bedtime at %s: %s', (bedtime, time, expected) => {
  expect(isPastBedtime(bedtime, +new Date(`2027-01-06T${time}`))).toBe(expected);
});

test('once past bedtime, it stays so until 05:00', () => {
  const minute = fc.integer({ min: 5 * 60, max: 29 * 60 - 1 });
  fc.assert(
    fc.property(
      minute,
      minute,
      (bed, now) => isPastBedtime(timeAt(bed), +new Date(2027, 0, 6, 0, now)) === now >= bed,
    ),
    { seed: 5 },
  );
});

test('a ninth child is refused, and two may share a name', async () => {
  const phone = await Phone.withFamily(Array(8).fill({}));
  expect(await phone.app.profiles.add(amina)).toBe(false);
  expect(phone.app.profiles.all.getState()).toHaveLength(8);
});

test('deleting a child removes all of their records and nobody else’s', async () => {
  const phone = await Phone.withFamily([{}, { name: 'Yusuf' }]);
  const [leaving, staying] = [phone.childId(0), phone.childId(1)];
  for (const id of [staying, leaving]) {
    phone.app.profiles.choose(id);
    phone.app.learning.mark(id, 'lying-down', true);
    phone.app.profiles.prefer({ textSize: 'large' });
    phone.app.limit.giveMoreToday(phone.app.profiles.active.getState());
    await phone.play();
    await phone.pass(25);
  }
  const recordsOf = (id) => [...phone.storage.data].filter((entry) => entry.join().includes(id));
  const kept = recordsOf(staying);

  await phone.app.profiles.remove(leaving);
  await phone.pass(15);
  expect(phone.main.isSounding).toBe(false);
  expect(recordsOf(leaving)).toEqual([]);
  expect(recordsOf(staying)).toEqual(kept);
  expect(kept).toHaveLength(6);
});

test('a child who can’t be saved is not added, now or later', async () => {
  const phone = await Phone.withFamily();
  phone.storage.fails = (action) => action === 'set';
  expect(await phone.app.profiles.add({ ...amina, name: 'Yusuf' })).toBe(false);
  phone.storage.fails = () => false;
  await phone.app.profiles.askPinToSwitch(true);
  await phone.launch();
  expect(phone.app.profiles.all.getState()).toHaveLength(1);
});
