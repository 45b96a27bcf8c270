import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FullPhoto } from '@/components/photo/FullPhoto';
import { Sheet } from '@/components/shared/Sheet';
import { ThemeContext } from '@/contexts/ThemeContext';
import { useViewportSize } from '@/hooks/useViewportSize';
import type { PhotoDraft } from '@/services/photos/PhotoFiles';
import { DARK_COLORS } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

interface PhotoPreviewSheetProps {
  photo: PhotoDraft;
  onClose: () => void;
  footer?: ReactNode;
}

/** Shows a photo that is not among the project's records, so the viewer screen cannot open it. */
export function PhotoPreviewSheet({ photo, onClose, footer }: PhotoPreviewSheetProps): ReactNode {
  const { viewport, onLayout } = useViewportSize();
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <Sheet title="Photo" onClose={onClose} isScrollable={false} footer={footer}>
      <ThemeContext value="dark">
        <View onLayout={onLayout} style={styles.frame}>
          <FullPhoto
            photo={photo}
            viewport={viewport}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
        </View>
      </ThemeContext>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: DARK_COLORS.background,
  },
});
