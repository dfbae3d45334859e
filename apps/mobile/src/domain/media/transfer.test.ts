import { hashedPath } from '@fanoos/catalog';
import { Phone } from '@/test/phone';
import { toneFile } from '../../../../../dev/stand-ins/tone';
import { partNameOf, transfer } from './transfer';

test.each([
  [0, []],
  [44, ['bytes=8000-']],
])('a part that lacks %i bytes asks for no more than those', async (lacking, ranges) => {
  const { files, requests, services } = await Phone.withFamily();
  const file = toneFile(1);
  const path = hashedPath('rain.1s.wav', await services.cryptography.sha256Hex(file));
  files.cache.data.set(partNameOf(path), file.slice(0, file.length - lacking));
  await transfer(services, files.cache, { path, signal: new AbortController().signal });
  expect(await files.cache.list()).toEqual({ [path]: file.length });
  expect(requests.filter(({ url }) => url.includes('rain')).map(({ Range }) => Range)).toEqual(
    ranges,
  );
});
