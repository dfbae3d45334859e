const ONES = ['three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
const TENS = ['thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];
/** Both lists start at three: smaller digits make a sum that a child can do in their head. */
const FIRST_DIGIT = 3;

export interface GrownUpQuestion {
  text: string;
  answer: number;
}

export function makeQuestion(random: () => number = Math.random): GrownUpQuestion {
  const factor = () => {
    const tens = Math.floor(random() * TENS.length);
    const ones = Math.floor(random() * ONES.length);
    return {
      words: `${TENS[tens]}-${ONES[ones]}`,
      value: (tens + FIRST_DIGIT) * 10 + ones + FIRST_DIGIT,
    };
  };
  const [a, b] = [factor(), factor()];
  return { text: `What is ${a.words} times ${b.words}?`, answer: a.value * b.value };
}

/** Reads "1,548", and the digits of Arabic, Persian and Urdu keypads. */
export function isRightAnswer(question: GrownUpQuestion, typed: string): boolean {
  const digits = typed
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\s,.\u066c]/g, '');
  return digits === String(question.answer);
}
