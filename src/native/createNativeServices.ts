import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../services/services';
import { removeTemporaryFilesBefore, writeTemporaryFile } from './files/cache';
import { createExternalFileAccess } from './files/externalFiles';
import { galleryService } from './gallery';
import { createGraphicsService } from './graphics';
import { localeService } from './locale';
import { createLocationService } from './location';
import { GoogleMapView } from './map/GoogleMapView';
import { createNetworkService } from './network';
import { reviewService } from './review';
import { shareService } from './share';
import { systemService } from './system';

/** Names the SQLite file. With another name the app would start without the user's projects. */
const DATABASE_NAME = 'acreline';

export function createNativeServices(): Services {
  return {
    MapView: GoogleMapView,
    storage: createAsyncStorage(DATABASE_NAME),
    location: createLocationService(),
    network: createNetworkService(),
    locale: localeService,
    files: { ...createExternalFileAccess(), writeTemporaryFile, removeTemporaryFilesBefore },
    gallery: galleryService,
    share: shareService,
    review: reviewService,
    system: systemService,
    graphics: createGraphicsService(),
  };
}
