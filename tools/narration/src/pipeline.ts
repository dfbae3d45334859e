/** Speaks a track, and returns the step that masters and saves it. */
export type Job = () => Promise<() => Promise<void>>;

/** Saves in order, with the next job's speech always queued, so the voice never waits for ffmpeg. */
export async function runPipeline(jobs: Job[]): Promise<void> {
  let saved = Promise.resolve();
  for (const job of jobs) {
    const previous = saved;
    saved = Promise.all([job(), previous]).then(([save]) => save());
    // Racing lets a failure of this job stop the run at once.
    await Promise.race([previous, saved]);
  }
  await saved;
}
