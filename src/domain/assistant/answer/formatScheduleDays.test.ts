import {createSchedule, createTimeContext} from '../../../../test/fixtures/datasetFixtures';
import {formatScheduleDays} from './formatScheduleDays';

const context = {timeContext: createTimeContext('2027-01-13T09:15:00Z'), languageCode: 'en'} as const;

function formatSunday(languagesByTime: Record<string, string>) {
  const schedules = Object.entries(languagesByTime).map(([startTime, language]) =>
    createSchedule({dayOfWeek: 0, startTime, language}),
  );
  return formatScheduleDays(schedules, context);
}

describe('formatScheduleDays', () => {
  it('puts the weekday in bold on its own line', () => {
    expect(formatSunday({'10:00': 'English'})).toEqual([
      {text: '\n\n', isEmphasized: false},
      {text: 'Sunday', isEmphasized: true},
      {text: '\n10:00 AM · English', isEmphasized: false},
    ]);
  });

  it('joins at most two times of one language on a line', () => {
    expect(formatSunday({'19:30': 'Filipino', '05:30': 'Filipino', '09:00': 'Filipino'}).at(-1)?.text).toBe(
      '\n5:30 AM, 9:00 AM · Filipino\n7:30 PM · Filipino',
    );
  });

  it('keeps the times in order when languages alternate', () => {
    expect(formatSunday({'06:00': 'Filipino', '10:00': 'English', '15:00': 'Filipino'}).at(-1)?.text).toBe(
      '\n6:00 AM · Filipino\n10:00 AM · English\n3:00 PM · Filipino',
    );
  });
});
