import {fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {SAKURA} from '../fixtures/testLocales';
import {renderApp, runAndSettle} from '../support/renderApp';
import {openLocale, openTab, pressButton} from '../support/userActions';

describe(`on ${Platform.OS}`, () => {
  it('offers the navigation apps that the platform has', async () => {
    await renderApp();
    await openTab('Settings');

    await pressButton(/^Navigation app/);

    expect(screen.getAllByRole('radio', {name: /Maps$/})).toHaveLength(Platform.select({ios: 2, android: 1}));
  });

  it('opens directions in the platform’s own maps app by default', async () => {
    const {externalApps} = await renderApp();
    await openLocale(SAKURA);

    await pressButton('Directions');

    expect(externalApps.openedUrls).toEqual([
      Platform.select({
        ios: 'maps://?daddr=35.680000,139.760000',
        android: 'https://www.google.com/maps/dir/?api=1&destination=35.680000,139.760000',
      }),
    ]);
  });

  it('closes a sheet on the system’s back request', async () => {
    await renderApp();
    await openTab('Settings');
    await pressButton(/^About Dalo/);

    await runAndSettle(() => fireEvent(screen.getByText('An unofficial app'), 'requestClose'));

    expect(screen.queryByText('An unofficial app')).not.toBeOnTheScreen();
  });
});
