import { defineConfig } from '@playwright/test';
import { SHARED_CONFIG } from './support/sharedConfig';

export default defineConfig(SHARED_CONFIG, {
  testDir: 'screenshots',
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'german', use: { locale: 'de-DE', viewport: { width: 320, height: 568 } } },
  ],
});
