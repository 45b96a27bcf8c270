import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { Readout } from '@/components/shared/Readout';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { describeShapeError, formatMainFigure, type Stat } from '@/services/shapes/describeShape';
import type { Tool } from '@/services/shapes/drawing';
import type { ShapeError, ShapeMeasurement } from '@/services/shapes/measureShape';
import { SPACING } from '@/theme/metrics';
import type { UnitSystem } from '@/types/geo';

const FIGURE_LABELS: Record<Tool, string> = {
  line: 'Length',
  polygon: 'Area',
  circle: 'Area',
  assets: 'Distance',
};

interface MainFigureProps {
  tool: Tool;
  measurement: ShapeMeasurement;
  units: UnitSystem;
  /** Shown at the far end of the label's line. */
  detail?: Stat;
  /** True while GPS adds the vertices, when an open or crossed outline is only temporary. */
  isWalking?: boolean;
}

/** The area or length, or the reason why there is none. */
export function MainFigure(props: MainFigureProps): ReactNode {
  const { tool, measurement, units, detail, isWalking } = props;
  const isCompact = useIsCompactWidth();

  if (measurement.error) {
    const walkMessage = `Keep walking. The ${FIGURE_LABELS[tool].toLowerCase()} appears here.`;
    return (
      <View style={styles.figure}>
        {isWalking ? (
          <Banner tone="neutral" icon="straighten" message={walkMessage} />
        ) : (
          <ErrorBanner error={measurement.error} tool={tool} />
        )}
      </View>
    );
  }

  return (
    <View style={styles.figure}>
      <View style={styles.labels}>
        <AppText variant="caption" color="textMuted">
          {FIGURE_LABELS[tool]}
        </AppText>
        {detail && (
          <AppText variant="caption" color="textMuted">
            {detail.label} {detail.value}
          </AppText>
        )}
      </View>
      <Readout isCompact={isCompact} {...formatMainFigure(measurement.figures, units)} />
    </View>
  );
}

function ErrorBanner({ error, tool }: { error: ShapeError; tool: Tool }): ReactNode {
  const message = describeShapeError(error, tool);
  const isInvalid = error === 'crossingEdges' || error === 'exceedsHemisphere';

  return isInvalid ? (
    <Banner tone="danger" message={message} />
  ) : (
    <Banner tone="info" icon="touch-app" message={message} />
  );
}

const styles = StyleSheet.create({
  // The height of a two-line banner, so the map does not resize when edges cross during a drag.
  figure: { minHeight: 64, justifyContent: 'center' },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
});
