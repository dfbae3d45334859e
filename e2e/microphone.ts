import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { toneFile } from '../dev/stand-ins/tone';
import { repoPath } from '../tools/release/expo';

const FILE = repoPath('.cache/microphone.wav');

/** It rises and falls like a voice, since a browser filters a steady tone out as noise. */
function warble(second: number) {
  const phase = 2 * Math.PI * 190 * second + 18 * Math.sin(2 * Math.PI * 3 * second);
  const swell = 0.75 + 0.25 * Math.sin(2 * Math.PI * 4 * second);
  return 24 * swell * (Math.sin(phase) + Math.sin(2 * phase) / 2 + Math.sin(4 * phase) / 3);
}

/** Chromium's arguments for a microphone that is always allowed, and plays a file. */
export function fileAsMicrophone(): string[] {
  mkdirSync(repoPath('.cache'), { recursive: true });
  if (!existsSync(FILE)) writeFileSync(FILE, toneFile(10, warble));
  return [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${FILE}`,
  ];
}
