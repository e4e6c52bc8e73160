import {screen} from '@testing-library/react-native';
import {createTestServices, failAllWrites} from '../support/createTestServices';
import {renderApp} from '../support/renderApp';
import {openTab, pressButton, selectOption} from '../support/userActions';

async function renderSettings(services = createTestServices()) {
  await renderApp(services);
  await openTab('Settings');
  return services;
}

describe('Settings', () => {
  it('reports no diagnostics until they are switched on', async () => {
    const {diagnostics} = await renderSettings();

    expect(screen.getByRole('switch', {name: 'Anonymous diagnostics'})).not.toBeChecked();
    expect(diagnostics.track).not.toHaveBeenCalled();
  });

  it('shows the disclaimer', async () => {
    await renderSettings();

    await pressButton(/^About Dalo/);

    expect(screen.getByText('Not affiliated with the church’s central office.')).toBeOnTheScreen();
  });

  it('defaults the assistant to Filipino on a Filipino phone', async () => {
    const services = createTestServices();
    services.device.regionalSettings.languageCode = 'tl';

    await renderSettings(services);

    expect(screen.getByRole('button', {name: 'Assistant language, Filipino'})).toBeOnTheScreen();
  });

  it('keeps the previous value and says so when a write fails', async () => {
    failAllWrites(await renderSettings());

    await selectOption('Dark');

    expect(screen.getByRole('radio', {name: 'System'})).toBeChecked();
    expect(screen.getByText(/^Couldn.t save this change/)).toBeOnTheScreen();
  });
});
