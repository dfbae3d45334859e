import { API_URL, APP_URL } from './hosts';
import { PIN } from './support/fanoos';
import { expect, test } from './support/fixtures';

test('check 11: a whole evening sends only anonymous reads to the content host', async ({
  app,
  page,
  context,
  request,
}) => {
  const requests = [];
  const logs = [];
  context.on('request', (sent) => requests.push(sent));
  page.on('websocket', (socket) => requests.push(socket));
  page.on('console', (message) => logs.push(message.text()));

  await app.setUp('Amina', 8);
  await app.playStory('Nuh and the Great Ship');
  await app.tap(/^Sounds/);
  await app.choose('Rain');
  await app.tap('Close', 'Close player', 'Back');
  await app.askForLockedStory();
  await app.tap(/^Buy/, 'Confirm', 'Download', 'Downloaded', 'Back');
  await app.role('tab', 'Du’as').click();
  await app.tap('When I wake up', 'Play');
  await app.role('switch', 'Learned').click();
  await app.tap('Back', 'Switch child', 'Add');
  await app.enterPin();
  await app.role('textbox', 'Name').fill('Zubayda');
  await app.tap('Save', 'Zubayda');
  await app.setClock('2027-01-06T20:00:00Z');
  await app.tap('Play bedtime');
  await app.expectSound();
  await page.reload();
  await app.openParentZone();
  await app.tap(/^Weekly report/, 'Back', /^Subscription/, 'Restore', 'Back', /^About/);

  const manifest = await (await request.get(`${API_URL}/catalog/manifest`)).text();
  const published = [...manifest.matchAll(/Path":"([^"]+)"/g)].map(
    ([, path]) => `${API_URL}/media/${path}`,
  );
  const ids = Object.keys(await app.stored()).flatMap(
    (key) => /profile\/(.+)/.exec(key)?.[1] ?? [],
  );
  const isTheAppItself = (sent) =>
    sent.url().startsWith(APP_URL) &&
    (sent.isNavigationRequest() || /\/(_expo|assets|favicon)/.test(sent.url()));
  const outgoing = requests.filter(
    (sent) => !isTheAppItself(sent) && !sent.url().startsWith('blob:'),
  );

  expect(ids).toHaveLength(2);
  expect(outgoing.length).toBeGreaterThan(40);
  for (const sent of outgoing) {
    expect([`${API_URL}/catalog/manifest`, ...published]).toContain(sent.url());
    expect(['GET', 'OPTIONS']).toContain(sent.method());
    expect(sent.postData()).toBeNull();
    const personal = new RegExp(
      ['cookie', 'authorization', 'Amina', 'Zubayda', `\\b${PIN}\\b`, ...ids].join('|'),
      'i',
    );
    expect(JSON.stringify(await sent.allHeaders())).not.toMatch(personal);
  }
  expect(await context.cookies()).toEqual([]);
  expect(logs.join()).not.toContain(PIN);
});
