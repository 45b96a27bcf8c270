import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { TextButton } from '@/components/shared/TextButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermission, useProjectSummary } from '@/hooks/useProjectSummary';
import { FLOATING_SHADOW } from '@/theme/metrics';

export function EmptyMapCard(): ReactNode {
  const navigation = useAppNavigation();
  const canCreate = usePermission('create');
  const { assetScope } = useProjectSummary().membership;

  return (
    <Card style={styles.card}>
      <ListRow
        icon={canCreate ? 'touch-app' : 'place'}
        title={assetScope === 'assigned' ? 'No assets assigned to you' : 'No assets yet'}
        subtitle={
          canCreate
            ? 'Touch and hold the map to add one.'
            : 'They appear here as your team adds them.'
        }
        trailing={
          canCreate && (
            <TextButton
              label="Import"
              aria-label="Import assets from a file"
              onPress={() => navigation.navigate('Import')}
            />
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, boxShadow: FLOATING_SHADOW },
});
