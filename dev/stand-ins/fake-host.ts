import type { Manifest, Segment } from '@fanoos/catalog';
import { range } from '@/lib/numbers';
import type { Send } from '@/services/content';
import { secondsIn } from './fixed-catalog';
import { toneFile } from './tone';

const PICTURE =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 60 60"><path d="M0 0h60v60H0z" fill="#2F4A7C"/><path d="M33 15a15 15 0 1 0 12 18a12 12 0 0 1-12-18" fill="#FFE9B8"/></svg>';

const transcript = (seconds: number): Segment[] =>
  range(0, seconds - 5, 5).map((second) => ({
    startMs: second * 1000,
    endMs: (second + 4) * 1000,
    text: `This sentence begins at ${second} seconds.`,
    arabic: null,
  }));

const withTimedWords = (sentence: Segment): Segment => ({
  ...sentence,
  words: sentence.text.split(' ').map((text, index) => {
    const startMs = sentence.startMs + index * 500;
    return { text, startMs, endMs: startMs + 400 };
  }),
});

function fakeFile(path: string) {
  const encode = (text: string) => new TextEncoder().encode(text);
  if (path.endsWith('.svg')) return { type: 'image/svg+xml', bytes: encode(PICTURE) };
  if (path.endsWith('.wav')) return { type: 'audio/wav', bytes: toneFile(secondsIn(path)) };
  const sentences = transcript(secondsIn(path));
  const text = JSON.stringify(path.includes('by-word') ? sentences.map(withTimedWords) : sentences);
  return { type: 'application/json', bytes: encode(text) };
}

const dataUris = new Map<string, string>();

/** Players and images can't reach a host that lives in the app, so they get the file itself. */
export function fakeMediaUrl(path: string): string {
  if (!dataUris.has(path)) {
    const { type, bytes } = fakeFile(path);
    const text = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
    dataUris.set(path, `data:${type};base64,${btoa(text)}`);
  }
  return dataUris.get(path) ?? '';
}

/** The content server's two routes, answered in memory. */
export function createFakeHost(manifest: () => Manifest): Send {
  return async (url, init) => {
    const asked = new Headers(init.headers);
    if (url.endsWith('/catalog/manifest')) {
      const ETag = `"fixed-${manifest().version}"`;
      return asked.get('If-None-Match') === ETag
        ? new Response(null, { status: 304 })
        : new Response(JSON.stringify(manifest()), { headers: { ETag } });
    }
    const { type, bytes } = fakeFile(url);
    const from = Number(/\d+/.exec(asked.get('Range') ?? '0'));
    if (from >= bytes.length) return new Response(null, { status: 416 });
    return new Response(bytes.slice(from), {
      status: from > 0 ? 206 : 200,
      headers: {
        'Content-Type': type,
        'Content-Length': String(bytes.length - from),
        ...(from > 0 && { 'Content-Range': `bytes ${from}-${bytes.length - 1}/${bytes.length}` }),
      },
    });
  };
}
