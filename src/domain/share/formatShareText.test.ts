import {createLocale, createSchedule} from '../../../test/fixtures/datasetFixtures';
import {formatShareText} from './formatShareText';

describe('formatShareText', () => {
  it('has the name, address, weekly schedule, time zone, map link and notice', () => {
    const schedules = [
      createSchedule({startTime: '08:00', audience: 'children'}),
      createSchedule({dayOfWeek: 3, startTime: '19:30', secondLanguage: 'Filipino Sign'}),
    ];

    expect(formatShareText(createLocale({schedules}), false).split('\n')).toEqual([
      'Iglesia Ni Cristo – Mabini',
      '12 Mabini Street, Quezon City',
      '',
      'Worship services (Manila time)',
      'Wednesday, 7:30 PM · Filipino + Sign',
      'Sunday, 8:00 AM · Filipino · Children',
      '',
      'Map: https://www.google.com/maps/search/?api=1&query=14.656500,121.049700',
      '',
      'Times may change. Please confirm with the locale before attending.',
    ]);
  });

  it('says so when there is no schedule', () => {
    expect(formatShareText(createLocale({schedules: []}), false)).toContain('\n\nNo schedule listed\n\n');
  });

  it('keeps special characters in a name as text, outside the link', () => {
    const text = formatShareText(createLocale({name: '<b>A&query=$1</b>', lat: 1e-7, lon: 0}), false);

    expect(text).toContain('– <b>A&query=$1</b>\n');
    expect(text).toContain('?api=1&query=0.000000,0.000000\n');
  });
});
