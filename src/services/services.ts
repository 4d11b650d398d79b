import { createContext, useContext, type ComponentType } from 'react';
import type { LocaleService, NetworkService, ReviewService, SystemService } from './device';
import type { FileService, GalleryService, ShareService } from './files';
import type { GraphicsService } from './graphics';
import type { LocationService } from './location';
import type { MapViewProps } from './map';
import type { KeyValueStorage } from './storage';

/** Everything that the app needs from the platform. Each entry point hands one to `App`. */
export interface Services {
  MapView: ComponentType<MapViewProps>;
  storage: KeyValueStorage;
  location: LocationService;
  network: NetworkService;
  locale: LocaleService;
  files: FileService;
  gallery: GalleryService;
  share: ShareService;
  review: ReviewService;
  system: SystemService;
  graphics: GraphicsService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices must be called inside ServicesContext.');
  }
  return services;
}
