import { listFiles, readText } from './projectFiles';

/** Every way to send a request from JavaScript, including those of the installed libraries. */
const REQUEST_PATTERN =
  /\b(fetch\(|XMLHttpRequest|WebSocket|EventSource|downloadFile|uploadFiles|addressForCoordinate|UrlTile|WMSTile|kmlSrc|SvgUri|useNetInfo)|uri: ['"`]http/;

test('no source file can send a request', () => {
  const sourcePaths = listFiles('src').filter((path) => /(?<!\.test)\.tsx?$/.test(path));
  expect(sourcePaths).toContain('native/network.ts');
  expect(sourcePaths.filter((path) => REQUEST_PATTERN.test(readText(`src/${path}`)))).toEqual([]);
});
