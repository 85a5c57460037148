import { format } from 'node:util';
import { NativeModules } from 'react-native';
import { installFakeClock } from './clock';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Jest has no layout, and FlashList renders no rows without a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// The preset's mock finishes every native animation after 16 ms, which would restart the beat animation 60 times a second.
NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation(() => {});

let consoleErrors;

// React reports a defect such as a duplicate key only through console.error. A test that expects one replaces this implementation.
beforeEach(() => {
  consoleErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...messageParts) => consoleErrors.push(format(...messageParts)));
});

afterEach(() => {
  if (consoleErrors.length > 0) throw new Error(`Unexpected console.error: ${consoleErrors.join('\n')}`);
});

installFakeClock();
