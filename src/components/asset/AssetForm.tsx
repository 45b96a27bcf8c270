import { capitalize } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarkerColorField } from '@/components/asset/MarkerColorField';
import { PositionField } from '@/components/asset/PositionField';
import { PhotoDraftField } from '@/components/photo/PhotoDraftField';
import { DeletedRecordBanner } from '@/components/record/DeletedRecordBanner';
import { DraftBanners } from '@/components/record/DraftBanners';
import { FormFooter } from '@/components/record/FormFooter';
import { ScanCodeSheet } from '@/components/scanner/ScanCodeSheet';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Screen } from '@/components/shared/Screen';
import { TextField } from '@/components/shared/TextField';
import { useAssetForm } from '@/hooks/useAssetForm';
import { useProjectName } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { describeCodeConflict } from '@/services/assets/codeConflict';
import type { AssetDraftRequest } from '@/services/drafts/openDraft';
import { SPACING } from '@/theme/metrics';

const TEXT_FIELD_NAMES = ['name', 'code', 'notes'] as const;

export function AssetForm(props: AssetDraftRequest): ReactNode {
  const { asset } = props;
  const projectName = useProjectName();
  const form = useAssetForm(props);
  const { code, color, position } = form.values;
  const defaultColor = useRecords((records) => records.getDefaultMarkerColor());
  const codeConflict = useRecords((records) =>
    asset?.code === code ? describeCodeConflict(records, asset) : undefined,
  );
  const [isScanning, setIsScanning] = useState(false);

  const footer = (
    <FormFooter
      submitError={form.submitError}
      invalidLabels={TEXT_FIELD_NAMES.filter(form.getError).map(capitalize)}
    >
      <Button
        variant="accent"
        icon="check"
        label="Save"
        isDisabled={!form.canSave}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </FormFooter>
  );

  return (
    <Screen
      title={asset ? 'Edit asset' : 'New asset'}
      subtitle={projectName}
      leading="close"
      footer={footer}
    >
      <DraftBanners status={form} restoreHint="Check the position before you save." />
      <DeletedRecordBanner record={asset} message="Saving restores it with your changes." />
      <View style={styles.fields}>
        <TextField
          label="Name"
          isRequired
          labelDetail={form.isNameSuggested ? 'Suggested' : undefined}
          placeholder="For example, Trap 1"
          autoCorrect={false}
          {...form.getTextProps('name')}
        />
        <TextField
          label="Code"
          placeholder="Type or scan the tag"
          autoCapitalize="characters"
          autoCorrect={false}
          trailing={
            <IconButton
              icon="qr-code-scanner"
              label="Scan code"
              color="link"
              onPress={() => setIsScanning(true)}
            />
          }
          autoFocus={asset?.hasCodeConflict}
          {...form.getTextProps('code')}
          error={form.getError('code') ?? codeConflict}
        />
        <PositionField
          value={position}
          markerColor={color ?? defaultColor}
          onChange={(nextPosition) => form.setValue('position', nextPosition)}
        />
        <MarkerColorField
          color={color}
          defaultColor={defaultColor}
          onChange={(nextColor) => form.setValue('color', nextColor)}
        />
        <TextField
          label="Notes"
          placeholder="How to find it, access, hazards"
          multiline
          {...form.getTextProps('notes')}
        />
        <PhotoDraftField record={asset} drafts={form.photos} onChange={form.setPhotos} />
      </View>
      {isScanning && (
        <ScanCodeSheet
          title="Scan the tag"
          onScan={(code) => form.setValue('code', code)}
          onClose={() => setIsScanning(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
});
