require('@shopify/react-native-skia/jestSetup.js');
require('@shopify/flash-list/jestSetup.js');
require('./fakes/fakeAndroidDatePicker');

// FlashList's setup supplies the layout measurements; its mock of the list itself is broken.
jest.dontMock('@shopify/flash-list');

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => require('./fakes/fakeExpoCrypto'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// React's development build captures a stack for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;
