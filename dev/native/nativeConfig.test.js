import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { runExpo } from '../expoCli.js';
import { APP_DIRECTORY } from '../paths.js';

const config = JSON.parse(await runExpo(APP_DIRECTORY, ['config', '--type', 'introspect', '--json']));
const { infoPlist } = config._internal.modResults.ios;
const { gradleProperties, manifest: manifestFile } = config._internal.modResults.android;
const { manifest } = manifestFile;
const { privacyManifests } = config.ios;

const listPermissions = ({ isRemoved }) =>
  manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();

describe('the iOS config', () => {
  it('has purpose strings only for location in use and motion', () => {
    const purposeKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    assert.deepEqual(purposeKeys.sort(), ['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription']);
  });

  it('asks for approximate location', () => {
    assert.equal(infoPlist.NSLocationDefaultAccuracyReduced, true);
  });

  it('allows background audio', () => {
    assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
  });

  it('starts the app from a scene delegate', () => {
    const [scene] = infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;

    assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  });

  it('declares that it uses only exempt encryption', () => {
    assert.equal(infoPlist.ITSAppUsesNonExemptEncryption, false);
  });
});

describe('the iOS privacy manifest', () => {
  it('declares no tracking', () => {
    assert.equal(privacyManifests.NSPrivacyTracking, false);
  });

  it('links the backup to the user, and not the diagnostics', () => {
    const dataTypes = privacyManifests.NSPrivacyCollectedDataTypes.map((dataType) => [
      dataType.NSPrivacyCollectedDataType,
      dataType.NSPrivacyCollectedDataTypeLinked,
    ]);

    assert.deepEqual(dataTypes, [
      ['NSPrivacyCollectedDataTypeEmailAddress', true],
      ['NSPrivacyCollectedDataTypeHealth', true],
      ['NSPrivacyCollectedDataTypeOtherUserContent', true],
      ['NSPrivacyCollectedDataTypeOtherDiagnosticData', false],
    ]);
  });

  it('gives a reason for each restricted API that the libraries use', () => {
    const apiTypes = privacyManifests.NSPrivacyAccessedAPITypes.map((apiType) => [
      apiType.NSPrivacyAccessedAPIType,
      apiType.NSPrivacyAccessedAPITypeReasons,
    ]);

    assert.deepEqual(apiTypes, [
      ['NSPrivacyAccessedAPICategoryDiskSpace', ['E174.1']],
      ['NSPrivacyAccessedAPICategoryFileTimestamp', ['C617.1']],
      ['NSPrivacyAccessedAPICategorySystemBootTime', ['35F9.1']],
      ['NSPrivacyAccessedAPICategoryUserDefaults', ['CA92.1']],
    ]);
  });
});

describe('the Android config', () => {
  it('requests background playback, high sensor sampling and coarse location, and no microphone', () => {
    assert.deepEqual(listPermissions({ isRemoved: false }), [
      'ACCESS_COARSE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  });

  it('removes the unused permissions that libraries declare', () => {
    assert.deepEqual(listPermissions({ isRemoved: true }), [
      'ACCESS_FINE_LOCATION',
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('declares the playback service and no other', () => {
    const serviceNames = manifest.application[0].service.map(({ $: attributes }) => attributes['android:name']);

    assert.deepEqual(serviceNames, ['expo.modules.audio.service.AudioControlsService']);
  });

  it('raises the storage cap', () => {
    assert.equal(gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value, '512');
  });

  it('keeps sessions out of the system backup', () => {
    assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  });
});
