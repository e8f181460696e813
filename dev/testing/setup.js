require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest lays nothing out, so FlashList is told its size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureFirstChildLayout: () => ({ height: 800, width: 390, x: 0, y: 0 }),
  measureItemLayout: () => ({ height: 64, width: 390, x: 0, y: 0 }),
  measureParentSize: () => ({ height: 800, width: 390, x: 0, y: 0 }),
}));

// Every test runs on a fake clock, from 22:00 on a winter night in London.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T22:00:00Z') });
});

beforeEach(require('./appState').resetAppState);

afterEach(() => {
  jest.clearAllTimers();
});
