import {screen} from '@testing-library/react-native';
import {MABINI} from '../fixtures/testLocales';
import {failAllWrites} from '../support/createTestServices';
import {renderApp} from '../support/renderApp';
import {
  enterText,
  getLocaleRow,
  markVisited,
  openLocale,
  openSavedList,
  pressButton,
  pressSwipeDelete,
  selectOption,
} from '../support/userActions';

const getNoteField = () => screen.getByLabelText('Note (optional)');

describe('Mark visited', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await openLocale(MABINI);
  });

  it('shows the latest visit on Locale Detail', async () => {
    await markVisited('');
    await pressButton('Mark visited');
    await selectOption('Yesterday');

    await pressButton('Save visit');

    expect(screen.getByText('Last visited Jan 6, 2027')).toBeOnTheScreen();
  });

  it('lists visits under their months, newest first', async () => {
    await pressButton('Mark visited');
    await selectOption('Pick a date');
    await enterText(screen.getByLabelText('Visit date'), '2026-11-29');
    await pressButton('Save visit');
    await markVisited('');

    await openSavedList('Visited');

    expect(screen.getAllByRole('heading').map(({props}) => props.children)).toEqual([
      'Saved',
      'January 2027',
      'November 2026',
    ]);
  });

  it('starts from the saved note on a date that is already marked', async () => {
    await markVisited('First note');

    await pressButton('Mark visited');

    expect(getNoteField()).toHaveDisplayValue('First note');
  });

  it('edits the first visit when a second has the same date', async () => {
    await markVisited('First note');
    await markVisited('Second note');

    await openSavedList('Visited');

    expect(getLocaleRow('mabini')).toHaveTextContent(/Second note/);
  });

  it('counts the note’s characters against the limit', async () => {
    await pressButton('Mark visited');

    await enterText(getNoteField(), 'Salamat');

    expect(screen.getByText('7/200')).toBeOnTheScreen();
    expect(getNoteField()).toHaveProp('maxLength', 200);
  });

  it('asks before discarding a typed note', async () => {
    await pressButton('Mark visited');
    await enterText(getNoteField(), 'Salamat');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(getNoteField()).toHaveDisplayValue('Salamat');
  });

  it('keeps the note and reports a failed write', async () => {
    failAllWrites(services);

    await markVisited('Salamat');

    expect(screen.getByText(/^Couldn.t save this change/)).toBeOnTheScreen();
    expect(getNoteField()).toHaveDisplayValue('Salamat');
  });

  it('restores the date and the note on Undo', async () => {
    await markVisited('Salamat');
    await openSavedList('Visited');
    await pressSwipeDelete('visit to Mabini');

    await pressButton('Undo');

    expect(getLocaleRow('mabini')).toHaveAccessibleName('Mabini, visited Jan 6, 2027, Quezon City, Salamat');
  });
});
