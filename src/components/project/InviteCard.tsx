import { parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Card } from '@/components/shared/Card';
import { IconTile } from '@/components/shared/IconTile';
import { useOverlays } from '@/contexts/OverlayContext';
import { useUser } from '@/contexts/UserSessionContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { ROLE_LABELS } from '@/services/access/permissions';
import { SPACING } from '@/theme/metrics';
import type { ReceivedInvite } from '@/types/api';
import { formatRelativeDay } from '@/utils/formatDate';

export function InviteCard({ invite }: { invite: ReceivedInvite }): ReactNode {
  const { account, api, projects } = useUser();
  const { requestConfirmation } = useOverlays();
  const navigation = useAppNavigation();

  const join = useAction(async () => {
    if (!account.isSetUp()) return navigation.navigate('AccountSetup', { invite });

    await projects.acceptInvite(invite);
    navigation.navigate('Project', { projectId: invite.projectId });
  });

  const decline = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Decline this invitation?',
      message: `To join later, ${invite.inviterName} would need to invite you again.`,
      confirmLabel: 'Decline',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await api.declineInvite(invite.id);
    await projects.refreshProjects();
  });

  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon="mail-outline" />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{invite.inviterName} invited you</AppText>
          <AppText variant="caption" color="textMuted">
            As {ROLE_LABELS[invite.role]} · {formatRelativeDay(parseISO(invite.addedAt))}
          </AppText>
        </View>
      </View>
      <AppText variant="note" color="textMuted">
        The project is encrypted, so its name shows once you are approved.
      </AppText>
      <ButtonRow>
        <Button variant="secondary" label="Decline" onPress={decline.run} />
        <Button label="Join project" onPress={join.run} isLoading={join.isRunning} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
