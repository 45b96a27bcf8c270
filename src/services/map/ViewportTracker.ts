import { debounce } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { Viewport } from '@/services/geo/projection';

const SETTLE_DELAY_MS = 150;

/** Holds a map's viewport outside React, so a moving camera renders only what subscribes to it. */
export class ViewportTracker {
  /** Changes on every frame of a camera movement. Null until the map has a size. */
  readonly live = createStore<Viewport | null>(() => null);
  /** Changes when the camera stops. */
  readonly settled = createStore<Viewport | null>(() => null);

  private readonly publishSettled = debounce(
    () => this.settled.setState(this.live.getState(), true),
    SETTLE_DELAY_MS,
  );

  readonly setViewport = (viewport: Viewport): void => {
    this.live.setState(viewport, true);
    if (this.settled.getState()) this.publishSettled();
    else this.settled.setState(viewport, true);
  };
}
