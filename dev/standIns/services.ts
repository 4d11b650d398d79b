import type { Services } from '../../src/services/services';
import { useScenario } from '../scenario';
import { locale, network, review, system } from './device';
import { files, gallery, share } from './files';
import { createGraphicsService } from './graphics';
import { emitFix, location } from './location';
import { getMapState, MapView } from './map/MapView';
import { openStorage } from './storage';

export async function createStandIns(): Promise<Services> {
  const storage = await openStorage();
  window.preview = { setScenario: useScenario.setState, emitFix, getMapState };
  return {
    MapView,
    storage,
    location,
    network,
    locale,
    files,
    gallery,
    share,
    review,
    system,
    graphics: createGraphicsService(),
  };
}
