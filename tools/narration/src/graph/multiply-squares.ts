import type { GraphProto } from 'onnx-buf';
import { constantNamed, floatsOf, replaceNode } from './builder';

/** The runtime vectorises Mul, but not Pow. */
export function multiplySquares(graph: GraphProto): void {
  for (const node of graph.node.filter(({ opType }) => opType === 'Pow')) {
    const [base, exponentName] = node.input;
    const exponent = constantNamed(graph, exponentName);
    if (!base || !exponent || floatsOf(exponent).some((value) => value !== 2)) continue;
    replaceNode(graph, node, ({ op }) => op('Mul', [base, base]));
  }
}
