import {Platform} from 'react-native';
import {createFixGetter} from './createFixGetter';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const {setRNConfiguration, getCurrentPosition} = jest.requireMock<
  Record<'setRNConfiguration' | 'getCurrentPosition', jest.Mock>
>('@react-native-community/geolocation');

type NativeResponse = {delayMs: number} & ({lat: number; ageMs: number} | {errorCode: number});

const NOW_MS = 1_800_000_000_000;
const HOUR_MS = 3_600_000;
const UNAVAILABLE = {errorCode: 2, delayMs: 0};
const TIMEOUT = {errorCode: 3, delayMs: 500};

function createFixResponse(lat: number, {ageMs = 0, delayMs = 0} = {}): NativeResponse {
  return {lat, ageMs, delayMs};
}

/** Answers native requests with responses, in order. Later requests get no callback. */
async function getFixWithResponses(responses: NativeResponse[]) {
  for (const response of responses) {
    getCurrentPosition.mockImplementationOnce((onSuccess, onError) =>
      setTimeout(() => {
        if ('errorCode' in response) {
          onError({code: response.errorCode});
          return;
        }
        const coords = {latitude: response.lat, longitude: 121, accuracy: 30};
        onSuccess({coords, timestamp: Date.now() - response.ageMs});
      }, response.delayMs),
    );
  }

  const fixPromise = createFixGetter()();
  await jest.runAllTimersAsync();
  return fixPromise;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({now: NOW_MS});
});
afterEach(() => jest.useRealTimers());

it("turns off the library's permission requests and background updates", () => {
  createFixGetter();

  expect(setRNConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
});

it.each(['android', 'ios'] as const)('resolves with no fix on %s when no callback ever runs', async platform => {
  jest.replaceProperty(Platform, 'OS', platform);

  await expect(getFixWithResponses([])).resolves.toBeUndefined();
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('starts the network and GPS requests together', () => {
    void createFixGetter()();

    expect(getCurrentPosition.mock.calls.map(call => call[2])).toEqual([
      {enableHighAccuracy: false, timeout: 10_000, maximumAge: 60_000, distanceFilter: 0},
      {enableHighAccuracy: true, timeout: 45_000, maximumAge: 60_000, distanceFilter: 0},
    ]);
  });

  it('returns the first new fix without waiting for the other provider', async () => {
    const fix = await getFixWithResponses([createFixResponse(14), createFixResponse(15, {delayMs: 30_000})]);

    expect(fix).toEqual({position: {lat: 14, lon: 121}, accuracyM: 30, timestampMs: 1_800_000_000_000});
  });

  it('waits for GPS when the network request times out', async () => {
    const fix = await getFixWithResponses([TIMEOUT, createFixResponse(15, {delayMs: 40_000})]);

    expect(fix?.position.lat).toBe(15);
  });

  it('waits for the network when approximate permission fails the GPS request at once', async () => {
    const fix = await getFixWithResponses([createFixResponse(14, {delayMs: 5_000}), UNAVAILABLE]);

    expect(fix?.position.lat).toBe(14);
  });

  it("returns the newer of the providers' last known fixes when both time out", async () => {
    const lastKnownResponses = [createFixResponse(14, {ageMs: 5 * HOUR_MS}), createFixResponse(15, {ageMs: HOUR_MS})];

    const fix = await getFixWithResponses([TIMEOUT, TIMEOUT, ...lastKnownResponses]);

    expect(fix?.position.lat).toBe(15);
  });

  it('resolves with no fix when location is switched off', async () => {
    await expect(getFixWithResponses([UNAVAILABLE, UNAVAILABLE, UNAVAILABLE, UNAVAILABLE])).resolves.toBeUndefined();
  });
});

describe('on iOS', () => {
  const staleResponse = createFixResponse(35, {ageMs: 8 * HOUR_MS});

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('makes one request when the first fix is new', async () => {
    await getFixWithResponses([createFixResponse(14)]);

    expect(getCurrentPosition).toHaveBeenCalledTimes(1);
  });

  it('retries twice after "location unknown"', async () => {
    const fix = await getFixWithResponses([UNAVAILABLE, UNAVAILABLE, createFixResponse(14, {delayMs: 20_000})]);

    expect(fix?.position.lat).toBe(14);
  });

  it('retries after a stale cached fix', async () => {
    const fix = await getFixWithResponses([staleResponse, createFixResponse(14, {delayMs: 20_000})]);

    expect(fix?.position.lat).toBe(14);
  });

  it('returns the stale fix with its own timestamp when no new one arrives', async () => {
    const fix = await getFixWithResponses([staleResponse, TIMEOUT, TIMEOUT]);

    expect(fix?.timestampMs).toBe(1_799_971_200_000);
  });

  it('asks only for the last known fix after a timeout', async () => {
    await getFixWithResponses([TIMEOUT, TIMEOUT]);

    expect(getCurrentPosition.mock.calls.map(call => call[2].timeout)).toEqual([45_000, 500]);
  });
});
