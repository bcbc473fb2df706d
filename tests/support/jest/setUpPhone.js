import { configure } from '@testing-library/react-native';

import { WAIT_TIMEOUT_MS } from '../waitUntil';

// Each of these mocks is published by the library that it replaces.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });
