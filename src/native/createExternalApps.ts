import {Linking, Share} from 'react-native';
import type {ExternalApps} from '../services/ExternalApps';

export function createExternalApps(): ExternalApps {
  return {
    // canOpenURL is not called first, because it reports false for any scheme that the app has not declared.
    openUrl: url => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
    async shareText(text) {
      await Share.share({message: text});
    },
  };
}
