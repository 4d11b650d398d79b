import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Stores } from './createStores';

export { createStores } from './createStores';

const StoresContext = createContext<Stores | null>(null);

export function StoresProvider({ stores, children }: { stores: Stores; children: ReactNode }) {
  useEffect(() => {
    // Retries a failed write before the system can end the process, and when the user returns
    // from freeing up space.
    const subscription = AppState.addEventListener('change', () => void stores.save());
    return () => subscription.remove();
  }, [stores]);

  return <StoresContext value={stores}>{children}</StoresContext>;
}

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('useStores must be called inside StoresProvider.');
  }
  return stores;
}
