import { test as base, expect } from '@playwright/test';
import { createInstance } from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './sharedConfig';

type Translate = (key: string, values?: Record<string, unknown>) => string;

/** Returns a function that looks up the UI text of `language`, and throws on an unknown key. */
export function createTranslator(language: string): Translate {
  const directory = path.join(PROJECT_DIRECTORY, 'src/i18n/locales', language);
  const sections = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      path.parse(fileName).name,
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: Object.fromEntries(sections) } },
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`Unknown translation key ${key} for language ${language}.`);
    },
  });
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
    await runTest(createTranslator(new Intl.Locale(locale!).language));
  },
});
