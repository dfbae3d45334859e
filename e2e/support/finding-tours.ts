import { expect } from '@playwright/test';
import { type Fanoos, PREMIUM_STORY, YUSUF } from './fanoos';

/** The published stories, gathered and dated by the tour, so that it needs no others. */
async function gatherStories(app: Fanoos) {
  const manifest = await app.manifest();
  const story = (id: string) => manifest.stories.find((known) => known.id === id);
  const storyIds = ['sulayman-ants', 'nuh-ship', 'hajar-zamzam', 'yunus-fish', 'muhammad-camel'];
  manifest.collections = ['Animals', 'Five Nights'].map((title, index) => ({
    id: `gathered-${index}`,
    title,
    summary: 'A tiny ant, a great fish and a tired camel.',
    picturePath: story(storyIds[3 + index]).coverPath,
    storyIds,
    isSeries: index === 1,
  }));
  story('fatimah-gift').addedOn = '2027-01-07';
  for (const id of ['nuh-ship', 'sulayman-ants']) story(id).taleId = 'gathered';
  await app.publish(manifest);
}

export const findingTours = {
  async 'finding a story'(app: Fanoos, see) {
    await gatherStories(app);
    await app.start({ children: [{}, YUSUF], hasHistory: true });
    await app.setClock('2027-01-07T13:00:00Z');
    await app.tap(/^Fatimah.*, New, /);
    await app.role('switch', 'Favourite').click();
    await app.tap('Back');
    await expect(app.button(/, New, /)).toHaveCount(0);
    await app.heading('Again').scrollIntoViewIfNeeded();
    await see('home-again');
    await app.tap('Animals');
    await see('collection');
    await app.tap('Play all', /^Step 2 of 3, Nuh/);
    await app.expectChapter('nuh-ship');
    await see('play-all');

    await app.tap('Close player', 'Back', 'Switch child', 'Yusuf', /^Five Nights/);
    await expect(app.button('Night 1')).toBeVisible();
    await see('series');
    await app.tap('Back', 'Search');
    await see('search');
    await app.role('searchbox').fill('dinosaur');
    await see('search-nothing');
    await app.role('searchbox').fill('Nooh');
    await see('search-results');
    await app.tap(/^Nuh and the Great Ship/);
    await app.button(/^Sulayman/).scrollIntoViewIfNeeded();
    await see('other-tellings');
  },

  async 'the parent’s library'(app: Fanoos, see) {
    await app.start({ children: [{}, YUSUF] });
    await app.openParentZone();
    await app.tap(/^Library/);
    await see('library');
    await app.tap(/^Nuh and the Great Ship/);
    await app.role('switch', /^Hide from Amina/).click();
    await see('library-story');
    await app.tap(/Micro/);
    await expect(app.role('region', 'Story text')).toContainText('Nuh');
    await see('library-text');
    await app.tap('Close', 'Back');
    await app.choose('Hidden');
    await expect(app.button(/Hidden from Amina$/)).toHaveCount(1);
    await see('library-hidden');
    await app.choose('Du’as');
    await app.tap(/^When I lie down/);
    await see('library-dua');
    await app.tap('Close');

    await app.role('searchbox').fill(PREMIUM_STORY);
    await app.tap(new RegExp(`^${PREMIUM_STORY}.*Premium$`), 'Hear 30 seconds');
    await app.expectSound();
    await see('library-preview');
    await app.setVisibility('hidden');
    await app.expectSilence();
    await app.page.goto('/story/nuh-ship');
    await expect(app.heading('Nothing is here')).toBeVisible();
  },
};
