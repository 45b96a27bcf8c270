import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Screen } from '@/components/shared/Screen';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { useProjectSummary } from '@/hooks/useProjectSummary';
import { ROLE_LABELS } from '@/services/access/permissions';
import { SPACING } from '@/theme/metrics';
import type { Role } from '@/types/api';

const ROLE_SUMMARIES: readonly { role: Role; summary: string; abilities: string[] }[] = [
  {
    role: 'viewer',
    summary: 'Looks, and changes nothing',
    abilities: [
      'Read the map, tables and charts',
      'Navigate, and measure without saving',
      'Export what they can see',
    ],
  },
  {
    role: 'editor',
    summary: 'Everything a Viewer can do, and',
    abilities: ['Add, edit and delete assets, samples, photos and shapes', 'Import files'],
  },
  {
    role: 'admin',
    summary: 'Everything an Editor can do, and',
    abilities: [
      'Change project settings and sample fields',
      'Invite, approve, limit and remove anyone but the Owner',
      'Read the access log',
    ],
  },
  {
    role: 'owner',
    summary: 'Everything an Admin can do, and',
    abilities: ['Transfer ownership', 'Delete the project'],
  },
];

export function RolesScreen(): ReactNode {
  const { membership } = useProjectSummary();

  return (
    <Screen title="What each role can do">
      {ROLE_SUMMARIES.map(({ role, summary, abilities }) => (
        <Card key={role} style={styles.card}>
          <View style={styles.row}>
            <View style={styles.titles}>
              <AppText variant="heading" role="heading">
                {ROLE_LABELS[role]}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {summary}
              </AppText>
            </View>
            {role === membership.role && <Badge label="Your role" tone="info" />}
          </View>
          {abilities.map((ability) => (
            <View key={ability} style={styles.row}>
              <Icon name="check" size={20} color="success" />
              <AppText variant="note">{ability}</AppText>
            </View>
          ))}
        </Card>
      ))}

      <SectionTitle title="Limits for Editors and Viewers" />
      <ListGroup>
        <ListRow
          icon="place"
          title="Assigned assets"
          subtitle="They see only the assets chosen for them and those they add"
        />
        <ListRow
          icon="science"
          title="Their own samples"
          subtitle="They see only the samples they took"
        />
        <ListRow
          icon="edit"
          title="Their own records"
          subtitle="They change and delete only what they added"
        />
        <ListRow
          icon="event"
          title="End date"
          subtitle="The project leaves their phone after that day"
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  titles: { flex: 1 },
});
