type Matrix = number[][];

/** One product of the convolution: what it takes from the signal and kernel, and gives the output. */
type Product = Record<'signal' | 'kernel' | 'output', (at: number) => number>;

/**
 * The convolution of a tile of even length, as `output · ((signal · tile) × (kernel · taps))`.
 * It is the Fourier transform in real numbers, with Gauss's three products for each complex one.
 */
export function fourierTiles(length: number, taps: number): Record<keyof Product, Matrix> {
  const products = range(length / 2 + 1).flatMap((frequency): Product[] => {
    const cos = (at: number) => Math.cos((2 * Math.PI * frequency * at) / length);
    const sin = (at: number) => Math.sin((2 * Math.PI * frequency * at) / length);
    if (frequency % (length / 2) === 0) return [{ signal: cos, kernel: cos, output: cos }];
    return [
      { signal: cos, kernel: cos, output: (at) => 2 * (cos(at) - sin(at)) },
      { signal: sin, kernel: sin, output: (at) => 2 * (cos(at) + sin(at)) },
      {
        signal: (at) => cos(at) + sin(at),
        kernel: (at) => cos(at) - sin(at),
        output: (at) => 2 * sin(at),
      },
    ];
  });
  return {
    signal: products.map(({ signal }) => range(length).map(signal)),
    kernel: products.map(({ kernel }) => range(taps).map(kernel)),
    output: range(length - taps + 1).map((at) => products.map(({ output }) => output(at) / length)),
  };
}

export function range(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}
