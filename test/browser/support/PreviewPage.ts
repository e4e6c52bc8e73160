import {test as baseTest, type Locator, type Page} from '@playwright/test';

/** Wednesday, 5:15 PM in Manila. */
const NOW = '2027-01-06T09:15:00Z';

/** The user's actions in the browser preview. */
export class PreviewPage {
  constructor(readonly page: Page) {}

  /** Starts the app with scenario parameters. A second call is a restart. */
  async launchApp(query = '') {
    await this.page.goto(`/?now=${NOW}&${query}`);
  }

  async completeOnboarding() {
    await this.page.getByTestId('accept-notice').click();
    await this.page.getByTestId('allow-location').click();
  }

  /** Goes through a first launch, and ends on the map with the dataset stored. */
  async installApp(query = '') {
    await this.launchApp(query);
    await this.completeOnboarding();
    await this.page.getByTestId('open-search').waitFor();
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({visible: true}).first();
  }

  getLocaleRows() {
    return this.page.getByTestId(/^locale-row-/).filter({visible: true});
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', {name, exact: true}).first().click();
  }

  async selectOption(name: string | RegExp) {
    await this.page.getByRole('radio', {name, exact: true}).first().click();
  }

  async openTab(name: string) {
    await this.page.getByTestId(`tab-${name}`).click();
  }

  async findNearby() {
    await this.openTab('nearby');
    await this.page.getByTestId('find-nearby').click();
  }

  async openNearbyLocale(rowIndex = 0) {
    await this.findNearby();
    await this.getLocaleRows().nth(rowIndex).click();
  }

  async enterSearch(query: string) {
    await this.openTab('map');
    await this.page.getByTestId('open-search').click();
    await this.page.getByTestId('search-input').fill(query);
  }

  async askAssistant(question: string) {
    await this.openTab('assistant');
    await this.page.getByTestId('assistant-input').fill(question);
    await this.page.getByTestId('assistant-send').click();
  }

  async openSavedList(listName: string) {
    await this.openTab('saved');
    await this.selectOption(listName);
  }

  async enterVisitNote(note: string) {
    await this.pressButton('Mark visited');
    await this.page.getByLabel('Note (optional)').fill(note);
  }

  /** Gives each of the nearest locales a reminder for its first service, which favorites it, and a visit. */
  async saveRecords(notes = ['Met Ka Ana after the service. Parking is behind the chapel.', '', 'With family']) {
    for (const [rowIndex, note] of notes.entries()) {
      await this.openNearbyLocale(rowIndex);
      await this.pressButton('Reminder');
      await this.selectOption(/day, /);
      await this.pressButton('Save reminder');
      await this.enterVisitNote(note);
      await this.pressButton('Save visit');
      await this.pressButton('Back');
    }
  }

  async swipeLeft(row: Locator) {
    await row.hover();
    const {x, y, width, height} = await row.boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 - 140, y + height / 2, {steps: 12});
    await this.page.mouse.up();
  }
}

export const test = baseTest.extend<{app: PreviewPage}>({app: ({page}, provide) => provide(new PreviewPage(page))});
