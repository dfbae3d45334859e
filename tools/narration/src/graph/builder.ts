import { create } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  TensorProto_DataType as DataType,
  type GraphProto,
  type NodeProto,
  NodeProtoSchema,
  type TensorProto,
  TensorProtoSchema,
} from 'onnx-buf';

/** A list of integers, one integer, or one float. */
type Attribute = number[] | bigint | number;

/** Each function adds a value to the graph and returns its name. */
export interface Builder {
  op(opType: string, inputs: string[], attributes?: Record<string, Attribute>): string;
  floats(values: ArrayLike<number>, dims: number[]): string;
  ints(values: number[], dims?: number[]): string;
}

/** Puts in a node's place the nodes that `build` makes. The last of them takes over its output. */
export function replaceNode(graph: GraphProto, old: NodeProto, build: (add: Builder) => void) {
  const nodes: NodeProto[] = [];
  let count = 0;
  const newName = () => `${old.output[0]}/${count++}`;
  const constant = (dataType: DataType, data: ArrayBufferView<ArrayBuffer>, shape: number[]) => {
    const [name, dims, rawData] = [newName(), shape.map(BigInt), new Uint8Array(data.buffer)];
    graph.initializer.push(create(TensorProtoSchema, { name, dataType, dims, rawData }));
    return name;
  };

  build({
    op(opType, input, attributes = {}) {
      const attribute = Object.entries(attributes).map(toAttribute);
      const name = newName();
      nodes.push(create(NodeProtoSchema, { name, opType, input, attribute, output: [name] }));
      return name;
    },
    floats: (values, dims) => constant(DataType.FLOAT, new Float32Array(values), dims),
    ints: (values, dims = [values.length]) =>
      constant(DataType.INT64, BigInt64Array.from(values, BigInt), dims),
  });
  for (const last of nodes.slice(-1)) last.output = old.output;
  graph.node = graph.node.flatMap((node) => (node === old ? nodes : node));
}

function toAttribute([name, value]: [string, Attribute]) {
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value.map(BigInt) };
  if (typeof value === 'bigint') return { name, type: AttributeType.INT, i: value };
  return { name, type: AttributeType.FLOAT, f: value };
}

/** Drops the nodes and weights that no output needs any more. */
export function prune(graph: GraphProto): void {
  const needed = new Set(graph.output.map(({ name }) => name));
  const isNeeded = ({ output }: NodeProto) => output.some((name) => needed.has(name));
  for (const node of graph.node.toReversed()) {
    if (isNeeded(node)) for (const name of node.input) needed.add(name);
  }
  graph.node = graph.node.filter(isNeeded);
  graph.initializer = graph.initializer.filter(({ name }) => needed.has(name));
}

export function constantNamed(graph: GraphProto, name?: string): TensorProto | undefined {
  return graph.initializer.find((tensor) => tensor.name === name);
}

export function floatsOf({ rawData, floatData }: TensorProto): Float32Array {
  // The bytes are copied, as they may not lie at a multiple of four in the model's file.
  return floatData.length
    ? new Float32Array(floatData)
    : new Float32Array(new Uint8Array(rawData).buffer);
}
