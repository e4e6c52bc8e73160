import {createMemoryStorage} from '../../../dev/fakes/createMemoryStorage';
import userStoreVersion1 from '../../../test/fixtures/userStoreVersion1.json';
import {getDefaultSettings} from '../../domain/settings/getDefaultSettings';
import {openUserStorage} from './openUserStorage';

function openEntries(entries: Record<string, string>) {
  const storage = createMemoryStorage(new Map([['user', new Map(Object.entries(entries))]]));
  return {userStorage: openUserStorage(storage), storedEntries: storage.stores.get('user')};
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

describe('a store of format version 1', () => {
  const {userStorage} = openEntries(userStoreVersion1);

  it('opens with its settings', () => {
    expect(userStorage.readSettings(getDefaultSettings('en'))).toEqual({
      theme: 'dark',
      navApp: 'google',
      assistantLang: 'fil',
      diagnosticsEnabled: true,
      onboardingStep: 'complete',
    });
  });

  it('opens with its records', () => {
    expect(userStorage.favorites.readAll()).toMatchObject([{localeId: 'mabini', localeName: 'Mabini'}]);
    expect(userStorage.visits.readAll()).toMatchObject([{visitedOn: '2027-01-03', note: 'Kasama si Niño'}]);
    expect(userStorage.reminders.readAll()).toMatchObject([
      {scheduleId: 'mabini/3/19:30/Filipino/general', leadMinutes: 60},
    ]);
  });
});

describe('openUserStorage', () => {
  it('reads the other records when one is unreadable', () => {
    const {userStorage} = openEntries({'favorite:a': '{"localeId":', 'favorite:b': '{}', ...userStoreVersion1});

    expect(userStorage.favorites.readAll().map(({localeId}) => localeId)).toEqual(['mabini']);
  });

  it('uses the default for an unreadable setting alone', () => {
    const {userStorage} = openEntries({...userStoreVersion1, 'setting:theme': '"sepia"'});

    expect(userStorage.readSettings(getDefaultSettings('en'))).toMatchObject({theme: 'system', navApp: 'google'});
  });

  it('stores the format version with the first write', () => {
    const {userStorage, storedEntries} = openEntries({});

    userStorage.writeSetting('theme', 'dark');

    expect(Object.fromEntries(storedEntries)).toEqual({formatVersion: '1', 'setting:theme': '"dark"'});
  });
});
