import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Guidance } from '@/components/navigate/useGuidance';
import { useHeading } from '@/components/navigate/useHeading';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { useTheme } from '@/contexts/ThemeContext';
import { usePreferences } from '@/hooks/usePreferences';
import { formatRoundedDistance } from '@/services/geo/formatPosition';
import { describeDirection, describeTurn, getTurnDeg } from '@/services/navigate/guidance';
import { FLOATING_SHADOW, MAX_CHROME_FONT_SCALE, RADIUS, SPACING } from '@/theme/metrics';

export function InstructionCard({ guidance }: { guidance: Guidance | null }): ReactNode {
  const { units } = usePreferences();

  if (!guidance) {
    return (
      <Instruction title="Waiting for GPS" detail="Move to a clear view of the sky">
        <Icon name="gps-not-fixed" size={30} color="onHeaderMuted" />
      </Instruction>
    );
  }
  if (!guidance.hasArrived) return <CompassInstruction bearingDeg={guidance.bearingDeg} />;

  const searchRadius = formatRoundedDistance(guidance.distanceM + guidance.accuracyM, units);
  return (
    <Instruction title="You have arrived" detail={`Look within ${searchRadius} of you`}>
      <Icon name="check" size={34} color="onHeaderSuccess" />
    </Instruction>
  );
}

/** The only component that renders on each compass reading. */
function CompassInstruction({ bearingDeg }: { bearingDeg: number }): ReactNode {
  const headingDeg = useHeading();
  const turnDeg = getTurnDeg(bearingDeg, headingDeg ?? 0);
  const turnText = headingDeg === null ? 'North is up' : describeTurn(turnDeg);

  return (
    <Instruction title={describeDirection(bearingDeg)} detail={`${turnText} · straight line`}>
      <View style={{ transform: [{ rotate: `${turnDeg}deg` }] }}>
        <Icon name="navigation" size={36} color="accent" />
      </View>
    </Instruction>
  );
}

interface InstructionProps {
  title: string;
  detail: string;
  /** The icon inside the dial. */
  children: ReactNode;
}

function Instruction({ title, detail, children }: InstructionProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.card, { backgroundColor: colors.header, borderColor: colors.headerChip }]}>
      <View style={[styles.dial, { borderColor: colors.headerChip }]}>{children}</View>
      <View style={styles.text}>
        <AppText
          variant="title"
          color="onHeader"
          aria-live="polite"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText variant="note" color="onHeaderMuted" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
  dial: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  text: { flex: 1 },
});
