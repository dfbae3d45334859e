import { create, toBinary } from '@bufbuild/protobuf';
import {
  GraphProtoSchema,
  ModelProtoSchema,
  NodeProtoSchema,
  TensorProto_DataType,
} from 'onnx-buf';
import { type Builder, replaceNode } from './builder';
import { range } from './fourier-tiles';
import type { Weights } from './safetensors';

// The sizes of wav2vec 2.0 Base.
const STRIDES = [5, 2, 2, 2, 2, 2, 2];
const POSITIONS = { taps: 128, groups: 16n };
const [LAYERS, HEADS, WIDTH] = [12, 12, 768];

/** The recogniser as an ONNX file. Its makers publish only its weights. */
export function wav2vec2Model(weights: Weights): Uint8Array {
  const floats = { case: 'tensorType', value: { elemType: TensorProto_DataType.FLOAT } } as const;
  const whole = create(NodeProtoSchema, { output: ['logits'] });
  const graph = create(GraphProtoSchema, {
    input: [{ name: 'input_values', type: { value: floats } }],
    node: [whole],
    output: [{ name: 'logits', type: { value: floats } }],
  });
  replaceNode(graph, whole, (builder) => buildNetwork(weights, builder));
  const model = create(ModelProtoSchema, { irVersion: 9n, opsetImport: [{ version: 20n }], graph });
  return toBinary(ModelProtoSchema, model);
}

function buildNetwork(weights: Weights, { op, floats, ints }: Builder): void {
  const weight = (name: string) => {
    const { values, shape } = weights(name);
    return floats(values, shape);
  };
  const affine = (name: string) => [weight(`${name}.weight`), weight(`${name}.bias`)] as const;
  const norm = (value: string, name: string) => op('LayerNormalization', [value, ...affine(name)]);
  const linear = (value: string, name: string) => {
    const [matrix, bias] = affine(name);
    return op('Add', [op('MatMul', [value, op('Transpose', [matrix])]), bias]);
  };
  const gelu = (value: string) => op('Gelu', [value]);
  const swapTimeAndChannels = (value: string) => op('Transpose', [value], { perm: [0, 2, 1] });

  const downsample = (signal: string, stride: number, index: number) => {
    const name = `wav2vec2.feature_extractor.conv_layers.${index}`;
    const filtered = op('Conv', [signal, weight(`${name}.conv.weight`)], { strides: [stride] });
    if (index > 0) return gelu(filtered);
    return gelu(op('InstanceNormalization', [filtered, ...affine(`${name}.layer_norm`)]));
  };

  const addPositions = (frames: string, name: string) => {
    const direction = weight(`${name}.weight_v`);
    const unit = op('Div', [direction, op('ReduceL2', [direction, ints([0, 1])])]);
    const kernel = op('Mul', [unit, weight(`${name}.weight_g`)]);
    const positions = op('Conv', [swapTimeAndChannels(frames), kernel, weight(`${name}.bias`)], {
      group: POSITIONS.groups,
      pads: [POSITIONS.taps / 2, POSITIONS.taps / 2 - 1],
    });
    return op('Add', [frames, swapTimeAndChannels(gelu(positions))]);
  };

  const attend = (frames: string, name: string) => {
    const heads = (role: string, perm: number[]) => {
      const projected = linear(frames, `${name}.${role}_proj`);
      return op('Transpose', [op('Reshape', [projected, ints([0, 0, HEADS, -1])])], { perm });
    };
    const scores = op('MatMul', [heads('q', [0, 2, 1, 3]), heads('k', [0, 2, 3, 1])]);
    const shares = op('Softmax', [op('Div', [scores, floats([Math.sqrt(WIDTH / HEADS)], [])])]);
    const mixed = op('MatMul', [shares, heads('v', [0, 2, 1, 3])]);
    const byFrame = op('Transpose', [mixed], { perm: [0, 2, 1, 3] });
    return linear(op('Reshape', [byFrame, ints([0, 0, WIDTH])]), `${name}.out_proj`);
  };

  const transform = (frames: string, index: number) => {
    const name = `wav2vec2.encoder.layers.${index}`;
    const attended = op('Add', [frames, attend(frames, `${name}.attention`)]);
    const normal = norm(attended, `${name}.layer_norm`);
    const wide = gelu(linear(normal, `${name}.feed_forward.intermediate_dense`));
    const narrow = linear(wide, `${name}.feed_forward.output_dense`);
    return norm(op('Add', [normal, narrow]), `${name}.final_layer_norm`);
  };

  const signal = op('Unsqueeze', ['input_values', ints([1])]);
  const features = swapTimeAndChannels(STRIDES.reduce(downsample, signal));
  const normal = norm(features, 'wav2vec2.feature_projection.layer_norm');
  const projected = linear(normal, 'wav2vec2.feature_projection.projection');
  const placed = addPositions(projected, 'wav2vec2.encoder.pos_conv_embed.conv');
  linear(range(LAYERS).reduce(transform, norm(placed, 'wav2vec2.encoder.layer_norm')), 'lm_head');
}
