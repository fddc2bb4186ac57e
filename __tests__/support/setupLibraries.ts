// Replacements for the native parts of libraries. The app's modules are never mocked.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup replaces FlashList with an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  // Tall enough that every item is rendered without scrolling.
  const listLayout = { x: 0, y: 0, width: 393, height: 10_000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  };
});

// jest-expo does not define the native VideoPlayer class, which expo-video extends on import.
jest.mock('expo-video', () => jest.requireActual('./expoVideoMock'));
