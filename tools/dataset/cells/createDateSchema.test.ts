import {createDateSchema} from './createDateSchema';

const parseDate = (text: string, ...otherValues: string[]) => createDateSchema([text, ...otherValues]).parse(text);

describe('createDateSchema', () => {
  it.each([
    '2026-12-30',
    '2026/12/30',
    '20261230',
    '2026-12-30 00:00:00',
    '2026-12-30T23:00:00-08:00',
    '12/30/2026',
    '12/30/26',
    '30.12.2026',
    '30-Dec-26',
    '30 December 2026',
    'Dec 30, 2026',
    'Wednesday, December 30, 2026',
  ])('reads %s', text => {
    expect(parseDate(text)).toBe('2026-12-30');
  });

  it.each([
    ['30/12/2026', '2027-02-01'],
    ['12/30/2026', '2027-01-02'],
  ])('takes the order of day and month from %s', (otherValue, expectedDate) => {
    expect(parseDate('01/02/2027', otherValue)).toBe(expectedDate);
  });

  it('rejects a date whose order no other date establishes', () => {
    expect(() => parseDate('01/02/2027', '2026-12-30')).toThrow('ambiguous date; write 2027-01-02 or 2027-02-01');
  });

  it('rejects a date when the other dates use both orders', () => {
    expect(() => parseDate('01/02/2027', '30/12/2026', '12/30/2026')).toThrow('ambiguous date');
  });

  it.each(['2026-02-30', '1970-01-01', '0226-12-30', '46386', 'December 2026'])('rejects %s', text => {
    expect(() => parseDate(text)).toThrow('expected a date in 2000 or later');
  });
});
