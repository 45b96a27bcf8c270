import type { ReactNode } from 'react';

import { DisplayNameForm } from '@/components/account/DisplayNameForm';
import { EarlierKeyRow } from '@/components/account/EarlierKeyRow';
import { OwnKeyFingerprint } from '@/components/account/KeyFingerprint';
import { PasswordForm } from '@/components/account/PasswordForm';
import { SheetRow } from '@/components/account/SheetRow';
import { AppText } from '@/components/shared/AppText';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProfile } from '@/hooks/useProfile';
import { useSignOut } from '@/hooks/useSignOut';

/** The sections of Settings that need a signed-in user. */
export function AccountSettings(): ReactNode {
  const navigation = useAppNavigation();
  const profile = useProfile();
  const signOut = useSignOut();

  return (
    <>
      <SectionTitle title="Account" />
      <ListGroup>
        <SheetRow
          icon="person"
          title="Name"
          subtitle={profile.displayName ?? 'Not set'}
          renderContent={(closeSheet) => (
            <DisplayNameForm submitLabel="Save name" onSaved={closeSheet} />
          )}
        />
        <SheetRow
          icon="password"
          title="Password"
          subtitle={
            profile.hasPassword ? 'Change your password' : 'Not set. You sign in with a code'
          }
          renderContent={(closeSheet) => <PasswordForm onSaved={closeSheet} />}
        />
        <ListRow
          icon="smartphone"
          title="Signed-in phones"
          onPress={() => navigation.navigate('Devices')}
        />
      </ListGroup>

      <SectionTitle title="Encryption" />
      <ListGroup>
        <ListRow
          icon="vpn-key"
          title="Recovery key"
          subtitle="Opens your projects on a new phone"
          onPress={() => navigation.navigate('RecoveryKey')}
        />
        <SheetRow
          icon="verified-user"
          title="Safety number"
          subtitle="Shows your team that it is really you"
          renderContent={() => (
            <>
              <OwnKeyFingerprint />
              <AppText color="textMuted">
                Read this to the Owner or Admin who approves you. If they see the same number, the
                project’s key goes only to you. It is not a secret.
              </AppText>
            </>
          )}
        />
        {profile.keys.length > 1 && <EarlierKeyRow />}
      </ListGroup>

      <ListGroup>
        <ListRow
          icon="logout"
          tone="neutral"
          title="Sign out"
          subtitle={profile.email}
          hasChevron={false}
          onPress={signOut}
        />
        <ListRow
          icon="delete-outline"
          tone="danger"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </>
  );
}
