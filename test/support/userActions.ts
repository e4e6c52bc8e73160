import {fireEvent, screen} from '@testing-library/react-native';
import {runAndSettle} from './renderApp';

type Name = string | RegExp;

export async function pressElement(element) {
  fireEvent.press(element);
  await runAndSettle();
}

export async function enterText(element, text: string) {
  fireEvent.changeText(element, text);
  await runAndSettle();
}

export const getLocaleRow = (localeId: string) => screen.getByTestId(`locale-row-${localeId}`);

export const listLocaleIds = () =>
  screen.queryAllByTestId(/^locale-row-/).map(row => row.props.testID.replace('locale-row-', ''));

export const pressButton = (name: Name) => pressElement(screen.getByRole('button', {name}));
export const selectOption = (name: Name) => pressElement(screen.getByRole('radio', {name}));
export const toggleSwitch = (name: Name) => pressElement(screen.getByRole('switch', {name}));
export const toggleFavorite = (localeName: string) =>
  pressElement(screen.getByRole('checkbox', {name: `Favorite ${localeName}`}));
export const openTab = (name: string) => pressElement(screen.getByTestId(`tab-${name.toLowerCase()}`));

export async function findNearby() {
  await openTab('Nearby');
  await pressElement(screen.getByTestId('find-nearby'));
}

export async function searchFromMap(query: string) {
  await openTab('Map');
  await pressElement(screen.getByTestId('open-search'));
  await enterText(screen.getByTestId('search-input'), query);
}

/** Opens Locale Detail through Search. */
export async function openLocale({id, name}) {
  await searchFromMap(name);
  await pressElement(getLocaleRow(id));
}

export async function returnToTabs() {
  while (screen.queryByRole('button', {name: 'Back'})) {
    await pressButton('Back');
  }
}

export async function openSavedList(listName: string) {
  await returnToTabs();
  await openTab('Saved');
  await selectOption(listName);
}

export async function refreshData() {
  await returnToTabs();
  await openTab('Settings');
  await pressButton('Refresh data');
}

/** Saves a 30-minute reminder for locale's next service, and stays on Locale Detail. */
export async function addReminder(locale) {
  await openLocale(locale);
  await pressButton('Reminder');
  await pressButton('Save reminder');
}

/** Requires Locale Detail. */
export async function markVisited(note: string) {
  await pressButton('Mark visited');
  await enterText(screen.getByLabelText('Note (optional)'), note);
  await pressButton(/^(Save|Update) visit$/);
}

/** Presses the button that a swipe reveals, through gesture-handler's test hook. A browser test makes the gesture. */
export const pressSwipeDelete = (name: string) =>
  runAndSettle(screen.getByLabelText(`Delete ${name}`, {includeHiddenElements: true}).props.testOnly_onPress);

export async function askAssistant(question: string) {
  await enterText(screen.getByTestId('assistant-input'), question);
  await pressElement(screen.getByTestId('assistant-send'));
  return screen.getAllByTestId('assistant-reply').at(-1);
}
