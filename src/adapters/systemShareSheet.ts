import Share from 'react-native-share';
import type { ShareSheet } from '../services/device/shareSheet';

export function createSystemShareSheet(): ShareSheet {
  return {
    shareLink: async ({ title, url }) => {
      await Share.open({ message: title, subject: title, url, failOnCancel: false });
    },
    shareFile: async file => {
      await Share.open({ url: file.uri, type: file.mimeType, subject: file.name, failOnCancel: false });
    },
  };
}
