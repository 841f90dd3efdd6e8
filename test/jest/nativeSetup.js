// Installs the router's matchers and its mocks of Gesture Handler, Reanimated and expo-linking.
require('expo-router/testing-library');

// Reanimated's mock omits these exports.
Object.assign(require('react-native-reanimated/mock'), {
  useReducedMotion: () => false,
  LayoutAnimationConfig: ({ children }) => children,
});

// FlashList renders no rows until it has measured itself. Its own jestSetup.js mocks the same
// functions, but also replaces FlashList with an export that version 2.0 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));
