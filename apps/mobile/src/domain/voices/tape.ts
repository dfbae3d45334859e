import * as z from 'zod/mini';
import type { OpenMicrophone } from '@/services/microphone';
import type { Services } from '@/services/services';
import { defineRecord } from '@/storage/record-kind';
import type { Records } from '@/storage/records';
import { isSilent, type Level, spansBetween } from './levels';
import type { Subject, Take } from './recording';
import type { Shelf } from './shelf';
import type { Trouble } from './trouble';

/** The address of the take under way. What a kill leaves there can't be played. */
const openTakeRecord = defineRecord({
  key: 'open-take',
  owner: 'device',
  schema: z.nullable(z.string()),
});

interface Heard extends Pick<Take, 'ending'> {
  subject: Subject;
  positionMs: number;
  marks: number[];
  levels: Level[];
}

export type Tape = ReturnType<typeof createTape>;

/** Takes a take's file from the microphone to the shelf. */
export function createTape(services: Services, records: Records, shelf: Shelf) {
  const { clock, cryptography, microphone, soundFiles } = services;
  const openTake = records.cell(openTakeRecord, null);

  async function tidy(uri = openTake.getState()) {
    if (uri === null) return;
    void openTake.clear();
    await soundFiles.discard(uri).catch(() => {});
  }

  async function keep(uri: string, heard: Heard): Promise<Trouble | null> {
    const { subject, positionMs: durationMs, marks, levels, ending } = heard;
    if (isSilent(levels)) return 'silent';
    const file = `${cryptography.uuid()}.m4a`;
    await soundFiles.moveIn(uri, file);
    const spans = subject.lines.length > 0 ? spansBetween(marks, durationMs, levels) : [];
    await shelf.holdTake({ ...subject, file, durationMs, spans, ending, recordedAt: clock.now() });
    return null;
  }

  void tidy();

  return {
    async open() {
      const open = await microphone.open();
      if (open.uri) void openTake.save(open.uri);
      return open;
    },

    /** With nothing `heard`, the take is thrown away. */
    async close(open: OpenMicrophone, heard: Heard | null): Promise<Trouble | null> {
      let { uri } = open;
      try {
        uri = await open.close();
        return heard && (await keep(uri, heard));
      } finally {
        await tidy(uri);
      }
    },
  };
}
