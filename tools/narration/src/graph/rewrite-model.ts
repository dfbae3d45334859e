import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema, ValueInfoProtoSchema } from 'onnx-buf';
import { prune } from './builder';
import { fuseNorms } from './fuse-norms';
import { multiplySquares } from './multiply-squares';
import { tileConvolutions } from './tile-convolutions';

/** The node at which the model has decided how many frames each token lasts. */
export const DURATIONS = '/encoder/Clip_output_0';
/** Nearly all the work is here. Before it, a change in rounding would shift the pitch's phase. */
export const VOCODER = '/decoder/decoder/generator/';

/** Kokoro's ONNX file, changed to report its durations and to make the same sound for less CPU. */
export function rewriteModel(file: Uint8Array): Uint8Array {
  const model = fromBinary(ModelProtoSchema, file);
  const { graph } = model;
  if (!graph) throw new Error('The model is damaged. Delete tools/narration/.cache/models.');
  graph.output.push(create(ValueInfoProtoSchema, { name: DURATIONS }));
  fuseNorms(graph, VOCODER);
  multiplySquares(graph);
  tileConvolutions(graph);
  prune(graph);
  return toBinary(ModelProtoSchema, model);
}
