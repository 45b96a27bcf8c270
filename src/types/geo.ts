export type LngLat = [lng: number, lat: number];

export type Bounds = [west: number, south: number, east: number, north: number];

export type UnitSystem = 'metric' | 'imperial';

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ScreenSize {
  width: number;
  height: number;
}
