const DIGITS = { th: 3, fo: 4, fi: 5, si: 6, se: 7, ei: 8, ni: 9 };

export async function answerGrownUpQuestion(app) {
  const question = await app.text(/^What is/).textContent();
  const [a, b] = [...question.matchAll(/(\w\w)\w+-(\w\w)/g)].map(
    ([, tens, ones]) => 10 * DIGITS[tens] + DIGITS[ones],
  );
  await app.role('textbox', 'Answer').fill(String(a * b));
  await app.tap('Continue');
}
