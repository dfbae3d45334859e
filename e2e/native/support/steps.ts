import type { Phone } from './phone';

export const enterPin = (phone: Phone, pin = '1234') => phone.tap(...pin);

/** The real first run, which ends on Amina's Home. */
export async function setUp(phone: Phone, { age = 5, hasTenMinuteLimit = false } = {}) {
  await phone.tap('Set up for your family');
  await enterPin(phone);
  await enterPin(phone);
  await phone.type('Name', 'Amina');
  await phone.touch('radio', String(age));
  if (hasTenMinuteLimit) await phone.tap('More time');
  await phone.tap('Save', 'Amina');
}

export async function openParentZone(phone: Phone) {
  await phone.tap(/^Parent Zone/);
  await enterPin(phone);
}

/** Takes an id from `dev/stand-ins/fixed-catalog.ts`, and ends on the player. */
export async function playStory(phone: Phone, id = 'ship') {
  await phone.followLink(`/story/${id}`);
  await phone.tap('Play');
}

export async function addRain(phone: Phone) {
  await phone.tap(/^Sounds/);
  await phone.touch('radio', 'Rain');
  await phone.tap('Close');
}
