import { fourierTiles, range } from './fourier-tiles';

const dot = (as, bs) => as.reduce((sum, a, at) => sum + a * bs[at], 0);

test.each([7, 11])('47 products convolve 32 samples with %i taps', (taps) => {
  const tile = range(32).map((at) => Math.sin(at ** 2));
  const weights = range(taps).map((at) => Math.cos(at ** 3));
  const { signal, kernel, output } = fourierTiles(tile.length, taps);
  const products = signal.map((row, at) => dot(row, tile) * dot(kernel[at], weights));

  expect(products).toHaveLength(47);
  expect(output.map((row) => dot(row, products))).toEqual(
    range(33 - taps).map((at) => expect.closeTo(dot(weights, tile.slice(at)), 10)),
  );
});
