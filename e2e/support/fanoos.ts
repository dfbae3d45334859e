import { fitsPath } from '@fanoos/catalog';
import { expect, type Page } from '@playwright/test';
import { API_URL } from '../hosts';

export const PIN = '1234';
export const WEDNESDAY_NOON = '2027-01-06T12:00:00Z';
export const PREMIUM_STORY = 'Adam and the First Salam';
export const YUSUF = { name: 'Yusuf', avatar: 'whale', age: 9, bedtime: '20:30' };

const headers = { 'Access-Control-Allow-Origin': '*' };

/** The app as a person uses it, plus the dev entry's switches. */
export class Fanoos {
  hasBrokenNetwork = false;

  constructor(readonly page: Page) {}

  /** Opens the app with a family already set up. Each child is Amina, 5, but for the fields given. */
  async start({ children = [{}], hasHistory = false, ...switches } = {}) {
    await this.page.goto('/');
    await this.set(switches);
    await this.page.evaluate((family) => fanoosDev.seed(family), { children, hasHistory });
    await expect(this.button('Switch child')).toBeVisible();
  }

  /** The real first run. */
  async setUp(name: string, age: number) {
    await this.page.goto('/');
    await this.tap('Set up for your family');
    await this.enterPin();
    await this.enterPin();
    await this.role('textbox', 'Name').fill(name);
    await this.choose(String(age));
    await this.tap('Save', name);
  }

  /** A link that arrives while the app is running. */
  followLink(url: string) {
    return this.page.evaluate((to) => {
      history.pushState(null, '', to);
      dispatchEvent(new PopStateEvent('popstate'));
    }, url);
  }

  /** From the next load. A browser has no such setting, so this scales each text as a phone would. */
  doubleTextSize() {
    return this.page.addInitScript(() => {
      const scale = () => {
        for (const text of document.querySelectorAll(':is(div, h1, input)[dir=auto]')) {
          let owner = text[Object.keys(text).find((key) => key.startsWith('__reactFiber'))];
          while (!owner.type?.displayName?.startsWith('Text')) owner = owner.return;
          const { allowFontScaling = true, maxFontSizeMultiplier = 2, style } = owner.memoizedProps;
          const growth = allowFontScaling ? Math.min(2, maxFontSizeMultiplier) : 1;
          const sizes = Object.assign({}, ...[style].flat(9));
          for (const name of ['fontSize', 'lineHeight'])
            if (sizes[name]) text.style[name] = `${sizes[name] * growth}px`;
        }
      };
      new MutationObserver(scale).observe(document, { childList: true, subtree: true });
    });
  }

  set(switches) {
    return this.page.evaluate((changes) => fanoosDev.set(changes), switches);
  }

  setClock(time: string) {
    return this.set({ clockOffsetMs: Date.parse(time) - Date.now() });
  }

  async setOffline(isOffline: boolean) {
    this.hasBrokenNetwork = true;
    await this.page.context().setOffline(isOffline);
  }

  async manifest() {
    return (await this.page.request.get(`${API_URL}/catalog/manifest`)).json();
  }

  /** For this page alone. */
  publish(json) {
    return this.page.route(`${API_URL}/catalog/manifest`, (route) =>
      route.fulfill({ json, headers }),
    );
  }

  async breakHost(pattern = '**', status = 500) {
    this.hasBrokenNetwork = true;
    await this.page.route(`${API_URL}/${pattern}`, (route) => route.fulfill({ status, headers }));
  }

  async setVisibility(state: 'hidden' | 'visible') {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }

  role(role, name?: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: string | RegExp) {
    return this.role('button', name);
  }

  heading(name: string | RegExp) {
    return this.role('heading', name);
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) await this.button(name).click();
  }

  choose(name: string | RegExp) {
    return this.role('radio', name).click();
  }

  async enterPin(pin = PIN) {
    await expect(this.role('img', '0 of 4 digits')).toBeVisible();
    await this.tap(...pin);
  }

  async openParentZone() {
    await this.tap('Parent Zone');
    await this.enterPin();
    await expect(this.heading('Parent Zone')).toBeVisible();
  }

  async isBedtime() {
    await expect(this.button(/ min(, .*)?$/).first()).toBeVisible();
    return this.heading('It’s bedtime').isVisible();
  }

  /** By its link, since what Home shows depends on the library, the child and the hour. */
  async openStory(title: string) {
    const { stories } = await this.manifest();
    // A link is lost on an app that is still starting.
    await expect(this.role('heading').first()).toBeVisible();
    await this.followLink(`/story/${stories.find((story) => story.title === title).id}`);
    await expect(this.heading(title)).toBeVisible();
  }

  async playStory(title: string) {
    await this.openStory(title);
    await this.button('Play').first().click();
    await this.expectSound();
  }

  /** Ends on the paywall, with the story's page behind it. */
  async askForLockedStory() {
    await this.openStory(PREMIUM_STORY);
    await this.button('Play').first().click();
    await this.enterPin();
  }

  /** The real audio elements that are playing. */
  sounds() {
    return this.page.evaluate(() =>
      window.audioElements
        .filter((element) => !element.paused && element.src)
        .map(({ src, volume, currentTime, loop }) => ({ src, volume, currentTime, loop })),
    );
  }

  /** The chapter that an element's source holds, whether it streams or is a file. */
  async pathOf(src = '') {
    const { chapters } = await this.manifest();
    const hash =
      src.startsWith('blob:') &&
      (await this.page.evaluate(async (url) => {
        const digest = await crypto.subtle.digest(
          'SHA-256',
          await (await fetch(url)).arrayBuffer(),
        );
        return [...new Uint8Array(digest)]
          .map((byte) => byte.toString(16).padStart(2, '0'))
          .join('');
      }, src));
    const paths = chapters.map(({ audioPath }) => audioPath);
    return paths.find((path) => (hash ? fitsPath(path, hash) : src === `${API_URL}/media/${path}`));
  }

  async expectChapter(path: string | RegExp) {
    await expect.poll(async () => this.pathOf((await this.sounds())[0]?.src)).toMatch(path);
  }

  async expectSound() {
    await expect.poll(async () => (await this.sounds()).length).toBeGreaterThan(0);
    await expect(async () => {
      const [before] = await this.sounds();
      await this.page.waitForTimeout(400);
      const [after] = await this.sounds();
      expect(after.currentTime).toBeGreaterThan(before.currentTime);
      expect(after.volume).toBeGreaterThan(0);
    }).toPass({ timeout: 15_000 });
  }

  async expectSilence() {
    await expect.poll(() => this.sounds(), { timeout: 30_000 }).toEqual([]);
  }

  async scrubTo(fraction: number) {
    const slider = this.role('slider', 'Position');
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: width * fraction, y: height / 2 } });
  }

  /** Everything that the app has stored, as text. */
  stored() {
    return this.page.evaluate(() =>
      Object.fromEntries(Object.entries(localStorage).filter(([key]) => !key.startsWith('dev/'))),
    );
  }
}
