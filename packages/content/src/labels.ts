import { failOn, type Problem } from './content-error';

/** Where one sentence, or one phrase of a du'a, lies in a recording. */
export interface Label {
  startMs: number;
  endMs: number;
  line: number;
}

const TIMES = /^\s*(?<start>\d+(?:[.,]\d+)?)\s+(?<end>\d+(?:[.,]\d+)?)(?:\s|$)/;
// Audacity adds a line that begins with a backslash under a label that has a frequency range.
const NOT_A_LABEL = /^\s*(?:\\\s[\s\d.,-]*)?$/;

/** Reads Audacity's label export. Labels pair with the script by order, so their text is free. */
export function parseLabels(text: string, file: string): Label[] {
  const labels: Label[] = [];
  const problems: Problem[] = [];
  text.split('\n').forEach((row, index) => {
    if (NOT_A_LABEL.test(row)) return;
    const line = index + 1;
    const { start, end } = TIMES.exec(row)?.groups ?? {};
    if (!start || !end) {
      const message = 'a label is its start and end in seconds, then any text, with tabs between';
      problems.push({ file, line, message });
      return;
    }
    const label = { startMs: toMs(start), endMs: toMs(end), line };
    const message = misplacement(label, labels.at(-1));
    if (message) problems.push({ file, line, message });
    labels.push(label);
  });
  failOn(problems);
  return labels;
}

function toMs(seconds: string): number {
  return Math.round(Number(seconds.replace(',', '.')) * 1000);
}

function misplacement(label: Label, previous: Label | undefined): string | undefined {
  if (label.endMs <= label.startMs) {
    return 'this label must end after it starts; select the speech, then add the label';
  }
  if (previous && label.startMs < previous.endMs) {
    return `this label starts before the one on line ${previous.line} ends`;
  }
  return undefined;
}
