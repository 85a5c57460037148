import * as Linking from 'expo-linking';

export const linking = {
  // canOpenURL is not consulted, because it can return false for tel: on a phone that can call.
  openDialer: (number) => Linking.openURL(`tel:${number}`),

  openSystemSettings: () => Linking.openSettings(),
};
