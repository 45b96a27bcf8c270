import { range } from 'es-toolkit';

import {
  averageFixes,
  COORDINATES_SCHEMA,
  toManualPosition,
} from '@/services/assets/assetPosition';

describe('averageFixes', () => {
  it('weights each fix by the inverse square of its accuracy', () => {
    const average = averageFixes([
      { lat: 0, lng: 0, accuracyM: 5 },
      { lat: 0.00005, lng: 0, accuracyM: 10 },
    ]);

    expect(average?.lat).toBeCloseTo(0.00001, 10);
  });

  it('claims no better accuracy for repeating the same fix', () => {
    const fixes = range(30).map(() => ({ lat: -36.42, lng: 145.35, accuracyM: 8 }));

    expect(averageFixes(fixes)?.accuracyM).toBe(8);
  });

  it('reports the scatter when the fixes disagree by more than they claim', () => {
    const average = averageFixes([
      { lat: -0.0001, lng: 0, accuracyM: 3 },
      { lat: 0.0001, lng: 0, accuracyM: 3 },
    ]);

    expect(average?.accuracyM).toBe(11.12);
  });

  it('averages across the antimeridian', () => {
    const average = averageFixes([
      { lat: 0, lng: 179.99999, accuracyM: 5 },
      { lat: 0, lng: -179.99997, accuracyM: 5 },
    ]);

    expect(average?.lng).toBeCloseTo(-179.99999, 8);
  });
});

it('wraps the longitude of a pin on a repeated copy of the world', () => {
  expect(toManualPosition([190, 10])).toEqual({ lat: 10, lng: -170, accuracyM: -1 });
});

it.each([
  [{ lat: '90.1', lng: '0' }, /^Latitude .* between −90 and 90$/],
  [{ lat: '0', lng: '-180.1' }, /^Longitude .* between −180 and 180$/],
  [{ lat: '', lng: '0' }, /^Latitude is missing$/],
])('rejects the typed coordinates %j', (values, expectedMessage) => {
  expect(COORDINATES_SCHEMA.validate(values).error?.message).toMatch(expectedMessage);
});
