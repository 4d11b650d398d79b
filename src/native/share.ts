import Share from 'react-native-share';
import type { ShareService } from '../services/files';

export const shareService: ShareService = {
  async shareFile({ uri, mimeType }) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },
};
