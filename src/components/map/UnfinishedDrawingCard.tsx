import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { Touchable } from '@/components/shared/Touchable';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoredDrawing } from '@/hooks/useStoredDrawing';
import { NEW_DRAWING_ID, type DrawingDraft } from '@/services/drafts/drawingDraft';
import { describeDraft } from '@/services/shapes/describeDrawing';
import { FLOATING_SHADOW, MAX_CHROME_FONT_SCALE, SIZE, SPACING } from '@/theme/metrics';

/** Shows that Draw and measure holds an unsaved drawing, and resumes or discards it. */
export function UnfinishedDrawingCard(): ReactNode {
  const navigation = useAppNavigation();
  const { showToast } = useOverlays();
  const { drawingDrafts } = useOpenProject();
  const draft = useStoredDrawing(NEW_DRAWING_ID);

  const restoration = useAction((removedDraft: DrawingDraft) =>
    drawingDrafts.saveDraft(removedDraft),
  );
  const removal = useAction(async (removedDraft: DrawingDraft) => {
    await drawingDrafts.removeDraft(removedDraft.recordId);
    showToast({
      message: 'Drawing discarded',
      action: { label: 'Undo', onPress: () => restoration.run(removedDraft) },
    });
  });
  if (!draft) return null;

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Measure', { mode: 'draw' })}
        style={styles.resumeButton}
      >
        <AppText variant="label" color="link" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          Resume drawing
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {describeDraft(draft.drawing)}
        </AppText>
      </Touchable>
      <IconButton
        icon="delete-outline"
        label="Discard the drawing"
        onPress={() => removal.run(draft)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    boxShadow: FLOATING_SHADOW,
  },
  resumeButton: {
    flexShrink: 1,
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    paddingLeft: SPACING.md,
  },
});
