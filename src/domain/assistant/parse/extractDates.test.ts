import {extractDates} from './extractDates';

describe('extractDates', () => {
  it.each([
    ['on January 17', {month: 1, dayOfMonth: 17}],
    ['Jan. 17th, 2028 at 7pm', {month: 1, dayOfMonth: 17, year: 2028}],
    ['at 7 jan 17', {month: 1, dayOfMonth: 17}],
    ['the 3rd of feb', {month: 2, dayOfMonth: 3}],
    ['sa ika-17 ng enero', {month: 1, dayOfMonth: 17}],
    ['may samba ba sa jan 14', {month: 1, dayOfMonth: 14}],
    ['on the 17th', {dayOfMonth: 17}],
    ['samba sa 17', {dayOfMonth: 17}],
    ['1/17', {month: 1, dayOfMonth: 17}],
    ['17/1/27', {month: 1, dayOfMonth: 17, year: 2027}],
    ['2027-02-03', {month: 2, dayOfMonth: 3, year: 2027}],
    ['services may 5', {month: 5, dayOfMonth: 5}],
    ['sa may 5 ba may samba', {month: 5, dayOfMonth: 5}],
    ['5th of may', {month: 5, dayOfMonth: 5}],
  ])('reads the date in "%s"', (question, expected) => {
    expect(extractDates(question).dates).toEqual([{kind: 'day', ...expected}]);
  });

  it.each(['2/3', 'jan 16 or 17', 'jan 16-17'])('finds no single day in "%s"', question => {
    expect(extractDates(question).dates).toEqual([{kind: 'unspecific'}]);
  });

  it.each([
    'may 7pm ba',
    'may 19:30 ba',
    'may 7 ng gabi ba',
    'may 20 minutes pa',
    'alas 7 may samba ba',
    'sa may 7-eleven',
    'may samba ba jan 7pm',
    '7:30 jan sa inyo',
    'ika-7 ng gabi',
    '6/7pm',
    '9.30-10.30',
    'the 2nd service',
    'near 5th avenue',
  ])('finds no date in "%s"', question => {
    expect(extractDates(question)).toEqual({text: question, dates: []});
  });
});
