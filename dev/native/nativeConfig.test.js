import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { runExpo } from '../expoCli.js';
import { APP_DIRECTORY } from '../paths.js';

const config = JSON.parse(await runExpo(APP_DIRECTORY, ['config', '--type', 'introspect', '--json']));
const { infoPlist } = config._internal.modResults.ios;
const { gradleProperties, manifest: manifestFile } = config._internal.modResults.android;
const { manifest } = manifestFile;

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
});

describe('the Android config', () => {
  it('requests high sensor sampling and coarse location, and no microphone', () => {
    assert.deepEqual(listPermissions({ isRemoved: false }), [
      'ACCESS_COARSE_LOCATION',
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

  it('raises the storage cap', () => {
    assert.equal(gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value, '512');
  });

  it('keeps sessions out of the system backup', () => {
    assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  });
});
