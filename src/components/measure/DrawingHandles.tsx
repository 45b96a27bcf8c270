import { uniqBy } from 'es-toolkit';
import { memo, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type NativeTouchEvent } from 'react-native';
import { useStore } from 'zustand';

import type { Viewport } from '@/services/geo/projection';
import type { DrawingEditor } from '@/services/shapes/DrawingEditor';
import { HandleGesture } from '@/services/shapes/HandleGesture';
import { describeHandle, listVisibleHandles, type Handle } from '@/services/shapes/handles';
import { findNearestItem } from '@/services/shapes/hitTest';
import type { SnapTarget } from '@/services/shapes/snapping';
import { SIZE } from '@/theme/metrics';
import type { ScreenPoint } from '@/types/geo';

const TARGET_RADIUS_PX = SIZE.touchTarget / 2;

interface DrawingHandlesProps {
  editor: DrawingEditor;
  /** Null while the camera moves. */
  viewport: Viewport | null;
  snapTargets: readonly SnapTarget[];
}

/**
 * Transparent touch targets over the handles that the map draws. They are siblings of the map, and
 * Android and iOS deliver a touch only to the view that it starts on and to that view's ancestors.
 * The native map therefore never receives a drag, however busy the JavaScript thread is.
 */
export const DrawingHandles = memo(function DrawingHandles({
  editor,
  viewport,
  snapTargets,
}: DrawingHandlesProps) {
  const drawing = useStore(editor.store, (state) => state.drawing);
  const handles = useMemo(
    () => (viewport ? listVisibleHandles(drawing, viewport) : []),
    [drawing, viewport],
  );
  // A touch is lost if its view unmounts, so the targets are frozen during a gesture.
  const [frozenHandles, setFrozenHandles] = useState<Handle[] | null>(null);
  const gesture = useRef<HandleGesture | null>(null);
  const touchId = useRef<string | null>(null);

  function createGesture(handle: Handle, startPoint: ScreenPoint): HandleGesture | null {
    return viewport && new HandleGesture({ editor, handle, startPoint, viewport, snapTargets });
  }

  function handleGrant(target: Handle, event: GestureResponderEvent): void {
    // Targets overlap, so the topmost one need not belong to the nearest handle.
    const nearestHandle = findNearestItem(handles, {
      x: target.point.x - TARGET_RADIUS_PX + event.nativeEvent.locationX,
      y: target.point.y - TARGET_RADIUS_PX + event.nativeEvent.locationY,
    });
    gesture.current = createGesture(nearestHandle ?? target, getPagePoint(event.nativeEvent));
    touchId.current = event.nativeEvent.identifier;
    setFrozenHandles(handles);
  }

  function handleMove(event: GestureResponderEvent): void {
    // The responder also receives the moves of a second finger, which must not move the handle.
    const touch = event.nativeEvent.touches.find(
      ({ identifier }) => identifier === touchId.current,
    );
    if (touch) gesture.current?.movePointer(getPagePoint(touch));
  }

  function handleRelease(): void {
    gesture.current?.commitGesture();
    setFrozenHandles(null);
  }

  function handleTerminate(): void {
    editor.cancelPreview();
    setFrozenHandles(null);
  }

  return uniqBy(frozenHandles ?? handles, getGridCell).map((handle) => (
    <View
      key={describeHandle(handle)}
      collapsable={false}
      accessible
      role="button"
      aria-label={describeHandle(handle)}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => createGesture(handle, handle.point)?.commitGesture()}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => handleGrant(handle, event)}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
      onResponderTerminate={handleTerminate}
      style={[
        styles.target,
        { left: handle.point.x - TARGET_RADIUS_PX, top: handle.point.y - TARGET_RADIUS_PX },
      ]}
    />
  ));
});

/** One target covers every handle in its cell, which bounds the view count for 5,000 vertices. */
function getGridCell({ point }: Handle): string {
  return `${Math.floor(point.x / TARGET_RADIUS_PX)},${Math.floor(point.y / TARGET_RADIUS_PX)}`;
}

function getPagePoint({ pageX, pageY }: NativeTouchEvent): ScreenPoint {
  return { x: pageX, y: pageY };
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: SIZE.touchTarget, height: SIZE.touchTarget },
});
