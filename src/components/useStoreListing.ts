import { useTranslation } from 'react-i18next';
import { useServices } from '../services/services';
import { showToast } from './toast';

interface StoreListingActions {
  openStorePage(): Promise<void>;
  /** Requests the system review prompt, or opens the store page where that is unavailable. */
  rateApp(): Promise<void>;
}

/** Neither action rejects. */
export function useStoreListing(): StoreListingActions {
  const { t } = useTranslation();
  const { review } = useServices();

  async function openStorePage() {
    await review
      .openStorePage()
      .catch(() => showToast({ message: t('settings.storeUnavailable') }));
  }

  async function rateApp() {
    const wasRequested = await review.requestReview().catch(() => false);
    if (!wasRequested) {
      await openStorePage();
    }
  }

  return { openStorePage, rateApp };
}
