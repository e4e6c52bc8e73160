import {render, screen} from '@testing-library/react-native';
import {App} from '../../src/App';
import {createTestServices} from '../support/createTestServices';
import {renderApp, runAndSettle} from '../support/renderApp';
import {openTab, searchFromMap, selectOption} from '../support/userActions';

const LIGHT_TEXT = {color: '#14201F'};
const DARK_TEXT = {color: '#EAF2F1'};

const getHeading = (name: string) => screen.getByRole('heading', {name});

async function selectTheme(name: string) {
  await openTab('Settings');
  await selectOption(name);
}

describe('theme', () => {
  it('follows a live change of the system scheme', async () => {
    const {appearance} = await renderApp();

    await runAndSettle(() => appearance.setSystemScheme('dark'));

    expect(getHeading('Nearby')).toHaveStyle(DARK_TEXT);
  });

  it('ignores the system scheme while overridden', async () => {
    const {appearance} = await renderApp();
    await selectTheme('Light');

    await runAndSettle(() => appearance.setSystemScheme('dark'));

    expect(getHeading('Settings')).toHaveStyle(LIGHT_TEXT);
  });

  it('applies an override to the UI that the system draws', async () => {
    const {appearance} = await renderApp();

    await selectTheme('Dark');

    expect(appearance.appliedPreference).toBe('dark');
  });

  it('returns to the system scheme after an override', async () => {
    await renderApp();
    await selectTheme('Dark');

    await selectTheme('System');

    expect(getHeading('Settings')).toHaveStyle(LIGHT_TEXT);
  });

  it('has the stored theme in the first frame after a restart', async () => {
    const {storage} = await renderApp();
    await selectTheme('Dark');
    screen.unmount();
    const services = {...createTestServices(), storage};

    render(<App services={services} />);

    expect(getHeading('Nearby')).toHaveStyle(DARK_TEXT);
    expect(services.appearance.appliedPreference).toBe('dark');
    await runAndSettle();
  });

  it('keeps the current screen and its input across a change', async () => {
    const {appearance} = await renderApp();
    await searchFromMap('luna');

    await runAndSettle(() => appearance.setSystemScheme('dark'));

    expect(screen.getByTestId('search-input')).toHaveDisplayValue('luna');
  });

  it('reaches the keyboard, caret and placeholder', async () => {
    await renderApp();
    await selectTheme('Dark');

    await openTab('Assistant');

    expect(screen.getByTestId('assistant-input').props).toMatchObject({
      keyboardAppearance: 'dark',
      cursorColor: '#62DAD4',
      placeholderTextColor: '#9DB0AE',
    });
  });

  it('gives the status bar light content in the dark theme', async () => {
    await renderApp();

    await selectTheme('Dark');

    expect(screen.root.findByType('RNSScreen').props.statusBarStyle).toBe('light');
  });
});
