import { expect } from '@playwright/test';
import { bedtimeTours } from './bedtime-tours';
import { downloadTours } from './download-tours';
import { type Fanoos, YUSUF } from './fanoos';
import { findingTours } from './finding-tours';
import { answerGrownUpQuestion } from './grown-up';
import { storeTours } from './store-tours';
import { voiceTours } from './voice-tours';

const BIG_FAMILY = [
  { name: 'Abdurrahman Muhammad', avatar: 'camel', dailyLimitMin: 240 },
  { name: 'فاطمة الزهراء', avatar: 'rabbit', age: 8 },
  { name: 'WWWWWWWWWWWWWWWWWWWW', avatar: 'owl' },
  ...['lamb', 'turtle', 'fox', 'bee'].map((avatar, index) => ({
    name: ['Zayd', 'Maryam', 'Idris', 'Hana'][index],
    avatar,
  })),
  YUSUF,
];

/** Walks that between them stop at every screen and state. Screenshots and axe both take them. */
export const tours: Record<
  string,
  (app: Fanoos, see: (name: string) => Promise<void>) => Promise<void>
> = {
  async 'first run'(app, see) {
    await app.page.goto('/');
    await expect(app.heading('Fanoos')).toBeVisible();
    await see('welcome');
    await app.tap('Set up for your family', '1', '2');
    await see('choose-pin');
    await app.tap('3', '4');
    await app.enterPin('9999');
    await see('choose-pin-mismatch');
    await app.enterPin();
    await app.enterPin();
    await app.tap('Save');
    await see('first-child');
    await app.role('textbox', 'Name').fill('Amina');
    await app.tap('Save');
    await see('profile-picker');
    await app.tap('Amina');
    await see('home-little-new');
    await app.openParentZone();
    await see('parent-zone-new');
    await app.tap(/^Downloads/);
    await see('downloads-empty');
  },

  async 'little child'(app, see) {
    await app.start({ hasHistory: true });
    await see('home-little');
    await app.tap('Women in Islam');
    await see('story-list');
    await app.tap('Back');
    await app.playStory('Sulayman and the Little Ant');
    await app.scrubTo(0.42);
    await app.tap(/^Sleep timer/);
    await see('sleep-timer');
    await app.choose('15 min');
    await app.tap(/^Sounds/);
    await app.choose('Rain');
    await see('ambience');
    await app.tap('Close');
    await see('player');
    await app.tap('Chapters');
    await see('chapters');
    await app.tap('Close', 'Close player', 'Back');
    await app.role('tab', 'Soundscapes').click();
    await app.tap('Fireplace');
    await app.expectSound();
    await see('soundscapes');
    await app.tap('Open Fireplace');
    await see('player-soundscape');
  },

  ...bedtimeTours,
  ...findingTours,
  ...voiceTours,

  async duas(app, see) {
    await app.start({ subscription: 'yearly' });
    await app.role('tab', 'Du’as').click();
    await see('duas');
    await app.tap('When I lie down');
    await app.role('switch', 'Learned').click();
    await app.role('switch', 'Say it with me').click();
    await app.expectSound();
    await see('dua');
    await app.tap('Back', 'In Allah’s care');
    await see('dua-longest');
  },

  async reader(app, see) {
    await app.start({ children: [YUSUF], hasHistory: true });
    await see('home-reader');
    await app.openStory('Bilal and the First Adhan');
    await see('story');
    await app.tap('Play');
    await app.expectSound();
    await app.scrubTo(0.02);
    await see('read-along');
    await app.tap(/^Text size/);
    await see('read-along-large');
    await app.page.goto('/nowhere');
    await expect(app.heading('Nothing is here')).toBeVisible();
    await see('not-found');
  },

  async parent(app, see) {
    await app.start({ children: [{ dailyLimitMin: 30 }, YUSUF], hasHistory: true });
    await app.tap('Parent Zone');
    await see('pin-pad');
    await app.enterPin();
    await see('parent-zone');
    await app.tap(/^Weekly report/);
    await see('report');
    await app
      .button(/^Sulayman/)
      .first()
      .click();
    await see('story-notes');
    await app.tap('Back', 'Back', /^Amina, 5/);
    await see('edit-child');
    await app.button('Delete profile').scrollIntoViewIfNeeded();
    await see('edit-child-limits');
    await app.tap('Delete profile');
    await see('delete-child');
    await app.tap('Keep', 'Back', /^About/);
    await see('about');
    await app.tap('Back', /^Change PIN/);
    await see('change-pin');
    await app.tap('Back', /^Delete all data/);
    await see('delete-all-data');
    await app.tap('Back');
    await app.page.emulateMedia({ colorScheme: 'dark' });
    await see('parent-zone-night');
  },

  async premium(app, see) {
    await app.start({ store: 'unreachable' });
    await app.askForLockedStory();
    await see('paywall-unavailable');
    await app.set({ store: 'healthy', isDiskFull: true });
    await app.tap('Try again');
    await see('paywall');
    await app.tap('Terms');
    await see('terms');
    await app.tap('Back', /^Buy/, 'Confirm', 'Download');
    await expect(app.text('Not enough storage')).toBeVisible();
    await see('download-failed');
    await app.set({ isDiskFull: false });
    await app.tap('Download');
    await expect(app.button('Downloaded')).toBeVisible();
    await see('story-downloaded');
    await app.tap('Back');
    await app.openParentZone();
    await app.tap(/^Downloads/);
    await see('downloads');
    await app.tap('Back', /^Subscription/);
    await see('subscription');
    await app.tap('Back', 'Done');
    await app.setOffline(true);
    await expect(app.text('Offline')).toBeVisible();
    await see('home-offline');
  },

  ...downloadTours,
  ...storeTours,

  async limits(app, see) {
    await app.start({ children: [{}, YUSUF], hasHistory: true });
    await app.openParentZone();
    await app.tap(/^Amina, 5/, 'More time', 'Save');
    await see('parent-zone-at-limit');
    await app.tap('Done');
    await see('limit-reached');
    await app.tap('Parent Zone', 'Forgot PIN?');
    await see('forgot-pin');
    await answerGrownUpQuestion(app);
    await see('forgot-pin-confirm');
    await app.tap('Back');
    for (let tries = 0; tries < 5; tries++) await app.enterPin('0000');
    await see('pin-locked');
  },

  async 'big family'(app, see) {
    await app.start({ children: BIG_FAMILY, hasHistory: true });
    await see('home-long-name');
    await app.tap('Switch child');
    await see('profile-picker-eight');
    await app.openParentZone();
    await app.choose('فاطمة الزهراء');
    await see('parent-zone-eight');
    await app.tap(/^Yusuf, 9/, 'More time', 'Save', 'Done', 'Yusuf, resting', 'Ask a grown-up');
    await app.enterPin();
    await app.button(/^Switch to WWW/).scrollIntoViewIfNeeded();
    await see('limit-choices-eight');
  },

  async 'host trouble'(app, see) {
    await app.start({ children: [YUSUF], host: 'error' });
    await expect(app.heading('Connect once to load stories')).toBeVisible();
    await see('connect-once');
    await app.set({ host: 'hanging' });
    await app.page.reload();
    await expect(app.heading('Lighting the lantern')).toBeVisible();
    await see('loading');
    await app.set({ host: 'healthy' });
    await app.page.reload();
    await app.breakHost('media/**/*.{m4a,json}');
    await app.openStory('Nuh and the Great Ship');
    await app.tap('Play');
    await expect(app.button('Retry')).toBeVisible();
    await see('player-error');
  },
};
