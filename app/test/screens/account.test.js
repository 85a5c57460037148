import { screen } from '@testing-library/react-native';
import { allowLoggedErrors } from '../fakes/fakeLogger';
import { launchSignedIn, openAccount, requestCode, submitCode } from '../support/accountScreen';
import { enterText, advanceTime, launchApp, pressButton, pressButtons } from '../support/app';
import { buildSavedSession } from '../support/savedSession';

describe('signing in', () => {
  let backupApi;

  beforeEach(async () => {
    ({ backupApi } = await launchApp({ sessions: [buildSavedSession(), buildSavedSession()] }));
    await openAccount();
  });

  it('trims and lower-cases the email', async () => {
    await requestCode('  Ada@Example.COM ');

    expect(backupApi.calls).toEqual([{ method: 'requestCode', args: ['ada@example.com'] }]);
  });

  it.each(['', 'ada', 'ada@example', 'a da@example.com'])('explains the invalid email "%s"', async (email) => {
    await requestCode(email);

    expect(screen.getByText('Enter an email address, like name@example.com.')).toBeOnTheScreen();
  });

  it('shows that the code is being sent', async () => {
    backupApi.delayMs = 1000;

    await requestCode();

    expect(screen.getByRole('button', { name: 'Sending…' })).toBeBusy();
  });

  it.each([
    [{}, 'Could not reach the server. Check your connection and try again.'],
    [{ status: 503, code: 'mail_unavailable', retryAfterSec: 30 }, 'We could not send the email. Please try again in a few minutes.'],
    [{ status: 429, code: 'rate_limited', retryAfterSec: 130 }, 'Too many tries. Try again in 3 minutes.'],
    [{ status: 500 }, 'Something went wrong on our side. Please try again later.'],
  ])('explains the failure %j', async (failure, expectedMessage) => {
    backupApi.failure = failure;

    await requestCode();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('accepts a code whose request timed out', async () => {
    Object.assign(backupApi, { failure: {}, failingMethod: 'requestCode', isResponseLost: true });
    await requestCode();

    await pressButton('I already have a code');
    await submitCode();

    expect(screen.getByText('Everything is backed up')).toBeOnTheScreen();
  });

  describe('with a code sent', () => {
    beforeEach(() => requestCode());

    it.each(['482913', ' 482 913 ', 'Your code is 482-913.', '４８２９１３'])('accepts "%s"', async (code) => {
      await submitCode(code);

      expect(screen.getByText('Everything is backed up')).toBeOnTheScreen();
    });

    it.each([
      ['000000', 'That code is wrong or has expired.'],
      ['482', 'Enter all 6 digits.'],
    ])('rejects "%s"', async (code, expectedMessage) => {
      await submitCode(code);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    it('replaces a wrong code with one pasted after it', async () => {
      await submitCode('111111');

      await enterText('Sign-in code', '111111482913');

      expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('482913');
    });

    it('replaces a partly typed code with a pasted one', async () => {
      await enterText('Sign-in code', '48');

      await enterText('Sign-in code', '48482913');

      expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('482913');
    });

    it('leaves the caret on, without which Android offers no paste menu', () => {
      expect(screen.getByLabelText('Sign-in code')).not.toHaveProp('caretHidden');
    });

    it('accepts the code after Back', async () => {
      await pressButtons('Back', 'Account');

      await submitCode();

      expect(screen.getByText('Everything is backed up')).toBeOnTheScreen();
    });

    it('asks for a new code after too many tries', async () => {
      await submitCode('000000');

      await pressButtons(...Array(5).fill('Sign in'));

      expect(screen.getByText('Too many tries. Ask for a new code.')).toBeOnTheScreen();
    });

    it('can send the code again after 30 s', async () => {
      await advanceTime(30000);

      await pressButton('Send again');

      expect(backupApi.listCalls('requestCode')).toHaveLength(2);
    });

    it('keeps the email for "Change email"', async () => {
      await pressButton('Change email');

      expect(screen.getByLabelText('Email')).toHaveDisplayValue('ada@example.com');
    });

    it('shows the progress of the first backup', async () => {
      backupApi.delayMs = 1000;
      await submitCode();

      await advanceTime(2500);

      expect(screen.getByText('Backing up…')).toBeOnTheScreen();
      expect(screen.getByText('1 of 2')).toBeOnTheScreen();
    });

    it('restores the history on a new phone', async () => {
      await submitCode();
      screen.unmount();

      await launchSignedIn({ backupApi });
      await openAccount();

      expect(screen.getByText('2 sessions')).toBeOnTheScreen();
    });
  });
});

describe('while signed in', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchSignedIn({ sessions: [buildSavedSession()] });
    await openAccount();
  });

  it('updates the last backup time with "Back up now"', async () => {
    await advanceTime(300000);

    await pressButton('Back up now');

    expect(screen.getByText('Today, 09:41')).toBeOnTheScreen();
  });

  it.each([
    [{}, 'Waiting for a connection'],
    [{ status: 503 }, 'Backup failed'],
    [{ status: 401 }, /You were signed out because/],
  ])('shows the backup failure %j', async (failure, expectedText) => {
    allowLoggedErrors('backup_failed');
    phone.backupApi.failure = failure;

    await pressButton('Back up now');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('signs out while offline', async () => {
    allowLoggedErrors('sign_out_failed');
    phone.backupApi.failure = {};

    await pressButton('Sign out');

    expect(screen.getByText('Back up your sessions')).toBeOnTheScreen();
  });
});

it('says that backup is not available in a build without a server', async () => {
  await launchApp({ backupApi: null });

  await openAccount();

  expect(screen.getByText('Backup is not available')).toBeOnTheScreen();
});
