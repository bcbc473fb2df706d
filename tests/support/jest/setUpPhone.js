import '@testing-library/react-native/dont-cleanup-after-each';

import { cleanup, configure } from '@testing-library/react-native';

import { WAIT_TIMEOUT_MS } from '../waitUntil';

// Each of these mocks is published by the library that it replaces.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// The preset makes this a `jest.fn`, which records each of the calls that React makes per rendered component.
performance.now = Date.now;

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

// The automatic cleanup yields to the event loop first, so an animation's timer could update the tree outside `act`.
afterEach(cleanup);
