import type { ReactNode } from 'react';

import { AppText } from '@/components/shared/AppText';
import { MAX_CHROME_FONT_SCALE } from '@/theme/metrics';

interface ReadoutProps {
  value: string;
  unit?: string | null;
  isCompact?: boolean;
}

/** A large figure with a muted unit. Together they read as one text, such as `7 flies`. */
export function Readout({ value, unit, isCompact }: ReadoutProps): ReactNode {
  return (
    <AppText
      variant={isCompact ? 'headline' : 'readout'}
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
    >
      {value}
      {unit ? (
        <AppText variant={isCompact ? 'heading' : 'title'} color="textMuted">{` ${unit}`}</AppText>
      ) : null}
    </AppText>
  );
}
