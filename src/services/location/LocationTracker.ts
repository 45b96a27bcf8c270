import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConnectivityStore } from '@/services/sync/connectivity';
import type { PermissionStatus, Unsubscribe } from '@/types/coreAdapters';
import type { LocationAdapters, LocationFix, RawFix } from '@/types/locationAdapters';
import { coalesceCalls } from '@/utils/coalesceCalls';
import { runInBackground } from '@/utils/errors';

const MAX_FIX_AGE_MS = 30_000;
const MAX_DELIVERY_JITTER_MS = 2_000;

export interface LocationState {
  permission: PermissionStatus;
  /** The latest fix, or null once it is older than 30 s. */
  fix: LocationFix | null;
  /** GPS time minus the device's clock, measured from a live stream of fixes. */
  clockOffsetMs: number;
}

/** Shares one GPS subscription, which runs only while a screen needs it in the foreground. */
export class LocationTracker {
  readonly state: StoreApi<LocationState>;

  private readonly updateWatch = coalesceCalls(() => this.startOrStopWatch());
  private readonly consumers = new Set<symbol>();
  private stopWatch: Unsubscribe | null = null;
  private previousDelivery: { timestamp: number; uptimeMs: number } | null = null;
  /** When the current fix was taken, on the monotonic clock. */
  private fixUptimeMs = 0;
  private expiryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly adapter: LocationAdapters['location'],
    private readonly connectivity: ConnectivityStore,
    permission: PermissionStatus,
  ) {
    this.state = createStore<LocationState>(() => ({ permission, fix: null, clockOffsetMs: 0 }));
    // The user can change the permission in the system settings while the app is in the background.
    connectivity.subscribe(() => runInBackground(this.updateWatch()));
  }

  startTracking(): Unsubscribe {
    const consumer = Symbol();
    this.consumers.add(consumer);
    this.scheduleExpiry();
    runInBackground(this.updateWatch());

    return () => {
      this.consumers.delete(consumer);
      runInBackground(this.updateWatch());
    };
  }

  async requestPermission(): Promise<void> {
    this.state.setState({ permission: await this.adapter.requestPermission() });
    await this.updateWatch();
  }

  /** Checks the age now, so a stamp is correct even if the expiry timer is late. */
  findFreshFix(): LocationFix | null {
    const { fix } = this.state.getState();
    return fix && this.getCurrentFixAgeMs(fix) <= MAX_FIX_AGE_MS ? fix : null;
  }

  private async startOrStopWatch(): Promise<void> {
    const permission = await this.adapter.getPermission();
    if (permission !== this.state.getState().permission)
      this.state.setState({ permission, fix: null });

    const isNeeded =
      permission === 'granted' &&
      this.consumers.size > 0 &&
      this.connectivity.getState().isForeground;
    if (isNeeded) {
      this.scheduleExpiry();
      this.stopWatch ??= await this.adapter.watchPosition((fix) => this.handleFix(fix));
      return;
    }

    this.stopWatch?.();
    this.stopWatch = null;
    this.previousDelivery = null;
    clearTimeout(this.expiryTimer);
  }

  private handleFix({ accuracyM, ...rawFix }: RawFix): void {
    // A missing accuracy is negative on iOS and 0 on Android. Such a fix cannot be stamped.
    if (accuracyM === null || accuracyM <= 0) return;
    if (rawFix.timestamp === this.previousDelivery?.timestamp) return;

    const isLive = this.continuesLiveStream(rawFix.timestamp);
    if (isLive) this.state.setState({ clockOffsetMs: rawFix.timestamp - Date.now() });
    this.previousDelivery = { timestamp: rawFix.timestamp, uptimeMs: performance.now() };

    const fix = { ...rawFix, accuracyM };
    const isNewest = isLive || fix.timestamp >= (this.findFreshFix()?.timestamp ?? -Infinity);
    const ageMs = this.getWallClockAgeMs(fix);
    if (isNewest && ageMs <= MAX_FIX_AGE_MS) {
      this.fixUptimeMs = performance.now() - ageMs;
      this.state.setState({ fix });
    }
    this.scheduleExpiry();
  }

  /** Live fixes advance at the rate of real time, whatever the device's clock says. */
  private continuesLiveStream(timestamp: number): boolean {
    if (!this.previousDelivery) return false;

    const elapsedMs = performance.now() - this.previousDelivery.uptimeMs;
    const jitterMs = Math.abs(timestamp - this.previousDelivery.timestamp - elapsedMs);
    // A stationary receiver can pause for minutes. Its late fix must not count as a clock offset.
    return jitterMs < Math.min(elapsedMs / 2, MAX_DELIVERY_JITTER_MS);
  }

  private scheduleExpiry(): void {
    clearTimeout(this.expiryTimer);
    const fix = this.findFreshFix();
    if (fix) {
      this.expiryTimer = setTimeout(
        () => this.scheduleExpiry(),
        MAX_FIX_AGE_MS - this.getCurrentFixAgeMs(fix) + 1,
      );
    } else if (this.state.getState().fix) {
      this.state.setState({ fix: null });
    }
  }

  /** The wall clock can be set back, and the monotonic clock stops while the device sleeps. */
  private getCurrentFixAgeMs(fix: LocationFix): number {
    return Math.max(this.getWallClockAgeMs(fix), performance.now() - this.fixUptimeMs);
  }

  private getWallClockAgeMs(fix: LocationFix): number {
    return Math.abs(Date.now() + this.state.getState().clockOffsetMs - fix.timestamp);
  }
}
