import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';

interface ChartCanvasProps {
  /** The text alternative for screen readers. */
  summary: string;
  widthPx: number;
  heightPx: number;
  /** Called with the x coordinate when a touch starts or moves. */
  onTouch: (x: number) => void;
  children: ReactNode;
}

export function ChartCanvas({
  summary,
  widthPx,
  heightPx,
  onTouch,
  children,
}: ChartCanvasProps): ReactNode {
  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    onTouch(nativeEvent.locationX);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      style={styles.canvas}
    >
      <Svg width={widthPx} height={heightPx}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, so no child may be the target.
  canvas: { pointerEvents: 'box-only', userSelect: 'none' },
});
