import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottom-sheet'));

// Nothing has a size in a test, so FlashList would draw no rows.
jest.mock('@shopify/flash-list', () => jest.requireActual('./flash-list'));

// The real icons load their font and redraw after the test has moved on.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
