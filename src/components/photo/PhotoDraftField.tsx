import { unionBy } from 'es-toolkit';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoGrid } from '@/components/photo/PhotoGrid';
import { PhotoPreviewSheet } from '@/components/photo/PhotoPreviewSheet';
import { THUMBNAIL_STYLE } from '@/components/photo/PhotoThumbnail';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { FieldLabel } from '@/components/shared/FieldLabel';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { useSavedPhotos } from '@/hooks/useSavedPhotos';
import type { PhotoDraft } from '@/services/photos/PhotoFiles';
import { MAX_CHROME_FONT_SCALE } from '@/theme/metrics';
import type { Asset, Sample } from '@/types/records';

interface PhotoDraftFieldProps {
  /** The edited record. Its saved photos precede the drafts. */
  record: Asset | Sample | undefined;
  drafts: readonly PhotoDraft[];
  onChange: (drafts: PhotoDraft[]) => void;
}

/** A form's photos. It stores the file of an added photo and deletes that of a removed one. */
export const PhotoDraftField = memo(function PhotoDraftField({
  record,
  drafts,
  onChange,
}: PhotoDraftFieldProps): ReactNode {
  const { colors } = useTheme();
  const { photoFiles } = useOpenProject();
  const navigation = useAppNavigation();
  const savedPhotos = useSavedPhotos(record);
  const [selectedDraft, setSelectedDraft] = useState<PhotoDraft | null>(null);
  const { openPicker, pickerSheet } = usePhotoPicker((added) => onChange([...drafts, ...added]));

  const removeDraft = useAction(async (draftId: string) => {
    setSelectedDraft(null);
    onChange(drafts.filter(({ id }) => id !== draftId));
    await photoFiles.removeUnsentImage(draftId);
  });

  function handleSelect(photo: PhotoDraft): void {
    const photoIds = savedPhotos.map(({ id }) => id);
    if (drafts.includes(photo)) setSelectedDraft(photo);
    else navigation.navigate('PhotoViewer', { photoId: photo.id, photoIds });
  }

  // After a save, a draft is also a saved photo until the screen has closed.
  const photos = unionBy<PhotoDraft, string>(savedPhotos, drafts, ({ id }) => id);
  return (
    <View>
      <FieldLabel label="Photos" />
      <PhotoGrid photos={photos} onSelect={handleSelect}>
        <Touchable
          aria-label="Add photo"
          onPress={openPicker}
          style={[THUMBNAIL_STYLE, styles.addTile, { borderColor: colors.link }]}
        >
          <Icon name="add-a-photo" color="link" />
          <AppText
            variant="captionStrong"
            color="link"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            Add
          </AppText>
        </Touchable>
      </PhotoGrid>
      {pickerSheet}
      {selectedDraft && (
        <PhotoPreviewSheet
          photo={selectedDraft}
          onClose={() => setSelectedDraft(null)}
          footer={
            <Button
              variant="danger"
              icon="delete-outline"
              label="Remove photo"
              onPress={() => removeDraft.run(selectedDraft.id)}
            />
          }
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  addTile: { borderWidth: 1, borderStyle: 'dashed' },
});
