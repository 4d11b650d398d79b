import Clipboard from '@react-native-clipboard/clipboard';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';
import type { SystemService } from '../services/device';

export const systemService: SystemService = {
  copyText: (text) => Clipboard.setString(text),
  openAppSettings: () => Linking.openSettings(),
  setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
};
