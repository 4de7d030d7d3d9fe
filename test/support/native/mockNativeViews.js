const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 800 };

/** Replaces the native views that need a layout pass or a native module, as each library's Jest setup does. */
export function mockNativeViews() {
  require('react-native-gesture-handler/jestSetup');
  require('@rnmapbox/maps/setup-jest');
  jest.doMock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
  );
  // FlashList 2.0.2's own jestSetup mocks this module too, but also replaces FlashList with a missing export.
  const measurementPath = '@shopify/flash-list/dist/recyclerview/utils/measureLayout';
  jest.doMock(measurementPath, () => ({
    ...jest.requireActual(measurementPath),
    measureParentSize: () => LIST_LAYOUT,
    measureFirstChildLayout: () => LIST_LAYOUT,
    measureItemLayout: () => ({ ...LIST_LAYOUT, height: 100 }),
  }));
}
