import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { RecoveryKeyCard } from '@/components/account/RecoveryKeyCard';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Screen } from '@/components/shared/Screen';
import { useUser } from '@/contexts/UserSessionContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function RecoveryKeyScreen(): ReactNode {
  const navigation = useAppNavigation();
  const key = useStore(useUser().account.currentKey);

  return (
    <Screen title="Recovery key">
      <AppText color="textMuted">
        On a new phone, sign in and then scan this code or type the key.
      </AppText>
      {key && <RecoveryKeyCard recoveryKey={key.recoveryKey} hasQrCode />}
      <Banner
        tone="warning"
        icon="visibility-off"
        title="Keep it private."
        message="Anyone who has this key and can sign in as you can read your projects."
      />
      <ListGroup>
        <ListRow
          icon="lock-reset"
          tone="danger"
          title="Reset your key"
          subtitle="If someone else may have it"
          onPress={() => navigation.navigate('ResetKey')}
        />
      </ListGroup>
    </Screen>
  );
}
