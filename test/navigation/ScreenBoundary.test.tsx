import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ScreenBoundary } from '../../src/navigation/ScreenBoundary';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function renderFailingScreen() {
  const readTitle = jest.fn<string, []>(() => {
    throw new Error('database is locked');
  });
  const Stats = () => <Text>{readTitle()}</Text>;
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <ScreenBoundary tabName="Stats">
        <Stats />
      </ScreenBoundary>
      <ScreenBoundary tabName="Home">
        <Text>Home content</Text>
      </ScreenBoundary>
    </SafeAreaProvider>,
  );
  return readTitle;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

test('a screen that throws shows an explanation and leaves the other screens mounted', () => {
  renderFailingScreen();

  expect(screen.getByText('This screen didn’t load')).toBeTruthy();
  expect(screen.getByText('Home content')).toBeTruthy();
});

test('Try again renders the screen once its error is gone', () => {
  renderFailingScreen().mockReturnValue('Stats content');

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Stats content')).toBeTruthy();
});
