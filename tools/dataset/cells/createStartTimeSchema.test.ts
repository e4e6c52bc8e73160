import {createStartTimeSchema} from './createStartTimeSchema';

const parseTime = (text: string, otherValues: string[]) => createStartTimeSchema([text, ...otherValues]).parse(text);

describe('createStartTimeSchema', () => {
  it.each([
    ['19:30', '19:30'],
    ['19:30:00', '19:30'],
    ['19h30', '19:30'],
    ['5:45', '05:45'],
    ['7:30 PM', '19:30'],
    ['07:30:00 pm', '19:30'],
    ['7.30 p.m.', '19:30'],
    ['7pm', '19:00'],
    ['12:00 PM', '12:00'],
    ['12:15 AM', '00:15'],
  ])('reads %s as %s', (text, expectedTime) => {
    expect(parseTime(text, ['18:00'])).toBe(expectedTime);
  });

  it('reads a two-digit hour as 24-hour time when few rows use AM or PM', () => {
    expect(parseTime('10:00', ['18:00', '7:30 PM'])).toBe('10:00');
  });

  it.each([
    ['7:30', ['6:00 PM']],
    ['7:30', ['18:00', '19:00', '6:00 PM']],
    ['10:00', ['6:00 AM', '6:00 PM']],
    ['07:30', ['06:00 AM', '06:00 PM']],
    ['7:30', ['6:00', '10:00']],
  ])('rejects %s beside %j as ambiguous', (text, otherValues) => {
    expect(() => parseTime(text, otherValues)).toThrow('ambiguous time');
  });

  it.each(['24:00', '19:60', '19:30 AM', '7', '19.3', '0.8125', '7:30-8:30 PM'])('rejects %s', text => {
    expect(() => parseTime(text, ['18:00'])).toThrow('expected one time');
  });
});
