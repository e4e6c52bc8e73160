import type {ScreenState} from './ScreenState';

export const ASSISTANT_STATES: ScreenState[] = [
  {name: 'assistant-greeting', expectedText: 'Hello!', reachState: app => app.openTab('assistant')},
  {
    name: 'assistant',
    expectedText: 'Ingles',
    isMain: true,
    async reachState(app) {
      await app.openTab('assistant');
      await app.selectOption('FIL');
      await app.askAssistant('Saan ang pinakamalapit na lokal na may English?');
    },
  },
  {
    name: 'assistant-schedule',
    expectedText: 'Thursday',
    reachState: app => app.askAssistant('Malaya Heights schedule'),
  },
  {
    name: 'assistant-unrelated',
    expectedText: 'I can only help',
    reachState: app => app.askAssistant('nearest pharmacy'),
  },
  {
    name: 'assistant-no-position',
    expectedText: 'Use my location',
    query: 'location=denied',
    reachState: app => app.askAssistant('next service near me'),
  },
  {
    name: 'assistant-no-fix',
    expectedText: 'couldn’t get your location',
    query: 'location=timeout',
    reachState: app => app.askAssistant('nearest locale'),
  },
];
