import { screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/ApiError';
import { createFakeBackupApi } from '../fakes/fakeBackupApi';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { launchSignedIn, openAccount } from '../support/accountScreen';
import { pressButton, pressButtons, relaunchApp } from '../support/app';
import { waitForever } from '../support/phone';
import { buildSavedSession } from '../support/savedSession';
import { launchSignedInStore } from '../support/store';

describe('restoring 5 sessions', () => {
  let backupApi;

  beforeEach(async () => {
    const oldPhone = await launchSignedInStore({ sessions: Array.from({ length: 5 }, () => buildSavedSession()) });
    backupApi = createFakeBackupApi(oldPhone.backupApi.database);
  });

  it('shows progress in History', async () => {
    backupApi.listSessions = waitForever;
    await launchSignedIn({ backupApi });

    await pressButton('History');

    expect(screen.getByLabelText('Restoring sessions')).toBeOnTheScreen();
  });

  describe('if the first page fails', () => {
    beforeEach(async () => {
      Object.assign(backupApi, { failure: {}, failingMethod: 'listSessions' });
      await launchSignedIn({ backupApi });
      await pressButton('History');
    });

    it('says so in History', () => {
      expect(screen.getByText('Could not restore your sessions')).toBeOnTheScreen();
    });

    it('succeeds with "Try again"', async () => {
      backupApi.failure = null;

      await pressButton('Try again');

      expect(screen.getAllByLabelText('Synced')).toHaveLength(5);
    });
  });

  describe('if the second page fails', () => {
    let phone;

    beforeEach(async () => {
      backupApi.listSessions = jest.fn().mockImplementationOnce(backupApi.listSessions).mockRejectedValue(new ApiError({}));
      phone = await launchSignedIn({ backupApi });
    });

    it('counts the sessions that are still missing', async () => {
      await openAccount();

      expect(screen.getByText('2 of 5')).toBeOnTheScreen();
    });

    it('says so in History', async () => {
      await pressButton('History');

      expect(screen.getByText(/Some of your sessions may not be restored yet/)).toBeOnTheScreen();
    });

    it('claims no total after an offline relaunch', async () => {
      backupApi.failure = {};
      await relaunchApp(phone);

      await openAccount();

      expect(screen.getByText('Not known yet')).toBeOnTheScreen();
    });
  });
});

describe('with two sessions over the quota', () => {
  beforeEach(async () => {
    allowLoggedErrors('backup_rejected');
    const backupApi = createFakeBackupApi();
    Object.assign(backupApi, { failure: { status: 413, code: 'quota_exceeded' }, failingMethod: 'putSession' });
    await launchSignedIn({ backupApi, sessions: [buildSavedSession(), buildSavedSession()] });
    await openAccount();
  });

  it('says that the backup is full', () => {
    expect(screen.getByText('Your backup is full')).toBeOnTheScreen();
  });

  it('names the unsent changes before signing out', async () => {
    await pressButton('Sign out');

    expect(screen.getByText(/^2 changes on this phone will not be backed up/)).toBeOnTheScreen();
  });

  it('signs out after the confirmation', async () => {
    await pressButtons('Sign out', 'Sign out now');

    expect(screen.getByText('Back up your sessions')).toBeOnTheScreen();
  });
});
