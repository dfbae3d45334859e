import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ swift, kotlin });

/** The parser recovers from a missing token by inventing one of no width. */
function faults(node) {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) {
    return [`line ${start.line + 1}: ${node.kind()} ${node.text()}`];
  }
  return node.children().flatMap(faults);
}

export const syntaxFaults = (language, source) => faults(parse(language, source).root());
