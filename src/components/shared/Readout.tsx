import type { ReactNode } from 'react';

import { AppText } from '@/components/shared/AppText';
import { MAX_CHROME_FONT_SCALE } from '@/theme/metrics';

/** A large figure with a muted unit. Together they read as one text, such as `7 flies`. */
export function Readout({ value, unit }: { value: string; unit?: string | null }): ReactNode {
  return (
    <AppText variant="readout" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
      {value}
      {unit ? <AppText variant="title" color="textMuted">{` ${unit}`}</AppText> : null}
    </AppText>
  );
}
