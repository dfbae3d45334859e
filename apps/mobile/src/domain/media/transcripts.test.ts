import { Phone } from '@/test/phone';

test('a transcript that the host fails to send comes back by itself', async () => {
  const phone = await Phone.withFamily();
  const show = jest.fn();
  phone.host = async () => new Response(null, { status: 500 });
  phone.app.loadTranscript('ship-micro.20s.json', show);
  await phone.settle();
  expect(show).toHaveBeenLastCalledWith('missing');
  phone.host = phone.healthyHost;
  await phone.pass(60);
  expect(show.mock.calls.map(([shown]) => Array.isArray(shown))).toEqual([false, true]);
});

test.each([
  [1_000_000, 17],
  [160_000, 16],
])('a transcript of %i empty records is refused, after %i pieces', async (count, piecesRead) => {
  const phone = await Phone.withFamily();
  const bytes = Buffer.from(`[${Array(count).fill('{}')}]`);
  const pieceSize = 30_001;
  let sent = 0;
  const pull = (stream) =>
    sent * pieceSize < bytes.length
      ? stream.enqueue(bytes.subarray(sent * pieceSize, ++sent * pieceSize))
      : stream.close();
  phone.host = async () => new Response(new ReadableStream({ pull }, { highWaterMark: 0 }));
  expect(await new Promise((show) => phone.app.loadTranscript('flood.json', show))).toBe('missing');
  expect(sent).toBe(piecesRead);
});
