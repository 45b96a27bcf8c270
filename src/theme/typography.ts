import { StyleSheet } from 'react-native';

export const DISPLAY_FONT = 'RobotoSlab_600SemiBold';

export const TEXT_VARIANTS = StyleSheet.create({
  readout: { fontFamily: DISPLAY_FONT, fontSize: 34, lineHeight: 42 },
  headline: { fontFamily: DISPLAY_FONT, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: DISPLAY_FONT, fontSize: 19, lineHeight: 25 },
  heading: { fontFamily: DISPLAY_FONT, fontSize: 16, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  note: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
});

export type TextVariant = keyof typeof TEXT_VARIANTS;
