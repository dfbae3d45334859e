/** How long an .m4a plays, by its header. Undefined when the bytes are not one whole MP4 file. */
export function m4aDurationMs(bytes: Buffer): number | undefined {
  const movie = findBox(bytes, 'moov');
  const header = movie && findBox(movie, 'mvhd');
  if (!header || header.length < 32) return undefined;
  const [ticksPerSecond, ticks] =
    header[0] === 1
      ? [header.readUInt32BE(20), Number(header.readBigUInt64BE(24))]
      : [header.readUInt32BE(12), header.readUInt32BE(16)];
  return ticksPerSecond > 0 ? Math.round((ticks / ticksPerSecond) * 1000) : undefined;
}

/** Walks on to the last box, so that a file cut short is noticed. */
function findBox(bytes: Buffer, type: string): Buffer | undefined {
  let found: Buffer | undefined;
  let at = 0;
  while (at + 8 <= bytes.length) {
    const size = bytes.readUInt32BE(at);
    if (size < 8) return undefined;
    if (bytes.toString('latin1', at + 4, at + 8) === type)
      found = bytes.subarray(at + 8, at + size);
    at += size;
  }
  return at === bytes.length ? found : undefined;
}
