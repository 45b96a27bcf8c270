import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Icon } from '@/components/shared/Icon';
import { fitCamera, projectPosition } from '@/services/geo/projection';
import { LIGHT_COLORS, MARKER_RING_COLOR } from '@/theme/colors';
import type { ProjectSummary } from '@/types/projects';

const THUMBNAIL_SIZE_PX = 72;
const CANVAS = { width: 300, height: 300 };

/** The project's assets as dots on a quadrat grid. */
export function ProjectThumbnail({ summary }: { summary: ProjectSummary }): ReactNode {
  const { previewPositions, markerColor, status } = summary;
  const isLocked = status !== 'ready';
  const viewport = { ...fitCamera(previewPositions, CANVAS), ...CANVAS };

  return (
    <View aria-hidden>
      <Svg width={THUMBNAIL_SIZE_PX} height={THUMBNAIL_SIZE_PX} viewBox="0 0 300 300">
        <Rect {...CANVAS} rx={40} fill={LIGHT_COLORS.header} />
        <Path
          d="M100 0v300M200 0v300M0 100h300M0 200h300"
          stroke={LIGHT_COLORS.headerChip}
          strokeWidth={4}
        />
        {previewPositions.map((position, index) => {
          const { x, y } = projectPosition(position, viewport);
          return (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={9}
              fill={markerColor}
              stroke={MARKER_RING_COLOR}
              strokeOpacity={0.55}
              strokeWidth={2.5}
            />
          );
        })}
      </Svg>
      {(isLocked || previewPositions.length === 0) && (
        <View style={[StyleSheet.absoluteFill, styles.icon]}>
          <Icon name={isLocked ? 'lock' : 'place'} size={28} color="onHeaderMuted" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
});
