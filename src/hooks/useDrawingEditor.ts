import { useEffect, useState } from 'react';

import { useAdapters } from '@/contexts/ServicesContext';
import type { Drawing } from '@/services/shapes/drawing';
import { DrawingEditor } from '@/services/shapes/DrawingEditor';

/** Creates the screen's editor once, and plays a haptic for each new vertex. */
export function useDrawingEditor(firstDrawing: Drawing): DrawingEditor {
  const adapters = useAdapters();
  const [editor] = useState(() => new DrawingEditor(firstDrawing));

  useEffect(
    () =>
      editor.store.subscribe(({ drawing }, previousState) => {
        if (drawing.vertices.length > previousState.drawing.vertices.length)
          adapters.playHaptic('tap');
      }),
    [adapters, editor],
  );

  return editor;
}
