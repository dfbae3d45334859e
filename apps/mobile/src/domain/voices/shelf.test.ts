import { eraseEverything } from '@/core/erase';
import { soundOf } from '@/test/simulated-recorder';
import { DUA, PASSAGE, studio } from './test/studio';

async function replacing() {
  const parent = await studio();
  const old = await parent.record(PASSAGE, 1, 1, 1);
  await parent.start();
  await parent.read(2, 2, 2);
  return { ...parent, old, next: parent.take() };
}

test('a saved take replaces the old one, whose file goes', async () => {
  const { save, saved, files, next } = await replacing();
  await save();
  expect([saved().file, ...files()]).toEqual([next.file, next.file]);
});

test('a save that storage refuses keeps both', async () => {
  const { phone, save, saved, take, trouble, files, old, next } = await replacing();
  phone.storage.fails = (action) => action === 'set';
  expect([await save(), trouble()]).toEqual([false, 'not-saved']);
  phone.storage.fails = () => false;
  await phone.launch();
  expect([saved(), take(), files()]).toEqual([old, next, [old.file, next.file]]);
});

test('a take that won’t play replaces nothing', async () => {
  const { phone, save, saved, trouble, old, next } = await replacing();
  phone.files.recordings.data.set(next.file, new Uint8Array(9));
  expect([await save(), trouble(), saved()]).toEqual([false, 'unplayable', old]);
});

test.each(['set', 'remove'])(
  'a kill at a save’s first %s leaves a whole recording',
  async (call) => {
    const { phone, voices, saved, take, files, old, next } = await replacing();
    const working = phone.storage[call];
    phone.storage[call] = () => new Promise(() => {});
    void voices().save(next, 'Baba');
    await phone.pass(1);
    phone.storage[call] = working;
    await phone.launch();
    expect([saved().file, take()]).toEqual(
      call === 'set' ? [old.file, next] : [next.file, undefined],
    );
    await voices().shelf.dropTake(PASSAGE);
    expect(files()).toContain(saved().file);
  },
);

test('no lapse, withdrawal or sweep removes a recording, or stops it playing to a parent', async () => {
  const { phone, record, publish, voices, files, saved } = await studio();
  const address = { kind: 'dua', id: 'last-words' };
  await phone.set({ subscription: 'yearly' });
  const { file } = await record(address, 6);
  await phone.set({ subscription: null });
  await publish((manifest) => Object.assign(manifest, { duas: [], withdrawn: ['last-words'] }));
  await phone.app.downloads.removeAll();
  await phone.launch();
  expect([files(), voices().titleOf(saved(address))]).toEqual([[file], 'Last words']);
  voices().audition.play(file);
  await phone.pass(5.6);
  expect(phone.audio.sounding.map(({ uri }) => uri)).toEqual([expect.stringContaining(file)]);
  await phone.pass(2);
  expect(phone.bookedSeconds()).toBe(0);
});

test('deleting a child removes their goodnight alone', async () => {
  const { phone, record, goodnight, files, saved } = await studio();
  const amina = goodnight(0);
  await record(amina, 2);
  const { file } = await record(goodnight(1), 2);
  await phone.app.profiles.remove(amina.id);
  await phone.launch();
  expect([saved(amina), files()]).toEqual([undefined, [file]]);
});

test('a recording that Delete all data couldn’t remove is nobody’s, and goes when it can', async () => {
  const { phone, record, voices, files } = await studio();
  await record(DUA, 2);
  const { remove } = phone.files.recordings;
  phone.files.recordings.remove = () => Promise.reject(new Error('In use'));
  await phone.app.close();
  await eraseEverything(phone.services);
  await phone.launch();
  expect(files()).toHaveLength(1);
  expect(await voices().saveCopies()).toEqual({ copied: 0, failed: 0 });
  phone.files.recordings.remove = remove;
  await phone.launch();
  expect(files()).toEqual([]);
});

test('Save a copy names each plainly, writes over nothing, and rescues one whose record is damaged', async () => {
  const { phone, record, goodnight, start, read, voices } = await studio();
  await record(goodnight(), 2);
  await record(DUA, 3);
  await start();
  await read(2, 1, 1);
  phone.storage.data.set('recording/dua/lying-down', '{');
  for (const _launch of [1, 2]) await phone.launch();
  phone.soundFiles.folder.set('Goodnight, Amina - Mama.m4a', soundOf(9));

  expect(await voices().saveCopies()).toEqual({ copied: 3, failed: 0 });
  const copies = [...phone.soundFiles.folder].map(
    ([name, bytes]) => `${name}: ${Buffer.from(bytes)}`,
  );
  expect(copies.sort()).toEqual([
    'A passage - not saved.m4a: sound of 4 s',
    'Goodnight, Amina - Mama (2).m4a: sound of 2 s',
    'Goodnight, Amina - Mama.m4a: sound of 9 s',
    'Recording.m4a: sound of 3 s',
  ]);
});

test('a file takes a take’s place, and can be marked. The original stays', async () => {
  const { phone, pick, take, voices, save, saved } = await studio();
  await pick({ name: 'audio:17', mimeType: 'audio/mpeg', contents: soundOf(900), bytes: 100e6 });
  await voices().markLines(take(), [4000, 9000]);
  await save(PASSAGE, 'Nani');
  expect(saved()).toMatchObject({ durationMs: 900_000, file: expect.stringMatching(/\.mp3$/) });
  expect(saved().spans[1]).toEqual({ startMs: 4000, endMs: 9000 });
  expect(phone.soundFiles.outside.size).toBe(1);
});

test.each([
  ['wrong-type', { name: 'note.ogg', contents: soundOf(5) }],
  ['too-large', { name: 'note.M4A', contents: soundOf(5), bytes: 100e6 + 1 }],
  ['unplayable', { name: 'note.mp3', contents: new Uint8Array(50) }],
  [null, null],
])('a file that is %s changes nothing', async (expected, file) => {
  const { pick, take, trouble, files, old, next } = await replacing();
  await pick(file);
  expect([trouble(), take(), files()]).toEqual([expected, next, [old.file, next.file]]);
});
