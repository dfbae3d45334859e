import { FRAME } from './aac-ring';
import type { Loudness } from './ffmpeg';
import type { Seam } from './seam';

/** 128 s: whole in AAC frames and in the milliseconds that an MP4 edit list counts. */
export const LOOP_LENGTH = 6000 * FRAME;
export const TARGET_LUFS = -26;

export interface Measurement extends Loudness, Seam {
  length: number;
}

type Rule = readonly [holds: boolean, fault: string];

const broken = (rules: Rule[]): string[] =>
  rules.filter(([holds]) => !holds).map(([, fault]) => fault);

export const seamFaults = ({ clickDb, dipDb, stepDb }: Seam): string[] =>
  broken([
    [clickDb <= 3, 'the seam clicks'],
    [dipDb >= -3, 'the seam dips'],
    [Math.abs(stepDb) <= 3, 'the level jumps at the seam'],
  ]);

/** What keeps a decoded loop from shipping. A figure that could not be read fails its rule. */
export const loopFaults = (loop: Measurement): string[] => [
  ...broken([
    [loop.length === LOOP_LENGTH, `it decodes to ${loop.length} samples, not ${LOOP_LENGTH}`],
    [Math.abs(loop.lufs - TARGET_LUFS) <= 0.5, `it is not within 0.5 LU of ${TARGET_LUFS} LUFS`],
    [loop.truePeakDb <= -3, 'its true peak is above -3 dB'],
    [loop.loudestMoment - loop.lufs <= 7, 'its loudest moment is more than 7 LU above the rest'],
  ]),
  ...seamFaults(loop),
];
