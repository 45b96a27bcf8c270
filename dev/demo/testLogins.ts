import type { Authenticator } from '@/services/auth/Authenticator';
import { runInBackground } from '@/utils/errors';

export const TEST_PASSWORD = 'quadrat-demo';

export interface TestLogin {
  email: string;
  displayName: string;
  recoveryKey: string;
}

/** Keyed by the role in the main demo project. */
export const TEST_LOGINS = {
  owner: {
    email: 'maya@example.org',
    displayName: 'Maya Okafor',
    recoveryKey: 'MAYA-7K2D-9XQ4-B8TN-3RWE-5HCJ-60',
  },
  admin: {
    email: 'tomas@example.org',
    displayName: 'Tomás Reyes',
    recoveryKey: 'T0MA-4P8V-2ZG6-D1KS-7YFB-9NXA-34',
  },
  editor: {
    email: 'jun@example.org',
    displayName: 'Jun Li',
    recoveryKey: 'JVN1-6C3H-8WR5-E2MQ-4TZD-7BKP-98',
  },
  viewer: {
    email: 'priya@example.org',
    displayName: 'Priya Nair',
    recoveryKey: 'PR1Y-9F5X-3JA7-G6VC-2SHW-8DQM-1C',
  },
  empty: {
    email: 'new@example.org',
    displayName: 'Alex Morgan',
    recoveryKey: 'NEW0-2B7T-5MK9-H4EZ-6XRG-3VAS-8G',
  },
} satisfies Record<string, TestLogin>;

/** Enters a test account's recovery key for it, so a test login needs no unlock step. */
export function unlockTestLogins(auth: Authenticator): void {
  auth.state.subscribe(({ user }) => {
    const login = Object.values(TEST_LOGINS).find(
      ({ email }) => email === user?.account.profile.value.email,
    );
    if (user && login) runInBackground(user.account.addRecoveryKey(login.recoveryKey));
  });
}
