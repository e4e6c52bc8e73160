import type {LanguageCode} from '../schedule/scheduleLabels';

export type ExampleTopic = 'time' | 'language' | 'place' | 'children';

export interface AssistantScreenText {
  greeting: string;
  examplesTitle: string;
  examples: {topic: ExampleTopic; question: string}[];
  placeholder: string;
  sendLabel: string;
  useLocation: string;
  locating: string;
  locationDenied: string;
  locationUnavailable: string;
  openSettings: string;
  suggestions: string[];
}

export const ASSISTANT_SCREEN_TEXT: Record<LanguageCode, AssistantScreenText> = {
  en: {
    greeting: 'Hello! Ask about locales and worship service times. This works even offline.',
    examplesTitle: 'Try asking',
    examples: [
      {topic: 'time', question: 'Any service on Thursday after 6 PM?'},
      {topic: 'language', question: 'Is there an English service on Sunday?'},
      {topic: 'place', question: 'Where can I worship in Tokyo?'},
      {topic: 'children', question: 'When is the next children’s service?'},
    ],
    placeholder: 'Ask a question…',
    sendLabel: 'Send',
    useLocation: 'Use my location',
    locating: 'Finding your location…',
    locationDenied: 'Location is off for Dalo. Allow it in Settings, or tell me a city.',
    locationUnavailable: 'I couldn’t get your location. Try again, or tell me a city.',
    openSettings: 'Open Settings',
    suggestions: ['Nearest locale', 'Next service', 'English service near me', 'Services on Sunday morning'],
  },
  fil: {
    greeting: 'Kumusta! Magtanong tungkol sa mga lokal at oras ng pagsamba. Gumagana ito kahit offline.',
    examplesTitle: 'Subukang itanong',
    examples: [
      {topic: 'time', question: 'May pagsamba ba sa Huwebes ng gabi?'},
      {topic: 'language', question: 'Saan may English sa Linggo?'},
      {topic: 'place', question: 'Saan puwedeng sumamba sa Tokyo?'},
      {topic: 'children', question: 'Kailan ang susunod na PNK?'},
    ],
    placeholder: 'Magtanong…',
    sendLabel: 'Ipadala',
    useLocation: 'Gamitin ang lokasyon ko',
    locating: 'Hinahanap ang lokasyon mo…',
    locationDenied: 'Naka-off ang lokasyon para sa Dalo. Payagan ito sa Settings, o magbigay ng lungsod.',
    locationUnavailable: 'Hindi ko makuha ang lokasyon mo. Subukan ulit, o magbigay ng lungsod.',
    openSettings: 'Buksan ang Settings',
    suggestions: ['Pinakamalapit na lokal', 'Susunod na pagsamba', 'Pagsamba sa Ingles', 'Pagsamba sa Linggo ng umaga'],
  },
};
