import bwipjs from 'bwip-js/browser';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { LIGHT_COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

const SIZE_PX = 168;

/** Dark on light in both themes, with a quiet zone, because some scanners cannot read an inverted code. */
export function QrCode({ label, text }: { label: string; text: string }): ReactNode {
  const xml = useMemo(() => bwipjs.toSVG({ bcid: 'qrcode', text }), [text]);

  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <SvgXml xml={xml} width={SIZE_PX} height={SIZE_PX} />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    padding: SPACING.xl,
    borderRadius: RADIUS.control,
    backgroundColor: LIGHT_COLORS.surface,
  },
});
