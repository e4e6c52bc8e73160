import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {getLocaleRow, pressButton, searchFromMap} from '../support/userActions';

describe('Search', () => {
  beforeEach(() => renderApp());

  it('suggests places before the user types', async () => {
    await searchFromMap('');

    expect(screen.getByRole('button', {name: 'Philippines, 3 locales'})).toBeOnTheScreen();
  });

  it('groups results into places and locales', async () => {
    await searchFromMap('quezon');

    expect(screen.getAllByRole('heading').map(({props}) => props.children)).toEqual(['Places', 'Locales']);
  });

  it('highlights the matching text', async () => {
    await searchFromMap('mab');

    expect(screen.getByText('Mab')).toHaveStyle({color: '#07736F'});
  });

  it('names the country of a locale in another zone', async () => {
    await searchFromMap('sakura');

    expect(getLocaleRow('sakura')).toHaveAccessibleName(
      'Sakura, Tokyo, Japan, Sun 10:00 AM (9:00 AM your time), Japanese',
    );
  });

  it('explains that some countries are not listed', async () => {
    await searchFromMap('dubai');

    expect(screen.getByText(/Some countries aren’t listed publicly/)).toBeOnTheScreen();
  });

  it('clears the field', async () => {
    await searchFromMap('dubai');

    await pressButton('Clear search');

    expect(screen.getByTestId('search-input')).toHaveDisplayValue('');
  });
});
