import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { version } from '../../../package.json';
import { accelerometer } from './accelerometer';
import { audioSession } from './audioSession';
import { backButton } from './backButton';
import { createBeatPlayer } from './beatPlayer';
import { createClipPlayer } from './clipPlayer';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { lifecycle } from './lifecycle';
import { linking } from './linking';
import { locale } from './locale';
import { location } from './location';
import { logger } from './logger';
import { network } from './network';
import { shareSheet } from './shareSheet';
import { createSpeech } from './speech';
import { textSize } from './textSize';
import { tokenStore } from './tokenStore';

/** Returns one adapter per phone capability. No other part of the app calls these native modules. */
export const createDevice = () => ({
  accelerometer,
  appInfo: { appVersion: version, platform: Platform.OS },
  audioSession,
  backButton,
  beatPlayer: createBeatPlayer(),
  clipPlayer: createClipPlayer(),
  createUuid: randomUUID,
  haptics,
  keepAwake,
  keyValueStorage: AsyncStorage,
  lifecycle,
  linking,
  locale,
  location,
  logger,
  network,
  shareSheet,
  speech: createSpeech(),
  textSize,
  tokenStore,
});
