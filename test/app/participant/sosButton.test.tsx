import {NavigationContainer} from '@react-navigation/native';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import DialogHost from '../../../src/components/DialogHost';
import SosButton from '../../../src/components/participant/SosButton';

test('a screen reader raises an SOS by activating the button and confirming', async () => {
  const onRaise = jest.fn();
  const queryClient = new QueryClient({
    defaultOptions: {mutations: {gcTime: Infinity}},
  });
  render(
    <QueryClientProvider client={queryClient}>
      <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 0, left: 0}}>
        <NavigationContainer>
          <SosButton onRaise={onRaise} onCountdown={jest.fn()} />
          <DialogHost />
        </NavigationContainer>
      </SafeAreaInsetsContext>
    </QueryClientProvider>,
    {
      wrapper: GestureHandlerRootView,
    },
  );

  fireEvent(screen.getByRole('button', {name: 'SOS'}), 'accessibilityAction', {
    nativeEvent: {actionName: 'activate'},
  });
  expect(onRaise).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', {name: 'Send SOS'}));

  await waitFor(() => expect(onRaise).toHaveBeenCalledTimes(1));
});
