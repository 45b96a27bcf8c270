import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import type { IconName } from '@/components/shared/Icon';
import { IconTile } from '@/components/shared/IconTile';
import { TextButton } from '@/components/shared/TextButton';
import { MAX_CODE_LENGTH } from '@/constants/limits';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermission, useProjectSummary } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import type { Tone } from '@/theme/colors';
import { MAX_CHROME_FONT_SCALE, SPACING } from '@/theme/metrics';

/** The outcome of the last scan. A null `code` shows the instructions. */
export function ScanResult({ code }: { code: string | null }): ReactNode {
  const navigation = useAppNavigation();
  const asset = useRecords((records) => (code ? records.findAssetByCode(code) : undefined));

  if (code === null) {
    return (
      <ResultRow
        icon="center-focus-weak"
        tone="info"
        title="Hold a tag inside the frame"
        subtitle="Data matrix, QR code or barcode"
      />
    );
  }
  if (!asset) return <UnknownCode code={code} />;

  return (
    <ResultRow
      icon="check"
      tone="success"
      title={asset.name}
      subtitle={`Last scanned · ${asset.code}`}
    >
      <TextButton
        label="Open"
        aria-label={`Open ${asset.name}`}
        onPress={() => navigation.navigate('AssetDetail', { assetId: asset.id })}
      />
    </ResultRow>
  );
}

function UnknownCode({ code }: { code: string }): ReactNode {
  const navigation = useAppNavigation();
  const canCreate = usePermission('create');
  const canSeeAllAssets = useProjectSummary().membership.assetScope === 'all';

  if (code.length > MAX_CODE_LENGTH) {
    return (
      <ResultRow
        icon="search-off"
        tone="warning"
        title="That is not an asset tag"
        subtitle={`A code can have up to ${MAX_CODE_LENGTH} characters.`}
      />
    );
  }

  const advice = canCreate ? 'Check the code, or add it here.' : 'Check the code and try again.';
  return (
    <>
      <ResultRow
        icon="search-off"
        tone="warning"
        title={`${canSeeAllAssets ? 'No asset' : 'None of your assets'} has the code ${code}`}
        subtitle={canSeeAllAssets ? advice : 'It may be on one not assigned to you.'}
      />
      {canCreate && (
        <Button
          variant="accent"
          icon="add-location-alt"
          label="Create asset with this code"
          onPress={() => navigation.navigate('AssetForm', { code })}
        />
      )}
    </>
  );
}

interface ResultRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  children?: ReactNode;
}

function ResultRow({ icon, tone, title, subtitle, children }: ResultRowProps): ReactNode {
  useAnnouncement(title);

  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View aria-live="polite" style={styles.text}>
        <AppText variant="heading" numberOfLines={2} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
