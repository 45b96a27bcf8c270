import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeyFingerprint } from '@/components/account/KeyFingerprint';
import { Avatar } from '@/components/member/Avatar';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMemberActions } from '@/hooks/useMemberActions';
import { useRecords } from '@/hooks/useRecords';
import { ROLE_LABELS } from '@/services/access/permissions';
import { describeAccess } from '@/services/members/describeAccess';
import { getMemberName, getShortName } from '@/services/members/memberList';
import { countAssignedAssets } from '@/services/members/visibleRecords';
import { SPACING } from '@/theme/metrics';
import type { Member, MemberKey } from '@/types/api';

export function ApprovalCard({ member }: { member: Member & MemberKey }): ReactNode {
  const project = useOpenProject();
  const isOnline = useIsOnline();
  const { showToast } = useOverlays();
  const { rejectKey } = useMemberActions(member);
  const assignedCount = useRecords((records) => countAssignedAssets(records, member.assetIds));
  const { userId, publicKey } = member;
  const name = getMemberName(member);
  const shortName = getShortName(member);

  const approve = useAction(async () => {
    await project.approveMember({ userId, publicKey });
    showToast({ message: `${name} can now open the project` });
  });

  return (
    <Card>
      <View style={styles.person}>
        <Avatar name={name} />
        <View style={styles.names}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="textMuted">
            {member.email}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {ROLE_LABELS[member.role]} · {describeAccess(member, assignedCount)}
          </AppText>
        </View>
      </View>
      {member.isKeyChanged && (
        <Banner
          tone="warning"
          icon="lock-reset"
          title="Their key has changed."
          message="Check that they reset it themselves."
        />
      )}
      <KeyFingerprint label="Safety number" publicKey={publicKey} />
      <AppText variant="note" color="textMuted">
        Ask {shortName} to read out the number on their phone. Approve only if it is the same.
      </AppText>
      <Button
        icon="how-to-reg"
        label={`Approve ${shortName}`}
        onPress={approve.run}
        isLoading={approve.isRunning}
        isDisabled={!isOnline}
      />
      <Button
        variant="link"
        label="It doesn’t match"
        onPress={rejectKey}
        isDisabled={!isOnline}
        style={styles.mismatch}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  names: { flex: 1 },
  mismatch: { marginVertical: -SPACING.sm },
});
