import { Linking, Platform } from 'react-native';
import InAppReview from 'react-native-in-app-review';
import type { ReviewService } from '../services/device';
import storeListing from './storeListing.json';

function getStorePageUrl(): string {
  const { androidPackageName, appStoreId } = storeListing;
  if (Platform.OS === 'android') {
    return `https://play.google.com/store/apps/details?id=${androidPackageName}`;
  }
  // App Store Connect assigns the identifier when the app's record is created.
  return appStoreId
    ? `https://apps.apple.com/app/id${appStoreId}?action=write-review`
    : 'https://apps.apple.com/search?term=Acreline';
}

export const reviewService: ReviewService = {
  async requestReview() {
    // On iOS the library resolves to the string "true".
    return InAppReview.isAvailable() && Boolean(await InAppReview.RequestInAppReview());
  },
  openStorePage: () => Linking.openURL(getStorePageUrl()),
};
