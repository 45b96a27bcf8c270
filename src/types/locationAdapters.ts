import type { PermissionStatus, Unsubscribe } from '@/types/coreAdapters';

export interface RawFix {
  lat: number;
  lng: number;
  accuracyM: number | null;
  /** When the position was measured, which for a cached fix is long before it is delivered. */
  timestamp: number;
}

export interface LocationFix extends RawFix {
  accuracyM: number;
}

export interface LocationAdapters {
  location: {
    getPermission(): Promise<PermissionStatus>;
    requestPermission(): Promise<PermissionStatus>;
    watchPosition(onFix: (fix: RawFix) => void): Promise<Unsubscribe>;
    /** Reports the compass heading in degrees clockwise from north. */
    watchHeading(onHeading: (headingDeg: number) => void): Promise<Unsubscribe>;
  };
}
