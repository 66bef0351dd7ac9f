import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { Linking, View } from 'react-native';
import { createLinking } from '../src/navigation/linking';
import { navigationRef } from '../src/navigation/navigationRef';

jest.mock('expo-linking', () => ({ createURL: () => 'nahar://' }));
jest.useFakeTimers();

const Stack = createNativeStackNavigator();

async function launchWithLink(url, delayMs) {
  Linking.getInitialURL.mockReturnValue(new Promise((resolve) => setTimeout(resolve, delayMs, url)));
  render(
    <NavigationContainer ref={navigationRef} linking={createLinking()}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={View} />
        <Stack.Screen name="Product" component={View} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(() => jest.advanceTimersByTimeAsync(delayMs));
}

test('a link that a slow phone reports after a second still opens its screen', async () => {
  await launchWithLink('nahar://products/panel-1', 1000);
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Product',
    params: { productId: 'panel-1' },
  });
});

test('Back from a linked screen leads to the tabs', async () => {
  await launchWithLink('nahar://products/panel-1', 0);
  act(() => navigationRef.goBack());
  expect(navigationRef.getCurrentRoute().name).toBe('Tabs');
});
