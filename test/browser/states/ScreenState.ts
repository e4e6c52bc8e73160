import type {PreviewPage} from '../support/PreviewPage';

/** One state of one screen, for the accessibility test and the screenshots. */
export interface ScreenState {
  name: string;
  /** Text that is visible once the state is reached. */
  expectedText: string | RegExp;
  /** Also checked on a small phone and with doubled font sizes. */
  isMain?: boolean;
  /** Scenario parameters of the first launch. */
  query?: string;
  /** When set, reachState starts from a blank page. Otherwise it starts on the map, after a first launch. */
  skipsInstall?: boolean;
  reachState?: (app: PreviewPage) => Promise<unknown>;
}

export async function openScreenState(app: PreviewPage, state: ScreenState) {
  if (!state.skipsInstall) {
    await app.installApp(state.query);
  }
  await state.reachState?.(app);
  await app.getText(state.expectedText).waitFor();
}
