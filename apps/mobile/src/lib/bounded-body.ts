export class TooLargeError extends Error {
  constructor(mostBytes: number) {
    super(`The file is larger than ${mostBytes} bytes`);
  }
}

/** Hands over a reply's body a piece at a time, and refuses it as soon as it proves too large. */
export async function eachChunk(
  { body, headers }: Response,
  mostBytes: number,
  take: (chunk: Uint8Array<ArrayBuffer>) => unknown,
): Promise<void> {
  const reader = body?.getReader();
  let bytes = 0;
  try {
    if (Number(headers.get('Content-Length')) > mostBytes) throw new TooLargeError(mostBytes);
    for (let read = await reader?.read(); read?.value; read = await reader?.read()) {
      bytes += read.value.length;
      if (bytes > mostBytes) throw new TooLargeError(mostBytes);
      await take(read.value);
    }
  } catch (error) {
    reader?.cancel().catch(() => {});
    throw error;
  }
}

/** `alive` is called as the text arrives, so that a slow line isn't taken for a silent host. */
export async function textOf(response: Response, mostBytes: number, alive: () => void) {
  if (!response.ok) throw new Error(`The host answered ${response.status}`);
  const decoder = new TextDecoder();
  let text = '';
  await eachChunk(response, mostBytes, (chunk) => {
    text += decoder.decode(chunk, { stream: true });
    alive();
  });
  return text + decoder.decode();
}
