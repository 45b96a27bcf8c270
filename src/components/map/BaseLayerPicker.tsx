import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BaseLayerThumbnail } from '@/components/map/BaseLayerThumbnail';
import { AppText } from '@/components/shared/AppText';
import { FieldMessage } from '@/components/shared/FieldMessage';
import { Touchable } from '@/components/shared/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePreferences } from '@/hooks/usePreferences';
import { BASE_LAYER_LABELS, BASE_LAYERS } from '@/services/map/baseLayers';
import { MAX_CHROME_FONT_SCALE, RADIUS, SPACING } from '@/theme/metrics';

export function BaseLayerPicker(): ReactNode {
  const isOnline = useIsOnline();

  return (
    <View>
      <BaseLayerOptions />
      {!isOnline && (
        <FieldMessage hint="Offline, a downloaded area keeps the layer it was saved with." />
      )}
    </View>
  );
}

function BaseLayerOptions(): ReactNode {
  const { colors } = useTheme();
  const { baseLayer: selectedLayer, updatePreferences } = usePreferences();

  return (
    <View role="radiogroup" aria-label="Base layer" style={styles.row}>
      {BASE_LAYERS.map((baseLayer) => {
        const isSelected = baseLayer === selectedLayer;
        return (
          <Touchable
            key={baseLayer}
            role="radio"
            aria-label={BASE_LAYER_LABELS[baseLayer]}
            aria-checked={isSelected}
            onPress={() => updatePreferences({ baseLayer })}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && { borderColor: colors.link }]}>
              <BaseLayerThumbnail baseLayer={baseLayer} style={styles.thumbnail} />
            </View>
            <View style={styles.label}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'link' : 'text'}
                isCentered
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {BASE_LAYER_LABELS[baseLayer]}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  option: { flex: 1, gap: 2 },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.control + SPACING.xs,
  },
  thumbnail: { width: '100%', aspectRatio: 1.05 },
  // "Monochrome" is wider than its thumbnail on a 320-point screen.
  label: { marginHorizontal: -SPACING.md },
});
