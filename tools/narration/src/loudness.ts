const TARGET_LUFS = -20;
const TOLERANCE_LU = 0.35;
const MAX_TRUE_PEAK_DB = -3;
const HEADROOM_DB = 1.5;
/** What a loudness meter reads when it hears nothing. */
const SILENT_LUFS = -70;
/** Small, since a large overshoot is a quirk of one encoding, and following it crushes the speech. */
const CEILING_STEP_DB = 0.5;
const MAX_ATTEMPTS = 12;

export interface Levels {
  lufs: number;
  truePeakDb: number;
}

export interface Treatment {
  gainDb: number;
  /** Where the limiter holds the peaks. */
  ceilingDb: number;
}

/** Limiting lowers the loudness and AAC raises the peaks, so each encoding is measured. */
export async function reachLoudness(
  source: Levels,
  encode: (treatment: Treatment) => Promise<Levels>,
): Promise<void> {
  if (source.lufs <= SILENT_LUFS) throw new Error('The audio is silent');
  let gainDb = TARGET_LUFS - source.lufs;
  let ceilingDb = MAX_TRUE_PEAK_DB - HEADROOM_DB;
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const { lufs, truePeakDb } = await encode({ gainDb, ceilingDb });
    const peaksFit = truePeakDb < MAX_TRUE_PEAK_DB;
    if (peaksFit && Math.abs(lufs - TARGET_LUFS) < TOLERANCE_LU) return;
    gainDb += TARGET_LUFS - lufs;
    if (!peaksFit) ceilingDb -= CEILING_STEP_DB;
  }
  throw new Error(`The audio cannot reach ${TARGET_LUFS} LUFS under ${MAX_TRUE_PEAK_DB} dB`);
}
