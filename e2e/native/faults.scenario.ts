import { runInContext } from 'node:vm';
import { expect, test } from './support/fixtures';

test('an unknown native call, a logged error and a stray request are all faults', async ({
  phone,
}) => {
  runInContext(
    `expo.modules.ExpoCamera.takePicture();
     new expo.modules.ExpoAudio.AudioPlayer().remove();
     console.error('Logged');
     setTimeout(() => { throw new Error('Thrown'); });
     fetch('https://elsewhere.invalid/picture.svg');`,
    phone.app.realm,
  );
  await phone.pass(1);

  const faults = [...phone.device.faults].join();
  for (const word of ['takePicture', 'AudioPlayer.remove', 'Logged', 'Thrown', 'elsewhere']) {
    expect(faults).toContain(word);
  }
  phone.device.faults.clear();
});
