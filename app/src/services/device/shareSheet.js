import { Share } from 'react-native';

export const shareSheet = {
  shareText: (text) => Share.share({ message: text }),
};
