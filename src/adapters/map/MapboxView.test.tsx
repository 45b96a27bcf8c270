import '@rnmapbox/maps/setup-jest';
import { BackgroundLayer, LineLayer, MapView, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules } from 'react-native';

import { createMapAdapters } from '@/adapters/map';
import { MapboxView } from '@/adapters/map/MapboxView';
import { buildAssetFeatures, buildAssetSource } from '@/services/map/assetSource';
import { buildUserLocationSource } from '@/services/map/userLocationSource';
import { LIGHT_COLORS } from '@/theme/colors';
import type { MapHandle, MapViewProps } from '@/types/mapAdapters';
import { listExampleSources } from '@dev/testing/exampleMapSources';

const STREET_URL = 'mapbox://styles/mapbox/streets-v12';
const ASSET_SOURCE = buildAssetSource(buildAssetFeatures([], '#219DBB'), {
  colors: LIGHT_COLORS,
  hasCodes: true,
  hasHeatmap: false,
});
const DEFAULT_PROPS: MapViewProps = {
  baseLayer: 'street',
  colorScheme: 'light',
  sources: [ASSET_SOURCE],
  initialCamera: { center: [145.35, -36.42], zoom: 14, headingDeg: 0 },
  isInteractive: true,
  isOnline: true,
  bottomInsetPx: 0,
};

// Both native modules export this event type, but the library's mock omits it.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'CameraChanged';

const getLibraryProps = () => screen.UNSAFE_getByType(MapView).props;

function renderMap(props: Partial<MapViewProps> = {}) {
  render(<MapboxView {...DEFAULT_PROPS} {...props} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 400, height: 600 } } });
}

function updateMap(props: Partial<MapViewProps>) {
  screen.rerender(<MapboxView {...DEFAULT_PROPS} {...props} />);
}

describe('style', () => {
  it.each([
    ['satellite', 'light', 'satellite-streets-v12'],
    ['street', 'light', 'streets-v12'],
    ['terrain', 'light', 'outdoors-v12'],
    ['monochrome', 'light', 'light-v11'],
    ['street', 'dark', 'dark-v11'],
    ['terrain', 'dark', 'dark-v11'],
  ] as const)('loads %s in the %s theme as %s', (baseLayer, colorScheme, styleName) => {
    renderMap({ baseLayer, colorScheme });

    expect(getLibraryProps().styleURL).toBe(`mapbox://styles/mapbox/${styleName}`);
  });

  it('dims satellite imagery in the dark theme', () => {
    renderMap({ baseLayer: 'satellite', colorScheme: 'dark' });

    expect(screen.UNSAFE_queryAllByType(BackgroundLayer)).toHaveLength(1);
  });

  it('adds contours to the dark style for Terrain', () => {
    renderMap({ baseLayer: 'terrain', colorScheme: 'dark' });

    expect(screen.UNSAFE_getByType(LineLayer).props).toMatchObject({
      sourceLayerID: 'contour',
      style: { lineColor: expect.any(String) },
    });
  });

  it('omits text layers on the plain background, which has no glyphs', () => {
    renderMap({ baseLayer: null });

    expect(screen.UNSAFE_queryAllByType(SymbolLayer)).toHaveLength(0);
  });
});

describe('an unavailable style', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('is replaced by the plain background after 3 s offline', () => {
    renderMap({ isOnline: false });

    act(() => jest.advanceTimersByTime(3_000));

    expect(JSON.parse(getLibraryProps().styleJSON).layers).toMatchObject([{ type: 'background' }]);
  });

  it('is not replaced if it loads from the cache', () => {
    renderMap({ isOnline: false });

    getLibraryProps().onDidFinishLoadingStyle();
    act(() => jest.advanceTimersByTime(3_000));

    expect(getLibraryProps().styleURL).toBe(STREET_URL);
  });

  it('is replaced by the plain background after 15 s online', () => {
    renderMap();

    act(() => jest.advanceTimersByTime(15_000));

    expect(getLibraryProps().styleURL).toBeUndefined();
  });

  it('is requested again after 3 minutes online', () => {
    renderMap();
    act(() => jest.advanceTimersByTime(15_000));

    act(() => jest.advanceTimersByTime(180_000));

    expect(getLibraryProps().styleURL).toBe(STREET_URL);
  });

  it('is requested again when the connection returns', () => {
    renderMap({ isOnline: false });
    act(() => jest.advanceTimersByTime(3_000));

    updateMap({ isOnline: true });

    expect(getLibraryProps().styleURL).toBe(STREET_URL);
  });
});

describe('sources', () => {
  it.each(listExampleSources())('the library accepts every style property of $id', (source) => {
    expect(() => renderMap({ sources: [source] })).not.toThrow();
  });

  it('does not serialise the assets again for a GPS fix', () => {
    renderMap({ sources: [ASSET_SOURCE, buildUserLocationSource(null)] });
    const getShape = jest.spyOn(screen.UNSAFE_getAllByType(ShapeSource)[0]?.instance, '_getShape');
    const fix = { lat: -36.42, lng: 145.35, accuracyM: 3, timestamp: 0 };

    updateMap({ sources: [ASSET_SOURCE, buildUserLocationSource(fix)] });

    expect(getShape).not.toHaveBeenCalled();
  });

  it('mounts a source again when another is inserted below it', () => {
    renderMap({ sources: [ASSET_SOURCE] });
    const firstInstance = screen.UNSAFE_getByType(ShapeSource).instance;

    updateMap({ sources: [buildUserLocationSource(null), ASSET_SOURCE] });

    expect(screen.UNSAFE_getAllByType(ShapeSource)[1]?.instance).not.toBe(firstInstance);
  });
});

it('reports a press with a wrapped longitude', () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  getLibraryProps().onPress({
    geometry: { coordinates: [181, -17] },
    properties: { screenPointX: 30, screenPointY: 40 },
  });

  expect(onPress).toHaveBeenCalledWith({ position: [-179, -17], point: { x: 30, y: 40 } });
});

it('queries a box in the order top, left, bottom, right', async () => {
  const ref = createRef<MapHandle>();
  const { queryRenderedFeaturesInRect } = NativeModules.RNMBXMapViewModule;
  queryRenderedFeaturesInRect.mockResolvedValue({ data: { features: [] } });
  renderMap({ ref });

  await ref.current?.queryFeatures({ x: 100, y: 300 }, 10, ['assets-markers']);

  expect(queryRenderedFeaturesInRect.mock.lastCall.slice(1)).toEqual([
    [290, 90, 310, 110],
    [],
    ['assets-markers'],
  ]);
});

it('keeps the logo and the attribution above the bottom inset', () => {
  renderMap({ bottomInsetPx: 80.4 });

  expect(getLibraryProps()).toMatchObject({
    logoPosition: { bottom: 88 },
    attributionPosition: { bottom: 88 },
  });
});

describe('createMapAdapters', () => {
  const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule;
  setAccessToken.mockResolvedValue(null);

  it('never sets a blank token', () => {
    createMapAdapters({ apiUrl: 'https://quadrat.example', mapboxToken: null });

    expect(setAccessToken).toHaveBeenLastCalledWith(expect.stringMatching(/\S/));
  });

  it('turns telemetry off', async () => {
    createMapAdapters({ apiUrl: 'https://quadrat.example', mapboxToken: 'pk.test' });
    await setAccessToken.mock.results.at(-1).value;

    expect(setTelemetryEnabled).toHaveBeenLastCalledWith(false);
  });
});
