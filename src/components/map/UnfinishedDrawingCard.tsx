import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { Touchable } from '@/components/shared/Touchable';
import { useOverlays } from '@/contexts/OverlayContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoredDrawing } from '@/hooks/useStoredDrawing';
import { describeDraft } from '@/services/shapes/describeDrawing';
import { FLOATING_SHADOW, MAX_CHROME_FONT_SCALE, SIZE, SPACING } from '@/theme/metrics';

/** Shows that Draw and measure holds an unsaved drawing, and resumes or discards it. */
export function UnfinishedDrawingCard(): ReactNode {
  const navigation = useAppNavigation();
  const { showToast } = useOverlays();
  const { drawing, replaceDrawing } = useStoredDrawing();

  const restoration = useAction(replaceDrawing);
  const removal = useAction(async () => {
    await replaceDrawing(null);
    showToast({
      message: 'Drawing discarded',
      action: { label: 'Undo', onPress: () => restoration.run(drawing) },
    });
  });
  if (!drawing) return null;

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
          {describeDraft(drawing)}
        </AppText>
      </Touchable>
      <IconButton icon="delete-outline" label="Discard the drawing" onPress={removal.run} />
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
