// Prints what a tiny vocoder block gives before and after the rewrite. It is a script because the
// runtime refuses typed arrays from Jest's sandbox.
import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema, TensorProto_DataType } from 'onnx-buf';
import ort from 'onnxruntime-node';
import { replaceNode } from '../graph/builder';
import { range } from '../graph/fourier-tiles';
import { DURATIONS, rewriteModel, VOCODER } from '../graph/rewrite-model';

const CHANNELS = 3;
const SOUND = `${VOCODER}sound`;
/** Shorter than a kernel, exactly one tile's worth, one more, and many. */
const LENGTHS = [2, 22, 23, 301];

const noise = (count) => range(count).map((at) => Math.sin((at + count) ** 2));

function block({ op, floats, ints }) {
  const perChannel = (values) => floats(values, [1, CHANNELS, 1]);
  const mean = (value) => op('ReduceMean', [value, ints([2])]);
  const convolve = (value, [taps, dilation, stride]) => {
    const weights = floats(noise(CHANNELS ** 2 * taps), [CHANNELS, CHANNELS, taps]);
    const pad = (dilation * (taps - 1)) / 2;
    const attributes = { dilations: [dilation], pads: [pad, pad], strides: [stride] };
    return op('Conv', [value, weights, floats(noise(CHANNELS), [CHANNELS])], attributes);
  };

  const centred = op('Sub', ['signal', mean('signal')]);
  const variance = op('Add', [mean(op('Mul', [centred, centred])), floats([0.01], [])]);
  const normal = op('Div', [centred, op('Sqrt', [variance])]);
  const styled = op('Add', [op('Mul', [perChannel([1, -2, 3]), normal]), perChannel([3, 1, 2])]);
  const snake = op('Add', [styled, op('Pow', [op('Sin', [styled]), floats([2], [])])]);
  const cubed = op('Pow', [snake, floats([3], [])]);
  const tiled = convolve(convolve(cubed, [11, 1, 1]), [7, 5, 1]);
  convolve(convolve(tiled, [3, 1, 1]), [7, 1, 2]);
}

async function inspect(file) {
  const session = await ort.InferenceSession.create(file, { intraOpNumThreads: 1 });
  const sounds = [];
  for (const length of LENGTHS) {
    const signal = new ort.Tensor('float32', noise(CHANNELS * length), [1, CHANNELS, length]);
    sounds.push([...(await session.run({ signal }))[SOUND].data]);
  }
  const operators = fromBinary(ModelProtoSchema, file).graph.node.map(({ opType }) => opType);
  return { sounds, operators, outputs: session.outputNames };
}

const type = { value: { case: 'tensorType', value: { elemType: TensorProto_DataType.FLOAT } } };
const model = create(ModelProtoSchema, {
  irVersion: 9n,
  opsetImport: [{ version: 20n }],
  graph: {
    input: [{ name: 'signal', type }],
    node: [{ output: [SOUND] }, { opType: 'Round', input: ['signal'], output: [DURATIONS] }],
    output: [{ name: SOUND, type }],
  },
});
replaceNode(model.graph, model.graph.node[0], block);

const file = toBinary(ModelProtoSchema, model);
const [before, after] = [await inspect(file), await inspect(rewriteModel(file))];
console.log(JSON.stringify({ before, after }));
