import { createFakeLocale, createFakeNetwork, createFakeReview, createFakeSystem } from './device';
import { createFakeFiles, createFakeGallery, createFakeShare } from './files';
import { createFakeGraphics } from './graphics';
import { createFakeLocation } from './location';
import { createFakeMapView } from './map';
import { createFakeStorage } from './storage';

export function createFakeServices(overrides = {}) {
  const files = overrides.files ?? createFakeFiles();
  return {
    MapView: createFakeMapView(),
    storage: createFakeStorage(),
    location: createFakeLocation(),
    network: createFakeNetwork(),
    locale: createFakeLocale(),
    files,
    gallery: createFakeGallery(files),
    share: createFakeShare(files),
    review: createFakeReview(),
    system: createFakeSystem(),
    graphics: createFakeGraphics(),
    ...overrides,
  };
}
