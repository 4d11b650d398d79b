import { listFiles, readText } from './projectFiles';

// An install with --ignore-scripts skips patch-package.
test.each(listFiles('patches'))('%s is applied', (fileName) => {
  const patch = readText(`patches/${fileName}`);
  const [, patchedPath] = /^\+\+\+ b\/(.+)$/m.exec(patch);
  const addedLines = patch.match(/^\+ .*$/gm).map((line) => line.slice(1));
  expect(readText(patchedPath).split('\n')).toEqual(expect.arrayContaining(addedLines));
});
