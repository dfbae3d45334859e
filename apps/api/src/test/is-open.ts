import { fstatSync, readdirSync, statSync } from 'node:fs';

export function isOpen(file) {
  const { dev, ino } = statSync(file);
  return readdirSync('/dev/fd').some((descriptor) => {
    try {
      const open = fstatSync(Number(descriptor));
      return open.dev === dev && open.ino === ino;
    } catch {
      return false;
    }
  });
}
