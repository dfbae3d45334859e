import { expect } from '@playwright/test';
import { repoPath } from '../../tools/release/expo';
import { type Fanoos, YUSUF } from './fanoos';

/** From the recorder's first screen to a take that waits to be saved. */
export async function makeTake(app: Fanoos, taps: string[]) {
  await app.tap('Record');
  for (const name of taps) {
    await expect(app.button(name)).toBeVisible();
    await app.page.waitForTimeout(2000);
    await app.tap(name);
  }
}

async function pickFile(app: Fanoos, file) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('Use a file');
  await (await chooser).setFiles(file);
}

export const voiceTours = {
  async 'family voices'(app: Fanoos, see) {
    await app.start({ children: [{}, YUSUF] });
    await app.openParentZone();
    await app.tap(/^Family voices/, /^For Amina/);
    await pickFile(app, { name: 'note.mp3', mimeType: 'audio/mpeg', buffer: Buffer.alloc(99) });
    await expect(app.text('That sound won’t play')).toBeVisible();
    await see('record-goodnight');
    await makeTake(app, ['Stop']);
    await app.tap('Save');
    await expect(app.text('only on this phone')).toBeVisible();
    await see('record-saved');
    await app.tap('Add to Amina’s bedtime');
    await see('family-voices');
    await app.tap(/^Al-Ikhlas/, 'Record');
    await expect(app.role('timer', /0:(?!00)/)).toBeVisible();
    await app.tap('Next line');
    await see('recorder');
    await app.setVisibility('hidden');
    await app.setVisibility('visible');
    await app.enterPin();
    await app.choose('Other');
    await see('record-review');
    await app.tap('Back', 'Back', /^Amina’s bedtime/, /^Goodnight, Amina/);
    await see('routine-voice-step');
    await app.tap('Done', 'Back', /^Delete all data/);
    await expect(app.text('2 recordings will be lost')).toBeVisible();
    await see('erase-recordings');
  },

  async 'a story of our own'(app: Fanoos, see) {
    await app.start();
    await app.openParentZone();
    await app.tap(/^Family voices/, /^Du’as/);
    await see('voices-duas');
    await app.tap('Back', /^Stories/, /^Sulayman and the Little Ant/);
    await see('voices-chapters');
    await app.tap(/Chapter 1/, 'Record');
    await expect(app.button('Next paragraph')).toBeVisible();
    await see('recorder-chapter');
    await app.tap('Back', 'Back', 'Tell a story of your own');
    await app.role('textbox', 'Title').fill('Baba and the camel');
    await app.choose('camel');
    await see('own-story-form');
    await app.tap('Continue', /^Chapter 1/);
    await pickFile(app, repoPath('content/soundscapes/rain/media/loop.m4a'));
    await app.choose('Baba');
    await app.tap('Save', 'Done');
    await see('own-story');
    await app.tap('Back');
    await see('voices-stories');
    await app.tap('Back', 'Back', 'Done', /^Baba and the camel/);
    await app.expectSound();
    await see('own-story-player');
  },

  async 'beads and passages'(app: Fanoos, see) {
    await app.start();
    await app.role('tab', 'Du’as').click();
    await app.tap('Al-Falaq');
    await see('passage');
    await app.tap('Back', 'Fatimah’s bedtime words');
    for (const said of [0, 1, 2]) await app.tap(`Subḥānallāh, ${said} of 33`);
    await see('beads');
    await app.role('switch', 'Count with me').click();
    await expect(app.button(/^Subḥānallāh, [4-9] of 33/)).toBeVisible({ timeout: 30_000 });
  },
};
