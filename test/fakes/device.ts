import { act } from '@testing-library/react-native';

export function createFakeNetwork({ isOffline = false } = {}) {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOffline);
      return () => listeners.delete(listener);
    },
    async setOffline(value) {
      isOffline = value;
      await act(async () => listeners.forEach((listener) => listener(value)));
    },
  };
}

export function createFakeLocale({ languageTags = ['en-GB'], decimal = '.', grouping = ',' } = {}) {
  return {
    getLanguageTags: jest.fn(() => languageTags),
    getNumberSeparators: jest.fn(() => ({ decimal, grouping })),
  };
}

export function createFakeReview({ isAvailable = true } = {}) {
  return {
    requestReview: jest.fn(async () => isAvailable),
    openStorePage: jest.fn(async () => {}),
  };
}

export function createFakeSystem() {
  return { copyText: jest.fn(), openAppSettings: jest.fn(async () => {}), setKeepAwake: jest.fn() };
}
