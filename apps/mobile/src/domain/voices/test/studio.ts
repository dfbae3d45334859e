import { evening } from '@/domain/routine/test/evening';
import { keyOf } from '../recording';
import { offerAt } from '../subjects';

export const PASSAGE = { kind: 'recitation', id: 'passage' };
export const DUA = { kind: 'dua', id: 'lying-down' };

/** An evening, and what a parent does in Family voices. */
export async function studio(options = {}) {
  const night = await evening(options);
  const { phone } = night;
  const voices = () => phone.app.voices;
  const subject = (address) => {
    const { kind, id, title, lines } = offerAt(address, voices().household.getState());
    return { kind, id, title, lines, ...address };
  };
  const take = (address = PASSAGE) => voices().shelf.takes.getState()[keyOf(address)];
  const saved = (address = PASSAGE) => voices().shelf.recordings.getState()[keyOf(address)];

  async function during(task) {
    await phone.settle();
    await phone.pass(0.4);
    return task;
  }

  async function start(address = PASSAGE) {
    await voices().recorder.start(subject(address));
    await phone.settle();
  }

  /** Reads each line for so many seconds. */
  async function read(...lines) {
    for (const seconds of lines) {
      await phone.pass(seconds);
      voices().recorder.next();
      await phone.settle();
    }
  }

  const save = (address = PASSAGE, speaker = 'Mama') =>
    during(voices().save(take(address), speaker));

  return {
    ...night,
    voices,
    take,
    saved,
    start,
    read,
    save,
    goodnight: (child = 0) => ({ kind: 'goodnight', id: phone.childId(child) }),
    trouble: () => voices().trouble.getState(),
    files: () => [...phone.files.recordings.data.keys()],

    async record(address, ...lines) {
      await start(address);
      await read(...lines);
      expect(await save(address)).toBe(true);
      return saved(address);
    },

    pick(file, address = PASSAGE) {
      phone.soundFiles.file = file;
      return during(voices().takeFile(subject(address)));
    },

    async leaveApp() {
      phone.audio.enterBackground();
      phone.background.fire();
      await phone.settle();
    },

    async comeBack() {
      phone.audio.enterForeground();
      phone.foreground.fire();
      await phone.settle();
    },
  };
}
