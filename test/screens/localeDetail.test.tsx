import {fireEvent, screen} from '@testing-library/react-native';
import {MABINI, SAKURA, SILANG} from '../fixtures/testLocales';
import {failAllWrites} from '../support/createTestServices';
import {renderApp} from '../support/renderApp';
import {openLocale, pressButton, pressElement, toggleFavorite} from '../support/userActions';

async function renderLocaleDetail(locale = MABINI) {
  const services = await renderApp();
  await openLocale(locale);
  return services;
}

describe('Locale Detail', () => {
  it('shows the address, the update date and the next service', async () => {
    await renderLocaleDetail();

    expect(screen.getByText('12 Mabini Street, Quezon City')).toBeOnTheScreen();
    expect(screen.getByText('Last updated Dec 30, 2026')).toBeOnTheScreen();
    expect(screen.getByText('Next service · in 2 h 15 min')).toBeOnTheScreen();
  });

  it('lists the week from the current day', async () => {
    await renderLocaleDetail();

    expect(screen.getAllByRole('heading').map(({props}) => props.children)).toEqual([
      'Mabini',
      'Wednesday · Today',
      'Sunday',
    ]);
  });

  it('labels a children’s service', async () => {
    await renderLocaleDetail();

    expect(screen.getByText('Weekend · Children')).toBeOnTheScreen();
  });

  it('names another zone by its city and adds the phone’s time', async () => {
    await renderLocaleDetail(SAKURA);

    expect(screen.getByText('Tokyo time')).toBeOnTheScreen();
    expect(screen.getAllByText('(9:00 AM your time)')).toHaveLength(2);
  });

  it('has no reminder or calendar action for a locale with no schedule', async () => {
    await renderLocaleDetail(SILANG);

    expect(screen.getByText('No schedule listed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Reminder|calendar/})).not.toBeOnTheScreen();
  });

  it('opens the listing from the confirm-times notice', async () => {
    const {externalApps} = await renderLocaleDetail();

    await pressButton('Times may change. Please confirm with the locale before attending. Open listing');

    expect(externalApps.openedUrls).toEqual(['https://example.org/locales/mabini']);
  });

  it('falls back to web directions when Apple Maps is not installed', async () => {
    const {externalApps} = await renderLocaleDetail(SAKURA);
    externalApps.supportedSchemes = ['https:'];

    await pressButton('Directions');

    expect(externalApps.openedUrls).toEqual([
      'https://www.google.com/maps/dir/?api=1&destination=35.680000,139.760000',
    ]);
  });

  it('shares the schedule', async () => {
    const {externalApps} = await renderLocaleDetail();

    await pressButton('Share');

    expect(externalApps.sharedTexts).toEqual([expect.stringContaining('Wednesday, 7:30 PM · Filipino')]);
  });

  it('reports a favorite that could not be written, and leaves the star off', async () => {
    failAllWrites(await renderLocaleDetail());

    await toggleFavorite('Mabini');

    expect(screen.getByText(/^Couldn.t save this change/)).toBeOnTheScreen();
    expect(screen.getByTestId('favorite-toggle')).not.toBeChecked();
  });
});

describe('Add to calendar', () => {
  const getAddButton = () => screen.getByRole('button', {name: /to calendar: Sunday, 10:00 AM/});

  it('confirms the event’s date', async () => {
    await renderLocaleDetail();

    await pressElement(getAddButton());

    expect(screen.getByText('Added to your calendar for Sun, Jan 10')).toBeOnTheScreen();
  });

  it('adds one event for repeated taps', async () => {
    const {calendar} = await renderLocaleDetail();

    fireEvent.press(getAddButton());
    await pressElement(getAddButton());
    await pressElement(getAddButton());

    expect(calendar.events).toHaveLength(1);
  });

  it.each([
    ['denied', 'Calendar access is off'],
    ['noCalendar', 'No calendar to add to'],
  ])('explains the result "%s"', async (result, expectedTitle) => {
    const {calendar} = await renderLocaleDetail();
    calendar.result = result;

    await pressElement(getAddButton());

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('can be tried again after a failure', async () => {
    const {calendar} = await renderLocaleDetail();
    jest.spyOn(calendar, 'addEvent').mockRejectedValueOnce(new Error('Provider failed'));
    await pressElement(getAddButton());
    expect(screen.getByText(/^Couldn.t add the event/)).toBeOnTheScreen();

    await pressElement(getAddButton());

    expect(calendar.events).toHaveLength(1);
  });
});
