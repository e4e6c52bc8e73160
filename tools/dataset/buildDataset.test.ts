import {buildFromFiles, formatLocalesCsv, formatServicesCsv, listBuildErrors} from './inputFixtures';

describe('buildDataset', () => {
  it('fills in the optional columns', () => {
    expect(buildFromFiles({}).dataset.locales).toEqual([
      {
        id: 'mabini',
        name: 'Mabini',
        address: '12 Mabini St.',
        city: 'Quezon City',
        country: 'PH',
        lat: 14.6565,
        lon: 121.0497,
        timezone: 'Asia/Manila',
        updatedAt: '2026-12-30',
        schedules: [
          {
            dayOfWeek: 4,
            startTime: '19:30',
            durationMin: 60,
            language: 'English',
            audience: 'general',
            type: 'midweek',
          },
        ],
      },
    ]);
  });

  it('replaces a city that contains a clock time with the region, and warns', () => {
    const {dataset, warnings} = buildFromFiles({locales: formatLocalesCsv({city: 'Thu 6am', region: 'Rizal'})});

    expect(dataset.locales[0]?.city).toBe('Rizal');
    expect(warnings).toEqual([expect.stringContaining('contains a clock time')]);
  });

  it('reads the optional service columns', () => {
    const services = formatServicesCsv({
      secondLanguage: 'Nihongo',
      audience: 'Children',
      durationMin: '45',
      type: 'SPECIAL',
    });

    expect(buildFromFiles({services}).dataset.locales[0]?.schedules).toMatchObject([
      {secondLanguage: 'Japanese', audience: 'children', durationMin: 45, type: 'special'},
    ]);
  });

  it.each([
    ['Fri', 'midweek'],
    ['Sat', 'weekend'],
    ['Sun', 'weekend'],
  ])('defaults the type on %s to %s', (day, expectedType) => {
    const {dataset} = buildFromFiles({services: formatServicesCsv({day})});

    expect(dataset.locales[0]?.schedules[0]?.type).toBe(expectedType);
  });

  it('treats ids as text', () => {
    const {dataset} = buildFromFiles({
      locales: formatLocalesCsv({id: '016'}, {id: '16'}),
      services: formatServicesCsv({localeId: '016'}),
    });

    expect(dataset.locales.map(({id, schedules}) => [id, schedules.length])).toEqual([
      ['016', 1],
      ['16', 0],
    ]);
  });

  it('gives the same JSON for any row order and build date', () => {
    const locales = [{}, {id: 'luna'}, {id: 'tokyo', country: 'JP', lat: '35.7', lon: '139.7'}];
    const services = [{}, {durationMin: '90'}, {day: 'Sun'}, {language: 'Cebuano'}];

    const forward = buildFromFiles({locales: formatLocalesCsv(...locales), services: formatServicesCsv(...services)});
    const reversed = buildFromFiles(
      {locales: formatLocalesCsv(...locales.toReversed()), services: formatServicesCsv(...services.toReversed())},
      Date.parse('2030-06-01T00:00:00Z'),
    );

    expect(JSON.stringify(reversed.dataset)).toBe(JSON.stringify(forward.dataset));
  });

  it('reports every error of both files with file, line, column and value', () => {
    const errors = listBuildErrors({
      locales: formatLocalesCsv({name: '', lat: '95'}, {}),
      services: formatServicesCsv({startTime: '25:00'}, {localeId: 'luna'}),
    });

    expect(errors).toEqual([
      'locales.csv, line 2, column name, value "": a value is required',
      'locales.csv, line 2, column lat, value "95": expected decimal degrees from -90 to 90',
      'locales.csv, line 3, column id, value "mabini": duplicate of the id on line 2',
      'services.csv, line 2, column startTime, value "25:00": expected one time, such as 19:30 or 7:30 PM',
      'services.csv, line 3, column localeId, value "luna": no such id in locales.csv; case and leading zeros must match',
    ]);
  });

  it.each([
    ['country', 'UK'],
    ['lat', '0x10'],
    ['lon', '121.05 W'],
    ['city', '#REF!'],
    ['city', 'ParaÃ±aque'],
    ['region', 'N/A'],
    ['sourceUrl', 'http://example.org'],
    ['timezone', 'Asia/Cebu'],
    ['timezone', 'EST'],
    ['timezone', 'Etc/GMT+8'],
  ])('rejects the locale %s "%s"', (column, value) => {
    expect(listBuildErrors({locales: formatLocalesCsv({[column]: value})})).toEqual([
      expect.stringContaining(`locales.csv, line 2, column ${column}, value "${value}"`),
    ]);
  });

  it.each([
    ['day', '1'],
    ['day', 'Sat/Sun'],
    ['audience', 'youth'],
    ['durationMin', '1:30'],
    ['durationMin', '2'],
    ['durationMin', '45.5'],
    ['type', 'monthly'],
  ])('rejects the service %s "%s"', (column, value) => {
    expect(listBuildErrors({services: formatServicesCsv({[column]: value})})).toEqual([
      expect.stringContaining(`services.csv, line 2, column ${column}, value "${value}"`),
    ]);
  });

  it('rejects a file with no locales', () => {
    expect(listBuildErrors({locales: 'id,name,address,city,country,lat,lon,updatedAt\n'})).toContain(
      'locales.csv: no rows after the header',
    );
  });

  it('warns about a service at midnight', () => {
    expect(buildFromFiles({services: formatServicesCsv({startTime: '12:00 AM'})}).warnings).toEqual([
      'services.csv, line 2, column startTime, value "12:00 AM": outside 04:00 to 22:00; check for swapped AM and PM',
    ]);
  });
});
