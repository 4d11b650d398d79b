import { test as base, expect } from '@playwright/test';
import { createI18n } from '../../src/i18n/createI18n';
import type { Language } from '../../src/model/settings';

export type Translate = (key: string, values?: Record<string, unknown>) => string;

/** Returns a function that looks up the UI text of `language`, and throws on an unknown key. */
function createTranslator(language: Language): Translate {
  const i18n = createI18n(language);
  i18n.options.parseMissingKeyHandler = (key) => {
    throw new Error(`Unknown translation key ${key}.`);
  };
  return i18n.t as Translate;
}

/** Fails on an uncaught error in the page, and on a request to any host but localhost. */
export const test = base.extend<{ t: Translate }>({
  async context({ context }, runTest) {
    const problems: string[] = [];
    context.on('weberror', (event) => problems.push(event.error().stack ?? event.error().message));
    await context.route(
      ({ protocol, hostname }) => protocol.startsWith('http') && hostname !== 'localhost',
      (route) => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(context);
    expect(problems).toEqual([]);
  },
  async t({ locale }, runTest) {
    await runTest(createTranslator(locale!.split('-')[0] as Language));
  },
});
