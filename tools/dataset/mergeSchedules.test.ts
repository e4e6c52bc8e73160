import {buildFromFiles, formatServicesCsv} from './inputFixtures';

function buildSchedules(...rows: Record<string, string>[]) {
  return buildFromFiles({services: formatServicesCsv(...rows)}).dataset.locales[0]?.schedules;
}

describe('mergeSchedules', () => {
  it('merges rows that differ only in spelling', () => {
    expect(buildSchedules({language: 'Tagalog'}, {language: 'Filipino', day: 'Thurs.'})).toHaveLength(1);
  });

  it('keeps rows that differ in language or audience', () => {
    expect(buildSchedules({}, {language: 'Cebuano'}, {audience: 'children'})).toHaveLength(3);
  });

  it('keeps the duplicate that has a second language', () => {
    expect(buildSchedules({}, {secondLanguage: 'Ilonggo'})).toMatchObject([{secondLanguage: 'Hiligaynon'}]);
  });

  it('drops a second language that repeats the first', () => {
    expect(buildSchedules({language: 'Filipino', secondLanguage: 'Tagalog'})?.[0]).not.toHaveProperty('secondLanguage');
  });

  it('names both lines and the retained value in the warning', () => {
    expect(buildFromFiles({services: formatServicesCsv({}, {durationMin: '90'})}).warnings).toEqual([
      'services.csv, line 2, column localeId, value "mabini": duplicate service merged into line 3, keeping durationMin "90"',
    ]);
  });
});
