import { system } from './native';
import { NativeModules, Platform } from 'react-native';
import { createDeviceServices } from '../../src/device/services';
import { refreshTimeZone } from '../../src/device/timeZone';
import { th } from '../../src/i18n/th';
import { hasText, tapControl } from '../support/app';
import { buildData } from '../support/records';
import { launchApp } from './deviceApp';

let spy;

afterEach(() => spy?.mockRestore());

describe('locale', () => {
  test.each([
    ['th', 'buddhist', true],
    ['th', 'gregory', Platform.OS === 'android'],
    ['en', 'gregory', false],
  ])('in %s on the %s calendar, usesBuddhistEra is %s', (languageCode, calendar, expected) => {
    system.locales = [{ languageCode, regionCode: 'TH' }];
    system.calendar = { calendar, uses24hourClock: false };
    expect(createDeviceServices().locale()).toEqual({
      languages: [languageCode],
      region: 'TH',
      uses24HourClock: false,
      usesBuddhistEra: expected,
    });
  });

  test('the app starts in Thai on a Thai phone', async () => {
    system.locales = [{ languageCode: 'th', regionCode: 'TH' }];
    await launchApp();
    expect(hasText(th.notebooks.addFirst)).toBe(true);
  });
});

describe('setSystemTheme', () => {
  beforeEach(() => launchApp({ data: buildData({ settings: { theme: 'dark' } }) }));

  test('applies the stored theme at launch', () => {
    expect(system.colorSchemeOverride).toBe('dark');
  });

  test('removes the override when System is chosen', async () => {
    await tapControl('Settings', 'tab');
    await tapControl('System', 'radio');
    expect(system.colorSchemeOverride).toBe('unspecified');
  });
});

describe('log', () => {
  test('writes a native storage error to the console, with the app’s prefix', async () => {
    spy = jest.spyOn(console, 'error').mockImplementation();
    jest
      .spyOn(NativeModules.RNCAsyncStorage, 'multiGet')
      .mockImplementationOnce((_keys, callback) => callback([{ message: 'disk I/O error' }]));
    await launchApp({ data: buildData() });
    expect(spy.mock.calls).toEqual([[expect.stringMatching(/^\[Saijai\] .*disk I\/O error/)]]);
  });
});

describe('onForeground', () => {
  test('refreshes the time zone before it calls the handler', () => {
    spy = jest.spyOn(Date.prototype, 'getHours');
    let probeCountAtHandler;
    const unsubscribe = createDeviceServices().onForeground(() => {
      probeCountAtHandler = spy.mock.calls.length;
    });
    system.setAppState('active');
    unsubscribe();
    expect(probeCountAtHandler).toBeGreaterThan(0);
  });

  test('stops calling the handler once unsubscribed', () => {
    const handler = jest.fn();
    const unsubscribe = createDeviceServices().onForeground(handler);
    unsubscribe();
    system.setAppState('active');
    expect(handler).not.toHaveBeenCalled();
  });
});

describe('refreshTimeZone', () => {
  // kCacheSize, kDSTDeltaMs and kMaxEpochTimeInMs in Hermes's DateCache.h.
  const CACHE_SIZE = 32;
  const CACHE_INTERVAL_MS = 19 * 24 * 60 * 60 * 1000;
  const MAX_EPOCH_TIME_MS = (2 ** 31 - 1) * 1000;
  let probeTimes;

  beforeEach(() => {
    spy = jest.spyOn(Date.prototype, 'getHours');
    refreshTimeZone();
    probeTimes = spy.mock.contexts.map((instant) => instant.getTime());
  });

  test('reads more separate intervals than Hermes caches', () => {
    const gaps = probeTimes.slice(1).map((time, index) => time - probeTimes[index]);
    expect(probeTimes.length).toBeGreaterThan(CACHE_SIZE);
    expect(Math.min(...gaps)).toBeGreaterThan(CACHE_INTERVAL_MS);
  });

  test('reads only future instants that Hermes does not map to another year', () => {
    expect(Math.min(...probeTimes)).toBeGreaterThan(Date.now());
    expect(Math.max(...probeTimes)).toBeLessThan(MAX_EPOCH_TIME_MS);
  });
});
