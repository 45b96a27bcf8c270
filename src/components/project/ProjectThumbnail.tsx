import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Icon } from '@/components/shared/Icon';
import { fitCamera, projectPosition } from '@/services/geo/projection';
import { LIGHT_COLORS } from '@/theme/colors';
import type { ProjectSummary } from '@/types/projects';

const THUMBNAIL_SIZE_PX = 72;
const CANVAS = { width: 300, height: 300 };

/** The project's assets as dots on a quadrat grid. */
export function ProjectThumbnail({ summary }: { summary: ProjectSummary }): ReactNode {
  const { previewPositions, markerColor, status } = summary;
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
          return <Circle key={index} cx={x} cy={y} r={9} fill={markerColor} />;
        })}
      </Svg>
      {status !== 'ready' && (
        <View style={[StyleSheet.absoluteFill, styles.lock]}>
          <Icon name="lock" size={28} color="onHeaderMuted" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lock: { alignItems: 'center', justifyContent: 'center' },
});
