import type { GraphProto } from 'onnx-buf';
import { constantNamed, floatsOf, replaceNode } from './builder';

/**
 * Turns `scale × (x − mean) / √(variance + ε) + shift`, which the model spells out in seven passes
 * over the signal, into one operator. Only nodes whose names begin with `scope` are changed.
 */
export function fuseNorms(graph: GraphProto, scope: string): void {
  const makers = new Map(graph.node.map((node) => [node.output[0], node]));
  const inputsOf = (opType: string, value?: string) => {
    const maker = makers.get(value);
    return maker?.opType === opType ? maker.input : [];
  };

  for (const node of graph.node.filter(({ name }) => name.startsWith(scope))) {
    const [scaled, shift] = inputsOf('Add', node.output[0]);
    const [scale, normal] = inputsOf('Mul', scaled);
    const [centred, deviation] = inputsOf('Div', normal);
    const [signal, mean] = inputsOf('Sub', centred);
    const [, epsilonName] = inputsOf('Add', inputsOf('Sqrt', deviation)[0]);
    const constant = constantNamed(graph, epsilonName);
    if (!signal || !scale || !shift || !constant) continue;
    if (inputsOf('ReduceMean', mean)[0] !== signal) continue;

    const [epsilon = 0] = floatsOf(constant);
    replaceNode(graph, node, ({ op, ints }) => {
      const perChannel = [scale, shift].map((value) => op('Reshape', [value, ints([-1])]));
      op('InstanceNormalization', [signal, ...perChannel], { epsilon });
    });
  }
}
