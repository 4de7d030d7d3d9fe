import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import ScreenErrorBoundary from '../../src/components/navigation/ScreenErrorBoundary.js';

test('a render error shows a message, and Try again renders the screen again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const FailingScreen = jest.fn(() => {
    throw new RangeError('Invalid time zone');
  });
  render(
    <ScreenErrorBoundary>
      <FailingScreen />
    </ScreenErrorBoundary>,
  );
  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();

  FailingScreen.mockImplementation(() => <Text>Recovered</Text>);
  fireEvent.press(screen.getByText('Try again'));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
