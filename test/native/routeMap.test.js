// The library's own JavaScript runs here, on the native module mocks that it ships.
import '@rnmapbox/maps/setup-jest';
import 'react-native-gesture-handler/jestSetup';
import { LocationPuck, MapView, setAccessToken, setTelemetryEnabled, UserLocation } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { createSamplePoints } from '../../dev/seed/sampleRoute.js';
import { buildRoute, CHUNK_POINT_COUNT, createRouteModel } from '../../functions/domain/route/routeModel.js';
import { ServicesContext } from '../../src/context/ServicesContext.js';
import { createRouteMap } from '../../src/platform/routeMap.js';
import { STARTED_AT } from '../support/routePoints.js';

jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'Icon');

// Both native modules declare these events; the shipped mock omits them.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  MapLoadingError: 'maploadingerror',
  CameraChanged: 'camerachanged',
});

const INSETS = { top: 60, right: 0, bottom: 20, left: 0 };
const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 500 } } };
const POINTS = createSamplePoints(2 * CHUNK_POINT_COUNT + 10, { startedAt: STARTED_AT });

const listNativeViews = (name) => screen.UNSAFE_root.findAll(({ type }) => type === name);
const getMapView = () => screen.UNSAFE_queryByType(MapView);
const getCameraStop = () => listNativeViews('RNMBXCamera')[0].props.stop;
const getCameraCenter = () => JSON.parse(getCameraStop().centerCoordinate).geometry.coordinates;
const getShapes = () =>
  Object.fromEntries(listNativeViews('RNMBXShapeSource').map(({ props }) => [props.id, props.shape]));
const isSvgRouteShown = () => screen.queryAllByTestId('route-line').length > 0;
const expectCoordinate = ({ lat, lng }) => [expect.closeTo(lng, 7), expect.closeTo(lat, 7)];

async function renderMap({
  accessToken = 'pk.test',
  isAppActive = true,
  route = buildRoute(POINTS),
  ...props
} = {}) {
  const RouteMap = createRouteMap({ accessToken });
  const services = {
    connectivity: createStore(() => ({ isOnline: true })),
    appState: { isActive: () => isAppActive, subscribe: () => () => {} },
  };
  const createElement = (currentRoute) => (
    <ServicesContext value={services}>
      <RouteMap route={currentRoute} insets={INSETS} {...props} />
    </ServicesContext>
  );
  render(createElement(route));
  await act(async () => fireEvent(screen.getByTestId('route-map'), 'layout', LAYOUT_EVENT));
  // A MapView mounts its native view after its own layout.
  if (getMapView()) act(() => getMapView().children[0].props.onLayout(LAYOUT_EVENT));
  return {
    ...services,
    showRoute(nextRoute, elapsedMs = 1000) {
      screen.rerender(createElement(nextRoute));
      act(() => jest.advanceTimersByTime(elapsedMs));
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setAccessToken.mockImplementation(async (token) => token);
});
afterEach(() => jest.useRealTimers());

test('without a token the SVG map shows the route and Mapbox is never started', async () => {
  await renderMap({ accessToken: null });
  expect(isSvgRouteShown()).toBe(true);
  expect(getMapView()).toBeNull();
  expect(setAccessToken).not.toHaveBeenCalled();
});

test('telemetry is turned off after the token is set and before a map exists', async () => {
  let resolveToken;
  setAccessToken.mockReturnValue(new Promise((resolve) => (resolveToken = resolve)));
  await renderMap();
  expect(setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
  expect(getMapView()).toBeNull();

  await act(async () => resolveToken());
  expect(setTelemetryEnabled.mock.calls).toEqual([[false]]);
  expect(getMapView()).not.toBeNull();
});

test('the SVG map shows until the style has loaded, and a later tile error does not bring it back', async () => {
  await renderMap();
  expect(isSvgRouteShown()).toBe(true);
  act(() => getMapView().props.onDidFinishLoadingStyle());
  act(() => getMapView().props.onMapLoadingError());
  expect(isSvgRouteShown()).toBe(false);
  expect(getMapView()).not.toBeNull();
});

test('a style that fails leaves the SVG map, and is requested again on reconnection', async () => {
  const { connectivity } = await renderMap();
  act(() => getMapView().props.onMapLoadingError());
  act(() => connectivity.setState({ isOnline: false }));
  expect(isSvgRouteShown()).toBe(true);
  expect(getMapView()).toBeNull();
  act(() => connectivity.setState({ isOnline: true }));
  expect(getMapView()).not.toBeNull();
});

test('Mapbox gets the line, a dashed gap and the markers, and never this phone’s location', async () => {
  const points = [...POINTS.slice(0, 3), ...POINTS.slice(20, 22)];
  const events = [
    { ...points[1], type: 'pee' },
    { ...points[2], type: 'weak_gps' },
    { ...points[2], type: 'poo', lat: null, lng: null },
  ];
  await renderMap({ route: buildRoute(points), events });

  const { features } = JSON.parse(getShapes()['walk-route-0']);
  expect(features.map(({ properties, geometry }) => [properties.isGap, geometry.coordinates.length])).toEqual(
    [
      [false, 3],
      [false, 2],
      [true, 2],
    ],
  );
  const dashedLayers = listNativeViews('RNMBXLineLayer').filter(
    ({ props }) => props.reactStyle.lineDasharray,
  );
  expect(dashedLayers[0].props).toMatchObject({
    sourceID: 'walk-route-0',
    filter: ['==', ['get', 'isGap'], true],
  });
  expect(listNativeViews('RNMBXMarkerView').map(({ props }) => props.coordinate)).toEqual(
    [points[0], points[1], points[4]].map(expectCoordinate),
  );
  expect(JSON.parse(getShapes()['walk-accuracy']).coordinates).toEqual(expectCoordinate(points[4]));
  expect([UserLocation, LocationPuck].map((type) => screen.UNSAFE_queryByType(type))).toEqual([null, null]);
});

test('no point mounts no Mapbox map, and one point gives it no degenerate line', async () => {
  await renderMap({ route: buildRoute([]) });
  expect(getMapView()).toBeNull();
  await renderMap({ route: buildRoute(POINTS.slice(0, 1)), isEnded: true });
  expect(JSON.parse(getShapes()['walk-route-0']).features).toEqual([]);
  expect(getCameraStop().zoom).toBeLessThan(18);
});

test('a new point resends only the last chunk, and the camera follows until a gesture', async () => {
  const model = createRouteModel();
  model.addPoints(POINTS.slice(0, -2));
  const { showRoute } = await renderMap({ route: model.getSnapshot() });
  act(() => getMapView().props.onDidFinishLoadingStyle());
  const previousShapes = getShapes();

  model.addPoints([POINTS.at(-2)]);
  showRoute(model.getSnapshot());
  const changedIds = Object.keys(previousShapes).filter((id) => getShapes()[id] !== previousShapes[id]);
  expect(changedIds).toEqual(['walk-accuracy', 'walk-route-2']);
  expect(getCameraCenter()).toEqual(expectCoordinate(POINTS.at(-2)));

  const properties = { center: [-122.6, 45.5], zoom: 14 };
  act(() => getMapView().props.onCameraChanged({ properties, gestures: { isGestureActive: false } }));
  expect(getCameraStop()).not.toBeNull();
  act(() => getMapView().props.onCameraChanged({ properties, gestures: { isGestureActive: true } }));
  model.addPoints([POINTS.at(-1)]);
  showRoute(model.getSnapshot());
  expect(getCameraStop()).toBeNull();

  fireEvent.press(screen.getByLabelText('Recenter'));
  expect(getCameraCenter()).toEqual(expectCoordinate(POINTS.at(-1)));
  expect(getCameraStop().zoom).toBe(14);
  fireEvent.press(screen.getByLabelText('Show whole route'));
  const { west, east } = model.getSnapshot().bounds;
  expect(getCameraCenter()[0]).toBeCloseTo((west + east) / 2, 7);
});

test.each([
  ['is halfway after half of its move', true, 0.5],
  ['moves at once while the app is in the background', false, 1],
])('the position %s', async (_, isAppActive, expectedFraction) => {
  const [from, to] = POINTS;
  const { showRoute } = await renderMap({ route: buildRoute([from]), isAppActive });
  showRoute(buildRoute([from, to]), 400);
  const [, lat] = JSON.parse(getShapes()['walk-accuracy']).coordinates;
  expect((lat - from.lat) / (to.lat - from.lat)).toBeCloseTo(expectedFraction, 1);
});
