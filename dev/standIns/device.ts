import type {
  LocaleService,
  NetworkService,
  ReviewService,
  SystemService,
} from '../../src/services/device';
import { getScenario, useScenario } from '../scenario';

export const network: NetworkService = {
  subscribe(listener) {
    const reportStatus = () => listener(getScenario().network === 'offline');
    reportStatus();
    return useScenario.subscribe(reportStatus);
  },
};

export const locale: LocaleService = {
  getLanguageTags() {
    const { language } = getScenario();
    return language ? [language] : [...navigator.languages];
  },
  getNumberSeparators() {
    const parts = new Intl.NumberFormat(locale.getLanguageTags()).formatToParts(1_000_000.5);
    const separators = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
    return { decimal: separators.decimal, grouping: separators.group };
  },
};

export const review: ReviewService = {
  async requestReview() {
    const isAvailable = getScenario().review !== 'unavailable';
    if (isAvailable) {
      alert('Stand-in for the system review prompt');
    }
    return isAvailable;
  },
  openStorePage: async () => alert('Stand-in for the store page'),
};

export const system: SystemService = {
  copyText: (text) => void navigator.clipboard.writeText(text),
  openAppSettings: async () => alert('Stand-in for the system settings'),
  setKeepAwake() {},
};
