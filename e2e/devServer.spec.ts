import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { expect, test } from './support';
import { PREVIEW_PORT, PROJECT_DIRECTORY } from './support/sharedConfig';

async function readAddress(output) {
  for await (const line of createInterface(output)) {
    const address = line.match(/http:\/\/localhost:\d+\//)?.[0];
    if (address) {
      return address;
    }
  }
  throw new Error('npm run dev exited without printing an address.');
}

test('npm run dev prints an address that serves the app', async ({ page }) => {
  test.slow();
  const { FORCE_COLOR, ...environment } = process.env;
  const server = spawn('npm', ['run', 'dev'], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...environment,
      NO_COLOR: '1',
      PREVIEW_PORT: String(PREVIEW_PORT + 100),
      PREVIEW_TILE_URL: '',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  try {
    await page.goto(await readAddress(server.stdout));
    await expect(page.getByText('No projects yet')).toBeVisible({ timeout: 120_000 });
  } finally {
    // The negative id addresses the process group, which includes Vite.
    process.kill(-server.pid);
  }
});
