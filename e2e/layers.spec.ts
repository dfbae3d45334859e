import { YUSUF } from './support/fanoos';
import { expect, test } from './support/fixtures';

const layers = [
  {
    age: 4,
    own: 'Little',
    shelves: ['Continue', 'Stories for you', 'For young readers'],
    other: 'Nuh and the Great Ship',
  },
  {
    age: 9,
    own: 'Reader',
    shelves: ['Continue', 'For young readers', 'For little ones'],
    other: 'Sulayman and the Little Ant',
  },
];

for (const { age, own, shelves, other } of layers) {
  test(`a ${age}-year-old gets the ${own} Home, order and read-along, and can reach the other layer`, async ({
    app,
  }) => {
    await app.start({ children: [{ age }] });
    await expect(app.heading(/^(?!Stories about)/)).toHaveText([
      'Amina',
      ...shelves,
      'More stories',
    ]);
    await app.tap('Sahabah');
    const tiles = app.button(/ min/);
    await expect(tiles.nth(0)).toHaveAccessibleName(new RegExp(`, ${own}, .*min$`));
    await expect(tiles.nth(1)).toHaveAccessibleName(/min$/);
    await expect(app.button(/Locked$/).first()).toHaveAccessibleName(
      new RegExp(`, ${own}, .*Locked$`),
    );
    await app.tap('Back');
    await app.playStory(other);
    await expect(app.role('switch', 'Read along')).toBeChecked({ checked: own === 'Reader' });
  });
}

test('a change of age or layer takes effect', async ({ app }) => {
  await app.start();
  for (const [choice, shelf] of [
    ['9', 'For little ones'],
    ['Little', 'Stories for you'],
  ]) {
    await app.openParentZone();
    await app.tap(/^Amina, /);
    await app.choose(choice);
    await app.tap('Save', 'Done');
    await expect(app.heading(shelf)).toBeVisible();
  }
});

test('text size is remembered for each child, and Full and Micro keep their own progress', async ({
  app,
  page,
}) => {
  await app.start({ children: [YUSUF, { age: 8 }] });
  await app.playStory('Nuh and the Great Ship');
  await app.tap('Text size, medium', 'Pause');
  await app.scrubTo(0.4);
  await app.tap('Close player');
  await expect(app.text(/min · (39|40|41)%/)).toBeVisible();
  await app.choose('Micro');
  await expect(app.text(/%/)).toHaveCount(0);

  await page.reload();
  await app.tap('Play');
  await expect(app.button('Text size, large')).toBeVisible();
  await page.goto('/profiles');
  await app.tap('Amina');
  await app.playStory('Nuh and the Great Ship');
  await expect(app.button('Text size, medium')).toBeVisible();
});
