import { Linking } from 'react-native';
import type { LinkSource } from '../services/device/linkSource';

export function createSystemLinkSource(): LinkSource {
  return {
    getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
    subscribe: listener => {
      const subscription = Linking.addEventListener('url', event => listener(event.url));
      return () => subscription.remove();
    },
  };
}
