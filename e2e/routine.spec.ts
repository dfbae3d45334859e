import fc from 'fast-check';
import { EVENING, holdTheLantern, meanGrey } from './support/bedtime-tours';
import { expect, test } from './support/fixtures';

const volumeOf = (app) => async () => (await app.sounds())[0]?.volume;

test('bedtime is one tap and another story two more; its rain follows the slider and the tile', async ({
  app,
  page,
}) => {
  await app.start({ catalog: 'fixed', children: [{ age: 9 }] });
  await app.setClock(EVENING);
  await app.tap('Another story', 'The Gift', 'Play bedtime');
  await expect(app.role('region', 'Du’a text')).toContainText('Bismillāh');
  await expect(app.role('switch', 'Read along')).not.toBeChecked();
  await app.tap('Next');
  await expect(app.button('Step 2 of 3, The Gift')).toBeVisible();
  await expect(app.button('Sleep timer, 30 min left')).toBeVisible();

  await app.tap('Close player');
  await app.role('tab', 'Soundscapes').click();
  await app.role('slider', 'Soundscape volume').focus();
  await page.keyboard.press('ArrowLeft');
  await expect.poll(volumeOf(app)).toBe(0.3);
  await app.tap('Rain, Playing', 'Rain');
  await expect.poll(volumeOf(app)).toBe(0.3);

  await app.tap('Open Rain', 'Pause');
  await app.setClock('2027-01-07T20:00:00Z');
  await expect(app.button(/^Play/)).toHaveAccessibleName('Play bedtime');
});

test('lights out is black, ignores 200 taps, and Back to sleep leads straight into it', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.start({ catalog: 'fixed' });
  await app.setClock(EVENING);
  await app.tap('Play bedtime', /^Step 3/, /^Sleep timer/);
  await app.set({ speed: 8 });
  await expect(app.button('Wake the screen')).toBeAttached();
  await app.set({ speed: 1 });
  await expect(app.role('button')).toHaveCount(1);

  const spots = fc.sample(fc.noBias(fc.tuple(fc.nat(319), fc.nat(567))), {
    seed: 1448,
    numRuns: 200,
  });
  for (const [x, y] of spots) await page.mouse.click(x, y);
  expect(await meanGrey(app)).toBeLessThanOrEqual(3);
  expect(await app.sounds()).toMatchObject([{ loop: true, volume: 0.4 }]);

  await holdTheLantern(app);
  await app.tap('Pause');
  await app.setClock('2027-01-07T02:00:00Z');
  await expect(app.role('tab')).toHaveCount(0);
  await app.tap('Back to sleep');
  await expect(app.text('Hold the lantern to wake')).toBeVisible();
  await expect.poll(volumeOf(app)).toBe(0.2);
  await holdTheLantern(app);
  await app.tap('Close player', 'Stories and sounds');
  await expect(app.heading('It’s bedtime')).toBeVisible();
});

test('a parent’s changes outlast the gate shutting, and become that child’s bedtime', async ({
  app,
  page,
}) => {
  await app.start({ catalog: 'fixed' });
  await app.setClock(EVENING);
  await app.openParentZone();
  await app.tap(/^Amina’s bedtime/, 'Move down: A du’a to learn', /^Rain/);
  await app.choose('All night');
  await app.choose('Wind');
  await app.tap('Done', /^A story/);
  await app.choose('Sahabah');
  await app.choose(/^The Well/);
  await app.tap('Done');
  await app.setVisibility('hidden');
  await app.setVisibility('visible');
  await app.enterPin();
  await expect(app.button(/^The Well Locked/)).toBeVisible();
  await app.tap('Back', 'Keep editing', 'Save', 'Done');

  await page.reload();
  await expect(app.role('group', 'Tonight: The Milk, When I lie down, Wind')).toBeVisible();
  await expect(app.text(/all\snight/)).toBeVisible();
});
