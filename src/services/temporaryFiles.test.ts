import { createFileName, removeExpiredFiles } from './temporaryFiles';

describe('createFileName', () => {
  it.each([
    ['Hillside farm', 'Hillside farm.png'],
    ['a/b: #1? 🌾', 'a b 1 🌾.png'],
    ['100% 北の畑', '100 北の畑.png'],
    ['../../secret', 'secret.png'],
    ['line\nbreak\0', 'line break.png'],
    ['photo\u202Egpj', 'photo gpj.png'],
    ['half \uD83C', 'half.png'],
    ['Etc.', 'Etc.png'],
    ['???', 'Acreline.png'],
  ])('turns %j into %j', (userText, expectedName) => {
    expect(createFileName(userText, 'png')).toBe(expectedName);
  });

  it('stays within the 255 bytes of a file name', () => {
    expect(Buffer.byteLength(createFileName('🌾'.repeat(80), 'geojson'))).toBeLessThanOrEqual(255);
  });
});

it('removes only the files that are more than a day old', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-11T12:00:00Z') });
  const files = { removeTemporaryFilesBefore: jest.fn() };

  await removeExpiredFiles(files);

  expect(files.removeTemporaryFilesBefore).toHaveBeenCalledWith(Date.parse('2027-01-10T12:00:00Z'));
});
