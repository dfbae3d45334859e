import fc from 'fast-check';
import { Phone } from '@/test/phone';
import { isRightAnswer, makeQuestion } from './grown-up-question';

const isOpen = (phone) => phone.app.gate.state.getState().isOpen;

async function miss(phone, times) {
  for (let tries = 0; tries < times; tries++) await phone.app.gate.tryPin('0000');
}

test('five misses lock the pad for 60 s, across relaunches', async () => {
  const phone = await Phone.withFamily();
  await miss(phone, 3);
  await phone.launch();
  await miss(phone, 2);
  await phone.pass(30);
  await phone.launch();
  await phone.pass(29);
  expect(await phone.app.gate.tryPin('1234')).toBe('locked');
  await phone.pass(1);
  expect(await phone.app.gate.tryPin('1234')).toBe('right');
  expect(isOpen(phone)).toBe(true);
});

test('the phone’s clock neither ends a running lock nor stretches one', async () => {
  const phone = await Phone.withFamily();
  await miss(phone, 5);
  phone.clock.setTime('2028-01-01');
  await phone.pass(2);
  expect(await phone.app.gate.tryPin('1234')).toBe('locked');

  phone.clock.setTime('2020-01-01');
  await phone.launch();
  await phone.pass(60);
  await phone.launch();
  expect(await phone.app.gate.tryPin('1234')).toBe('right');
});

test('missed grown-up questions count toward the lock, and a right one clears nothing', async () => {
  const phone = await Phone.withFamily();
  const question = makeQuestion();
  await miss(phone, 4);
  expect(await phone.app.gate.tryAnswer(question, String(question.answer))).toBe(true);
  expect(isOpen(phone)).toBe(false);
  expect(await phone.app.gate.tryAnswer(question, '7')).toBe(false);
  expect(phone.app.gate.lockSecondsLeft.getState()).toBe(60);
});

test('the question is in words, and its answer can be typed as people type it', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }), (random) => {
      const question = makeQuestion(() => random);
      expect(question.text).toMatch(/^What is [a-z]+-[a-z]+ times [a-z]+-[a-z]+\?$/);
      for (const locale of ['en', 'de', 'ar-EG', 'fa']) {
        expect(isRightAnswer(question, ` ${question.answer.toLocaleString(locale)} `)).toBe(true);
      }
    }),
    { seed: 7 },
  );
});

test('the gate shuts after two idle minutes and in the background, except under the store’s sheet', async () => {
  const phone = await Phone.withFamily();
  const { gate } = phone.app;
  await gate.tryPin('1234');
  await phone.pass(119);
  gate.noteActivity();
  await phone.pass(119);
  expect(isOpen(phone)).toBe(true);
  await phone.pass(1);
  expect(isOpen(phone)).toBe(false);

  await gate.tryPin('1234');
  await gate.holdOpenDuring(async () => {
    phone.background.fire();
    await phone.pass(100);
    phone.foreground.fire();
  });
  expect(isOpen(phone)).toBe(true);
  phone.background.fire();
  expect(isOpen(phone)).toBe(false);
});

test('a right PIN that lands after the parent has left opens nothing', async () => {
  const phone = await Phone.withFamily();
  const checking = phone.app.gate.tryPin('1234');
  phone.background.fire();
  await checking;
  expect(isOpen(phone)).toBe(false);
});

test('a PIN is replaced only through the open gate, and is never stored', async () => {
  const phone = await Phone.withFamily();
  expect(await phone.app.gate.setPin('8642')).toBe(false);
  const hashes = new Set();
  for (const oldPin of ['1234', '8642']) {
    await phone.app.gate.tryPin(oldPin);
    expect(await phone.app.gate.setPin('8642')).toBe(true);
    hashes.add(JSON.parse(phone.secrets.data.get('parent-pin')).data.pinHash);
  }
  expect(hashes.size).toBe(2);
  expect([...phone.storage.data, ...phone.secrets.data].join()).not.toMatch(/[":]8642[",}]/);
});

test('a secure store that can’t be read never means "no PIN"', async () => {
  const phone = await Phone.withFamily();
  phone.secrets.fails = () => true;
  const { gate } = await phone.launch();
  expect(gate.state.getState()).toEqual({ hasPin: true, isOpen: false });
  expect(await gate.tryPin('1234')).toBe('unreadable');
  phone.secrets.fails = () => false;
  expect(await gate.tryPin('1234')).toBe('right');
});

test('a PIN left by an earlier install is dropped; a lost one leaves the children', async () => {
  const reinstalled = await Phone.withFamily();
  reinstalled.storage.data.clear();
  expect((await reinstalled.launch()).stage.getState()).toBe('welcome');

  const keyless = await Phone.withFamily();
  keyless.secrets.data.clear();
  const { gate, stage } = await keyless.launch();
  expect(gate.state.getState()).toEqual({ hasPin: false, isOpen: false });
  expect(stage.getState()).toBe('listening');
});

test('a PIN set offline survives a relaunch before the first child is added', async () => {
  const phone = new Phone();
  phone.switches.setState({ host: 'offline' });
  await (await phone.launch()).gate.setPin('1234');
  expect((await phone.launch()).stage.getState()).toBe('first-child');
});

test('a store sheet left open for hours ends at a shut gate', async () => {
  const phone = await Phone.withFamily();
  await phone.app.gate.tryPin('1234');
  await phone.app.gate.holdOpenDuring(async () => phone.clock.advance(8 * 3_600_000));
  expect(isOpen(phone)).toBe(false);
});

const breakages = {
  'always throws': (phone) => Object.assign(phone.secrets, { fails: () => true }),
  'holds a garbled PIN': (phone) => phone.secrets.data.set('parent-pin', '{"v":1,"da'),
};

describe.each(Object.keys(breakages))('a secure store that %s', (how) => {
  const hasPinAtLaunch = async (phone) => (await phone.launch()).gate.state.getState().hasPin;

  test('leads to a new PIN at the third foreground launch, with the data kept', async () => {
    const phone = await Phone.withFamily();
    breakages[how](phone);
    const seen = [];
    for (phone.isInForeground of [true, false, false, true, true]) {
      seen.push(await hasPinAtLaunch(phone));
    }
    expect(seen).toEqual([true, true, true, true, false]);
    expect(await phone.app.gate.setPin('8642')).toBe(true);

    for (const _launch of [1, 2, 3]) expect(await hasPinAtLaunch(phone)).toBe(true);
    expect(await phone.app.gate.tryPin('1234')).toBe('wrong');
    expect(await phone.app.gate.tryPin('8642')).toBe('right');
    expect(phone.app.stage.getState()).toBe('listening');
  });

  test('lets a fresh install through its first run', async () => {
    const phone = new Phone();
    breakages[how](phone);
    for (const _launch of [1, 2]) expect((await phone.launch()).stage.getState()).toBe('welcome');
    expect(await phone.app.gate.setPin('8642')).toBe(true);

    phone.secrets.fails = () => false;
    expect(await (await phone.launch()).gate.tryPin('8642')).toBe('right');
    expect([...phone.storage.data.values()].join()).not.toContain('pinHash');
  });
});

test('one good read starts the count of failed launches again', async () => {
  const phone = await Phone.withFamily();
  for (const fails of [true, true, false, true, true]) {
    phone.secrets.fails = () => fails;
    expect((await phone.launch()).gate.state.getState().hasPin).toBe(true);
  }
});
