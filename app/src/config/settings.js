export const DEFAULT_SETTINGS = {
  countryOverride: null,
  detectedCountry: null,
  voiceOn: true,
  voiceRate: 1,
  metronomeOn: true,
  defaultInput: 'tap',
  defaultView: 'guided',
  diagnosticsOn: true,
  lastBackupAt: null,
  isDisclaimerAcknowledged: false,
  bannerCollapsedVersion: null,
};

export const VOICE_RATES = [0.8, 0.9, 1, 1.1, 1.2, 1.3];
