import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { createSpeech } from '../../src/services/device/speech';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn() }));

it('speaks English at the given rate, in the audio session of the app', () => {
  const expectedLanguage = { ios: 'en-US', android: 'en' }[Platform.OS];

  createSpeech().speak('Faster', { rate: 0.8 });

  expect(Speech.speak).toHaveBeenCalledWith('Faster', { language: expectedLanguage, rate: 0.8, useApplicationAudioSession: true });
});

it.each([
  [['de-DE', 'en-GB'], true],
  [['en'], true],
  [['de-DE', 'fr-FR'], false],
  [[], false],
])('finds an English voice among %j: %s', async (languages, expectedResult) => {
  Speech.getAvailableVoicesAsync.mockResolvedValue(languages.map((language) => ({ language })));
  const speech = createSpeech();

  await speech.startEngine();

  expect(speech.hasEnglishVoice()).toBe(expectedResult);
});

it('has no English voice before the engine has started', () => {
  expect(createSpeech().hasEnglishVoice()).toBe(false);
});
