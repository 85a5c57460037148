import { screen } from '@testing-library/react-native';
import { OTHER_EMAIL } from '../fakes/fakeBackupApi';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { launchSignedIn, openAccount, requestCode, submitCode } from '../support/accountScreen';
import { advanceTime, pressButton, pressButtons, relaunchApp } from '../support/app';
import { buildSavedSession } from '../support/savedSession';

let phone;
let backupApi;

const openHistory = () => pressButtons('Back', 'Back', 'History');
const deleteCloudData = () => pressButtons('Delete all cloud data', 'Delete cloud data');

const signInAsOtherUser = async () => {
  await requestCode(OTHER_EMAIL);
  await submitCode();
};

beforeEach(async () => {
  phone = await launchSignedIn({ sessions: [buildSavedSession()] });
  backupApi = phone.backupApi;
  await openAccount();
});

it('does not show "Synced" while signed out', async () => {
  await pressButton('Sign out');

  await openHistory();

  expect(screen.getByLabelText('Signed out')).toBeOnTheScreen();
});

it('offers to sign in again in History after a 401', async () => {
  allowLoggedErrors('backup_failed');
  backupApi.expireAllTokens();
  await pressButton('Back up now');
  await openHistory();

  await pressButton('Sign in again');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ada@example.com');
});

it('says how many sessions are hidden from another account', async () => {
  await pressButton('Sign out');
  await signInAsOtherUser();

  await openHistory();

  expect(screen.getByText('1 session of another account is hidden.')).toBeOnTheScreen();
});

describe('after deleting all cloud data', () => {
  beforeEach(() => deleteCloudData());

  it('confirms the deletion and signs out', () => {
    expect(screen.getByText(/Your cloud data is deleted/)).toBeOnTheScreen();
    expect(screen.getByText('Back up your sessions')).toBeOnTheScreen();
  });

  it('keeps the sessions as local only', async () => {
    await openHistory();

    expect(screen.getByLabelText('Local only')).toBeOnTheScreen();
  });

  it.each([
    [['Add to my account'], 1, 'Everything is backed up'],
    [['Keep on this phone only'], 0, 'This account is backed up'],
    [['Keep on this phone only', 'Add to backup', 'Add to my account'], 1, 'Everything is backed up'],
  ])('asks the next account, and after %j has uploaded %i', async (buttonNames, expectedCount, expectedHeadline) => {
    await signInAsOtherUser();

    await pressButtons(...buttonNames);

    expect(backupApi.listStoredSessions(OTHER_EMAIL)).toHaveLength(expectedCount);
    expect(screen.getByText(expectedHeadline)).toBeOnTheScreen();
  });
});

it('offers no Cancel once the deletion is sent', async () => {
  backupApi.delayMs = 5000;

  await deleteCloudData();

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

it('does not claim a deletion if the token had expired', async () => {
  backupApi.expireAllTokens();

  await deleteCloudData();

  expect(screen.getByText('Could not delete your cloud data. Sign in again first.')).toBeOnTheScreen();
});

describe.each([
  ['response', true, /the deletion appears to have worked/],
  ['request', false, /Your cloud data was not deleted/],
])('if the %s of the deletion is lost', (_description, isResponseLost, expectedOutcome) => {
  beforeEach(async () => {
    allowLoggedErrors('backup_failed');
    Object.assign(backupApi, { failure: {}, isResponseLost });
    await deleteCloudData();
  });

  it('says that it is not confirmed, also after a relaunch', async () => {
    await relaunchApp(phone);

    await openAccount();

    expect(screen.getByText('Deletion not confirmed')).toBeOnTheScreen();
  });

  it('does not show the session as synced', async () => {
    await openHistory();

    expect(screen.getByLabelText('Pending')).toBeOnTheScreen();
  });

  it('tells the outcome once the server answers', async () => {
    backupApi.failure = null;

    await advanceTime(30000);

    expect(screen.getByText(expectedOutcome)).toBeOnTheScreen();
  });
});
