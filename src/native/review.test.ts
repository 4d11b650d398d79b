import { nativeModules, PLATFORMS, setPlatform } from '../../test/native/nativeModules';
import { Linking } from 'react-native';
import { reviewService } from './review';
import storeListing from './storeListing.json';

afterEach(() => void jest.restoreAllMocks());

test.each(PLATFORMS)('on %s a requested prompt resolves to true', async (platform) => {
  setPlatform(platform);
  expect(await reviewService.requestReview()).toBe(true);
});

test('without Play Services the request rejects', async () => {
  setPlatform('android');
  nativeModules.InAppReviewModule.show.mockRejectedValueOnce(new Error('NOT_AVAILABLE'));
  await expect(reviewService.requestReview()).rejects.toThrow('NOT_AVAILABLE');
});

test.each([
  ['android', '', 'https://play.google.com/store/apps/details?id=com.acreline.app'],
  ['ios', '123', 'https://apps.apple.com/app/id123?action=write-review'],
  ['ios', '', 'https://apps.apple.com/search?term=Acreline'],
])('on %s with App Store ID "%s" the store page is %s', async (platform, id, expectedUrl) => {
  setPlatform(platform);
  jest.replaceProperty(storeListing, 'appStoreId', id);
  await reviewService.openStorePage();
  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});
