import { spawnSync } from 'node:child_process';
import { dependencies } from '../../../package.json';
import licenses from './licenses.json';

test('licenses.json matches the installed dependencies', () => {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/generateLicenses.ts', '--check'],
    { encoding: 'utf8' },
  );

  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
});

test('every production dependency and the Inter typeface are listed', () => {
  expect(licenses.packages.map(({ name }) => name)).toEqual(
    expect.arrayContaining([...Object.keys(dependencies), 'Inter']),
  );
});
