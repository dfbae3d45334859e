import type { GraphProto, NodeProto } from 'onnx-buf';
import { type Builder, constantNamed, floatsOf, replaceNode } from './builder';
import { fourierTiles, range } from './fourier-tiles';

/** Longer tiles need fewer products for each sample, but dearer transforms and more memory. */
const TILE = 32;
/** Shorter kernels save less than the transforms cost. */
const FEWEST_TAPS = 7;

type Convolution = NonNullable<ReturnType<typeof readLongConvolution>>;

/** Does long convolutions in the frequency domain, at two products a sample in place of 7 or 11. */
export function tileConvolutions(graph: GraphProto): void {
  for (const node of graph.node.filter(({ opType }) => opType === 'Conv')) {
    const convolution = readLongConvolution(graph, node);
    if (convolution) replaceNode(graph, node, (builder) => buildTiled(convolution, builder));
  }
}

/** Only a convolution whose output has the shape of its input, [1, channels, time], is taken. */
function readLongConvolution(graph: GraphProto, node: NodeProto) {
  const [signal, weightsName, bias] = node.input;
  const weights = constantNamed(graph, weightsName);
  if (!signal || !bias || weights?.dims.length !== 3) return undefined;

  const ints = (key: string) => node.attribute.find(({ name }) => name === key)?.ints.map(Number);
  const [channels = 0, channelsIn, taps = 0] = weights.dims.map(Number);
  const [dilation = 1] = ints('dilations') ?? [];
  const [stride = 1] = ints('strides') ?? [];
  const pad = (dilation * (taps - 1)) / 2;
  const keepsLength = stride === 1 && ints('pads')?.every((each) => each === pad);
  if (taps < FEWEST_TAPS || taps >= TILE || channels !== channelsIn || !keepsLength)
    return undefined;
  return { signal, bias, weights: floatsOf(weights), channels, taps, dilation, pad };
}

function buildTiled(convolution: Convolution, { op, floats, ints }: Builder): void {
  const { signal, bias, channels, taps, dilation, pad } = convolution;
  const fourier = fourierTiles(TILE, taps);
  const [products, step] = [fourier.signal.length, fourier.output.length];
  const reshape = (value: string, shape: number[]) => op('Reshape', [value, ints(shape)]);
  const transform = (matrix: number[][], value: string) => {
    const width = matrix.flat().length / matrix.length;
    return op('MatMul', [
      floats(matrix.flat(), [matrix.length, width]),
      reshape(value, [width, -1]),
    ]);
  };

  // A dilated convolution is several plain ones, interleaved, so each span has `dilation` tiles.
  const span = step * dilation;
  const length = op('Gather', [op('Shape', [signal]), ints([2], [])]);
  const starts = op('Range', [ints([0], []), length, ints([span], [])]);
  const offsets = ints(range(TILE * dilation), [TILE, 1, dilation]);
  const rows = reshape(op('Transpose', [signal], { perm: [0, 2, 1] }), [-1, channels]);
  const padded = op('Pad', [rows, ints([pad, 0, pad + span, 0])]);
  const tiles = op('Gather', [padded, op('Add', [offsets, reshape(starts, [-1, 1])])]);

  const spectra = reshape(transform(fourier.signal, tiles), [products, -1, channels]);
  const kernels = floats(kernelSpectra(convolution, fourier.kernel), [
    products,
    channels,
    channels,
  ]);
  const filtered = transform(fourier.output, op('MatMul', [spectra, kernels]));

  const spans = reshape(filtered, [step, -1, dilation * channels]);
  const inOrder = reshape(op('Transpose', [spans], { perm: [1, 0, 2] }), [1, -1, channels]);
  const trimmed = op('Slice', [inOrder, ints([0]), reshape(length, [1]), ints([1])]);
  op('Transpose', [op('Add', [trimmed, bias])], { perm: [0, 2, 1] });
}

/** From weights as [out, in, tap] to one [in, out] matrix for each product. */
function kernelSpectra({ weights, channels, taps }: Convolution, transform: number[][]) {
  const size = channels ** 2;
  const spectra = new Float32Array(transform.length * size);
  transform.forEach((factors, product) => {
    for (let at = 0; at < size; at++) {
      const first = ((at % channels) * channels + Math.floor(at / channels)) * taps;
      spectra[product * size + at] = factors.reduce(
        (sum, factor, tap) => sum + factor * (weights[first + tap] ?? 0),
        0,
      );
    }
  });
  return spectra;
}
