import { Phone } from '@/test/phone';

test('a picture that the host has lost is asked for three more times, and then left alone', async () => {
  const phone = (await Phone.withFamily()).streamOnly();
  const { round, noteFailure } = phone.app.pictureRetries;
  phone.requests = [];
  round.subscribe(noteFailure);
  void noteFailure();
  await phone.pass(120);
  expect(round.getState()).toBe(3);
  expect(phone.requests).toHaveLength(3);
});
