import { nativeModules } from '../../test/native/nativeModules';
import { Linking } from 'react-native';
import { systemService } from './system';

test('text is copied to the clipboard', () => {
  systemService.copyText('46.0, 14.0');
  expect(nativeModules.RNCClipboard.setString).toHaveBeenCalledWith('46.0, 14.0');
});

test("the app's page in the system settings opens", async () => {
  await systemService.openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 'activate'],
  [false, 'deactivate'],
])('setKeepAwake(%s) calls %s', (isEnabled, methodName) => {
  systemService.setKeepAwake(isEnabled);
  expect(nativeModules.ReactNativeKCKeepAwake[methodName]).toHaveBeenCalledTimes(1);
});
