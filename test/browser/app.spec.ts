import {expect} from '@playwright/test';
import {applyColorScheme} from './support/pageAppearance';
import {test} from './support/PreviewPage';

test('lists nearby locales and their next services after a restart with no network', async ({app}) => {
  await app.installApp();
  await app.launchApp('network=offline');

  await app.findNearby();

  await expect(app.getLocaleRows()).toHaveCount(20);
  await expect(app.getLocaleRows().first()).toHaveAccessibleName(
    'Malaya Heights, Quezon City, Metro Manila, 0.7 km, Today 7:30 PM, Filipino',
  );
});

test('keeps a theme override across a restart', async ({app, page}) => {
  await app.installApp();
  await app.openTab('settings');
  await app.selectOption('Dark');

  await app.launchApp();

  await expect(page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(13, 20, 19)');
});

test('keeps the scroll position across a theme change', async ({app, page}) => {
  await app.installApp();
  await app.findNearby();
  await app.getLocaleRows().last().scrollIntoViewIfNeeded();

  await applyColorScheme(page, 'dark');

  await expect(app.getLocaleRows().last()).toBeInViewport();
});

test('keeps up with fast typing in Search', async ({app, page}) => {
  const errors = [];
  page.on('pageerror', error => errors.push(error));
  await app.installApp();
  await app.enterSearch('');

  await page.getByTestId('search-input').pressSequentially('san jose batangas', {delay: 40});

  await expect(app.getLocaleRows()).toHaveCount(1);
  expect(errors).toEqual([]);
});

test('keeps one row swiped open at a time', async ({app, page}) => {
  await app.installApp();
  await app.saveRecords(['', '']);
  await app.openSavedList('Favorites');
  const deleteButtons = page.getByRole('button', {name: /^Delete/});
  await app.swipeLeft(app.getLocaleRows().first());
  await deleteButtons.waitFor();

  await app.swipeLeft(app.getLocaleRows().last());

  await expect
    .poll(() => deleteButtons.evaluateAll(buttons => buttons.map(button => button.ariaLabel)))
    .toEqual(['Delete Malaya Heights']);
});

test('deletes a favorite with a swipe', async ({app}) => {
  await app.installApp();
  await app.findNearby();
  await app.page.getByRole('checkbox', {name: 'Favorite Malaya Heights'}).click();
  await app.openSavedList('Favorites');

  await app.swipeLeft(app.getLocaleRows());
  await app.pressButton('Delete Malaya Heights');

  await expect(app.getText('No favorites yet')).toBeVisible();
});

test('opens a locale from a tap on a swipeable row', async ({app}) => {
  await app.installApp();
  await app.saveRecords(['']);
  await app.openSavedList('Reminders');

  await app.getLocaleRows().click();

  await expect(app.getText('Last visited Jan 6, 2027')).toBeVisible();
});

test('scrolls the assistant to the start of a new reply', async ({app, page}) => {
  await app.installApp();
  await app.askAssistant('nearest locale');

  await app.askAssistant('sunday services in tokyo');

  await expect(app.getText('sunday services in tokyo')).toBeInViewport();
  await expect(page.getByTestId('assistant-reply').last().getByRole('button').first()).toBeInViewport();
});

test('keeps the selected pin above the map card', async ({app, page}) => {
  await app.installApp();
  await app.pressButton('Locate me');
  const pin = page.getByTestId('map-surface').getByRole('button', {name: 'Sampaguita Park'});

  await pin.click();

  const cardBox = await app.getLocaleRows().boundingBox();
  await expect.poll(() => pin.evaluate(element => element.getBoundingClientRect().bottom)).toBeLessThan(cardBox.y);
});

test('shows Undo above the sheet of locales at one coordinate', async ({app, page}) => {
  await app.installApp();
  await app.enterSearch('Winnipeg');
  await app.pressButton(/^Winnipeg, .* locales$/);
  await page
    .getByTestId(/^map-pin-/)
    .last()
    .dispatchEvent('click');
  const star = page.getByRole('checkbox', {name: 'Favorite Prairie Gate'});
  await star.click();
  await star.click();

  await app.pressButton('Undo');

  await expect(star).toBeChecked();
});

test('makes no request to another host', async ({app, page, baseURL}) => {
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  await app.installApp();
  await app.saveRecords(['']);
  await app.askAssistant('nearest locale');
  await app.enterSearch('tokyo');

  expect([...origins]).toEqual([baseURL]);
});

test('shows what the fakes received beside the frame in a wide window', async ({app, page}) => {
  await page.setViewportSize({width: 1280, height: 900});
  await app.installApp();
  await app.openNearbyLocale();

  await app.pressButton('Share');

  await expect(page.getByTestId('fake-calls')).toContainText('Iglesia Ni Cristo – Malaya Heights');
});
