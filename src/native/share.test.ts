import { nativeModules, PLATFORMS, setPlatform } from '../../test/native/nativeModules';
import { shareService } from './share';

const FILE = { uri: 'file:///cache/Farm.png', mimeType: 'image/png' };
const { open } = nativeModules.RNShare;

test.each([
  ['ios', { urls: [FILE.uri] }],
  ['android', { url: FILE.uri }],
])('on %s the sheet receives the file and its type', async (platform, expectedOptions) => {
  setPlatform(platform);
  await shareService.shareFile(FILE);
  expect(open.mock.lastCall[0]).toMatchObject({ ...expectedOptions, type: 'image/png' });
});

describe.each(PLATFORMS)('on %s', (platform) => {
  beforeEach(() => setPlatform(platform));

  test('cancelling is not an error', async () => {
    open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });
    await expect(shareService.shareFile(FILE)).resolves.toBeUndefined();
  });

  test('a failure to open the sheet rejects', async () => {
    open.mockRejectedValueOnce(new Error('not_available'));
    await expect(shareService.shareFile(FILE)).rejects.toThrow('not_available');
  });
});
