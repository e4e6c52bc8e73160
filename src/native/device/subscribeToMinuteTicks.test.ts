import {subscribeToMinuteTicks} from './subscribeToMinuteTicks';

function recordTicks() {
  const tickTimes: string[] = [];
  const unsubscribe = subscribeToMinuteTicks(() => tickTimes.push(new Date().toISOString().slice(11, 19)));
  return {tickTimes, unsubscribe};
}

beforeEach(() => jest.useFakeTimers({now: Date.parse('2027-01-10T09:00:45Z')}));
afterEach(() => jest.useRealTimers());

it('ticks at the start of each minute', () => {
  const {tickTimes} = recordTicks();

  jest.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual(['09:01:00', '09:02:00']);
});

it('realigns after a late tick', () => {
  const {tickTimes} = recordTicks();

  jest.setSystemTime(Date.parse('2027-01-10T11:30:05Z'));
  jest.advanceTimersByTime(60_000);

  expect(tickTimes).toEqual(['11:30:20', '11:31:00']);
});

it('stops after unsubscribe', () => {
  const {tickTimes, unsubscribe} = recordTicks();
  jest.advanceTimersByTime(15_000);

  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(tickTimes).toEqual(['09:01:00']);
});
