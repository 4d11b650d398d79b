import { createLazyGraphicsService } from './lazyGraphics';

const RESOURCES = { skia: { TypefaceFontProvider: { Make: () => ({}) } }, fontFiles: {} };

it('loads nothing before first use, and only once afterwards', async () => {
  const loadResources = jest.fn(async () => RESOURCES);
  const service = createLazyGraphicsService(loadResources);
  expect(loadResources).not.toHaveBeenCalled();

  await Promise.all([service.loadGraphics(), service.loadGraphics()]);

  expect(loadResources).toHaveBeenCalledTimes(1);
});

it('loads again after a failure', async () => {
  const loadResources = jest
    .fn(async () => RESOURCES)
    .mockRejectedValueOnce(new Error('No memory.'));
  const service = createLazyGraphicsService(loadResources);

  await expect(service.loadGraphics()).rejects.toThrow('No memory.');
  await expect(service.loadGraphics()).resolves.toMatchObject({ skia: RESOURCES.skia });
});
