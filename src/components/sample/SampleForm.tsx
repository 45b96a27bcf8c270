import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoDraftField } from '@/components/photo/PhotoDraftField';
import { DeletedRecordBanner } from '@/components/record/DeletedRecordBanner';
import { DraftBanners } from '@/components/record/DraftBanners';
import { FormFooter } from '@/components/record/FormFooter';
import { AssetNotes } from '@/components/sample/AssetNotes';
import { LiveStamp } from '@/components/sample/LiveStamp';
import { SampledTodayBanner } from '@/components/sample/SampledTodayBanner';
import { SampleFieldInput } from '@/components/sample/SampleFieldInput';
import { StampCard } from '@/components/sample/StampCard';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { useRecords } from '@/hooks/useRecords';
import { useSampleForm, type SampleFormOptions } from '@/hooks/useSampleForm';
import { describeAsset } from '@/services/assets/describeAsset';
import { listVisibleFields, toFieldInput } from '@/services/samples/sampleSchema';
import { SPACING } from '@/theme/metrics';

interface SampleFormProps extends SampleFormOptions {
  /** True if a scan opened the form directly, without Asset Detail. */
  isFromScan: boolean;
}

export function SampleForm({ asset, sample, isFromScan }: SampleFormProps): ReactNode {
  const form = useSampleForm({ asset, sample });
  const savedValues = sample?.values ?? {};
  const allFields = useRecords((records) => records.getFields());
  const fields = listVisibleFields(allFields, { ...savedValues, ...form.values });
  const previousSample = useRecords((records) =>
    records
      .getAssetSamples(asset.id)
      .find(({ id, takenAt }) => id !== form.sampleId && takenAt <= (sample?.takenAt ?? Infinity)),
  );

  const footer = (
    <FormFooter
      submitError={form.submitError}
      invalidLabels={fields.filter(({ id }) => form.getError(id)).map(({ label }) => label)}
    >
      {!sample && (
        <Button
          variant={isFromScan ? 'accent' : 'secondary'}
          icon="qr-code-scanner"
          label="Save & scan next"
          isDisabled={!form.canSave}
          isLoading={form.pendingDestination === 'scanner'}
          onPress={() => form.submitTo('scanner')}
        />
      )}
      <Button
        variant={isFromScan ? 'secondary' : 'accent'}
        icon="check"
        label="Save"
        isDisabled={!form.canSave}
        isLoading={form.pendingDestination === 'detail'}
        onPress={() => form.submitTo('detail')}
      />
    </FormFooter>
  );

  return (
    <Screen
      title={sample ? 'Edit sample' : 'New sample'}
      subtitle={describeAsset(asset)}
      leading="close"
      footer={footer}
    >
      <DraftBanners
        status={form}
        restoreHint={
          sample
            ? 'Your changes are not saved yet.'
            : 'It takes the time and position at which you save.'
        }
      />
      <DeletedRecordBanner
        record={asset}
        message="You can still save. The sample shows once the asset is restored."
      />
      <DeletedRecordBanner record={sample} message="Saving restores it with your changes." />
      {sample ? <StampCard stamp={sample} asset={asset} /> : <LiveStamp asset={asset} />}
      {!sample && <SampledTodayBanner assetId={asset.id} ownSampleId={form.sampleId} />}
      {isFromScan && <AssetNotes notes={asset.notes} />}
      {fields.length === 0 && (
        <Banner
          tone="neutral"
          title="This project has no sample fields."
          message="A sample still records the time, the position and photos."
        />
      )}

      <View style={styles.fields}>
        {fields.map((field, index) => (
          <SampleFieldInput
            key={field.id}
            field={field}
            input={form.values[field.id] ?? toFieldInput(savedValues[field.id])}
            previousValue={previousSample?.values[field.id]}
            error={form.getError(field.id)}
            autoFocus={isFromScan && index === 0}
            registerInput={form.registerInput}
            onChange={form.setValue}
          />
        ))}
        <PhotoDraftField record={sample} drafts={form.photos} onChange={form.setPhotos} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
});
