import { useEffect, useEffectEvent, useState } from 'react';

import { useOverlays } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { toLngLat } from '@/services/geo/coordinates';
import { closeBoundary, recordFinalFix, recordWalkFix } from '@/services/shapes/boundaryWalk';
import type { DrawingEditor } from '@/services/shapes/DrawingEditor';
import type { LngLat } from '@/types/geo';

const KEEP_AWAKE_TAG = 'boundary-walk';

export interface BoundaryWalk {
  isStarted: boolean;
  /** False while the walk is paused. */
  isRecording: boolean;
  startWalk: (spacingM: number) => void;
  togglePause: () => void;
  finishWalk: () => void;
}

/** Appends GPS fixes to the drawing, and keeps the screen awake, while recording. */
export function useBoundaryWalk(
  editor: DrawingEditor,
  onVertex: (position: LngLat) => void,
): BoundaryWalk {
  const { adapters, locationTracker } = useServices();
  const { showToast } = useOverlays();
  const [walk, setWalk] = useState<{ spacingM: number; isPaused: boolean } | null>(null);
  const isRecording = walk?.isPaused === false;

  const recordLatestFix = useEffectEvent((spacingM: number) => {
    const fix = locationTracker.findFreshFix();
    if (!fix) return;

    const nextDrawing = recordWalkFix(editor.drawing, fix, spacingM);
    if (nextDrawing === editor.drawing) return;

    editor.commitDrawing(nextDrawing);
    onVertex(toLngLat(fix));
  });

  useEffect(() => {
    if (!walk || walk.isPaused) return;

    const cleanups = [
      adapters.keepScreenAwake(KEEP_AWAKE_TAG),
      locationTracker.startTracking(),
      locationTracker.state.subscribe(() => recordLatestFix(walk.spacingM)),
    ];
    recordLatestFix(walk.spacingM);
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }, [adapters, locationTracker, walk]);

  function finishWalk(): void {
    const fix = isRecording ? locationTracker.findFreshFix() : null;
    const recordedDrawing = editor.drawing;
    const finalDrawing = closeBoundary(
      fix ? recordFinalFix(recordedDrawing, fix) : recordedDrawing,
    );

    setWalk(null);
    editor.commitDrawing(finalDrawing);
    if (finalDrawing.vertices.length < recordedDrawing.vertices.length)
      showToast({ message: 'Closed at your start. Undo brings back the points past it.' });
  }

  return {
    isStarted: walk !== null,
    isRecording,
    startWalk: (spacingM) => setWalk({ spacingM, isPaused: false }),
    togglePause: () => setWalk(walk && { ...walk, isPaused: !walk.isPaused }),
    finishWalk,
  };
}
