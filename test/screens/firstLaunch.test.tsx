import {screen} from '@testing-library/react-native';
import {createTestServices} from '../support/createTestServices';
import {renderApp, renderFreshInstall, restartApp, runAndSettle} from '../support/renderApp';
import {pressButton} from '../support/userActions';

describe('first launch', () => {
  it('explains the use of location before the system prompt', async () => {
    const {location} = await renderFreshInstall();

    await pressButton('I understand');

    expect(screen.getByText(/to find locales near you; stays on this device/)).toBeOnTheScreen();
    expect(location.permission).toBe('undetermined');
  });

  it('continues without a prompt after "Not now"', async () => {
    const {location} = await renderFreshInstall();
    await pressButton('I understand');

    await pressButton('Not now');

    expect(screen.getByTestId('tab-map')).toBeSelected();
    expect(location.permission).toBe('undetermined');
  });

  it('is followed by launches that open on Nearby', async () => {
    const services = await renderFreshInstall();
    await pressButton('I understand');
    await pressButton('Allow location');

    await restartApp(services);

    expect(screen.getByTestId('tab-nearby')).toBeSelected();
  });

  it('shows a loading state during the download', async () => {
    const services = createTestServices();
    services.datasetHost.fetch.mockReturnValue(new Promise(() => {}));

    await renderApp(services);

    expect(screen.getByText('Loading locales…')).toBeOnTheScreen();
  });
});

describe('first launch with no connection', () => {
  let device;

  beforeEach(async () => {
    const services = createTestServices();
    device = services.device;
    device.isOnline = false;
    await renderApp(services);
  });

  it('says that the locales could not be loaded', () => {
    expect(screen.getByText(/^Couldn't load locales\. Retry/)).toBeOnTheScreen();
  });

  it('loads on Retry', async () => {
    device.isOnline = true;

    await pressButton('Retry');

    expect(screen.getByText('Find a locale near you')).toBeOnTheScreen();
  });

  it('loads on reconnect', async () => {
    await runAndSettle(() => device.setOnline(true));

    expect(screen.getByText('Find a locale near you')).toBeOnTheScreen();
  });

  it('loads on return to the foreground, as after a Wi-Fi login page', async () => {
    device.isOnline = true;

    await runAndSettle(device.emitForeground);

    expect(screen.getByText('Find a locale near you')).toBeOnTheScreen();
  });
});
