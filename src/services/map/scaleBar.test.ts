import { getScaleBar } from '@/services/map/scaleBar';

// With 512 px tiles, a pixel at the equator is 2.39 m at zoom 15 and 76.4 m at zoom 10.
it.each([
  { lat: 0, zoom: 15, units: 'metric', label: '200 m', widthPx: 84 },
  { lat: 60, zoom: 15, units: 'metric', label: '100 m', widthPx: 84 },
  { lat: 0, zoom: 10, units: 'metric', label: '5 km', widthPx: 65 },
  { lat: 0, zoom: 15, units: 'imperial', label: '500 ft', widthPx: 64 },
  { lat: 0, zoom: 10, units: 'imperial', label: '2 mi', widthPx: 42 },
] as const)('shows $label at latitude $lat and zoom $zoom', ({ lat, zoom, units, ...expected }) => {
  expect(getScaleBar({ center: [0, lat], zoom, headingDeg: 0 }, units)).toEqual(expected);
});
