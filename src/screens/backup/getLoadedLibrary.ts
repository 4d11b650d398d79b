import type { Stores } from '../../stores/createStores';
import type { LibraryState } from '../../stores/library';

/** Rejects unless the library could be read, so that a failed read is never taken as empty. */
export async function getLoadedLibrary(stores: Stores): Promise<LibraryState> {
  await stores.loaded;
  const state = stores.library.getState();
  if (state.status !== 'ready') {
    throw new Error(`The library status is ${state.status}.`);
  }
  return state;
}
