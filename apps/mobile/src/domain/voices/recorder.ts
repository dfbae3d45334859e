import { createStore } from 'zustand/vanilla';
import { MINUTE } from '@/lib/numbers';
import type { Watchable } from '@/lib/watchable';
import type { OpenMicrophone } from '@/services/microphone';
import type { Services } from '@/services/services';
import { type Level, withMark } from './levels';
import type { Subject, Take } from './recording';
import type { Tape } from './tape';
import { hasRoomFor, type Trouble } from './trouble';

export const LONGEST_TAKE_MS = 10 * MINUTE;

const READ_EVERY_MS = 100;
const RECENT_LEVELS = 40;

export interface LiveTake {
  subject: Subject;
  positionMs: number;
  /** Where each line but the first begins. */
  marks: number[];
  recent: Level[];
}

export interface RecorderPorts {
  tape: Tape;
  gate: { noteActivity(): void; holdOpenDuring<T>(sheet: () => Promise<T>): Promise<T> };
  /** Stops whatever else is sounding. */
  hush(): void;
  report(trouble: Trouble | null): void;
}

/** The microphone is on from `start` until the take ends, and every ending keeps what was said. */
export function createRecorder(services: Services, { tape, gate, hush, report }: RecorderPorts) {
  const { clock, files, lifecycle, microphone } = services;
  const store = createStore<LiveTake | null>(() => null);
  const live: Watchable<LiveTake | null> = store;
  let running: { open: OpenMicrophone; levels: Level[] } | null = null;
  /** Tells a start that is still waiting that the take was ended meanwhile. */
  let endings = 0;
  let queue = Promise.resolve();
  let stopReading = () => {};

  function inTurn(task: () => Promise<Trouble | null | undefined>, ifItFails: Trouble) {
    queue = queue.then(async () => {
      const trouble = await task().catch(() => ifItFails);
      if (trouble !== undefined) report(trouble);
    });
    return queue;
  }

  /** False once the system has taken the microphone. */
  function read(): boolean {
    const take = live.getState();
    if (!running || !take) return false;
    const { isOn, ...level } = running.open.read();
    // A recorder that has stopped by itself says 0.
    const positionMs = Math.max(take.positionMs, level.positionMs);
    if (isOn) running.levels.push(level);
    store.setState({ ...take, positionMs, recent: running.levels.slice(-RECENT_LEVELS) }, true);
    return isOn;
  }

  function keepReading() {
    gate.noteActivity();
    if (!read()) return void end('interrupted');
    const positionMs = live.getState()?.positionMs ?? 0;
    if (positionMs + READ_EVERY_MS > LONGEST_TAKE_MS) return void end('too-long');
    stopReading = clock.after(READ_EVERY_MS, keepReading);
  }

  /** With no `ending`, the take is thrown away. */
  function end(ending: Take['ending'] | null) {
    endings += 1;
    stopReading();
    return inTurn(async () => {
      read();
      const [ended, take] = [running, live.getState()];
      if (!ended || !take) return;
      running = null;
      try {
        return await tape.close(ended.open, ending && { ...take, levels: ended.levels, ending });
      } finally {
        store.setState(null, true);
      }
    }, 'not-kept');
  }

  function start(subject: Subject) {
    const before = endings;
    const isWanted = () => endings === before && lifecycle.isInForeground();
    return inTurn(async () => {
      if (running) return;
      if (!(await hasRoomFor(files))) return 'no-space';
      // Android's question sends the app to the background.
      const isAllowed =
        (await microphone.isAllowed()) || (await gate.holdOpenDuring(microphone.ask));
      if (!isAllowed) return 'not-allowed';
      if (!isWanted()) return null;
      hush();
      const open = await tape.open();
      if (!isWanted()) return tape.close(open, null);
      running = { open, levels: [] };
      store.setState({ subject, positionMs: 0, marks: [], recent: [] }, true);
      stopReading = clock.after(READ_EVERY_MS, keepReading);
      return null;
    }, 'microphone-busy');
  }

  return {
    live,
    start,
    interrupt: () => end('interrupted'),

    startAgain(subject: Subject) {
      void end(null);
      return start(subject);
    },

    /** The reader has come to the end of a line. After the last, the take is finished. */
    next() {
      read();
      const take = live.getState();
      if (!running || !take) return;
      const marks = withMark(take.marks, take.positionMs);
      if (marks.length >= Math.max(1, take.subject.lines.length)) void end('finished');
      else store.setState({ ...take, marks }, true);
    },
  };
}
