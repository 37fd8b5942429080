import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {showToast, Text, ToastArea, ToastProvider} from 'src/components/common';

const Stack = createNativeStackNavigator();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderScreens(bottomInset = 0) {
  const navigationRef = createNavigationContainerRef();
  render(
    <ToastProvider>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          {['List', 'Form'].map(name => (
            <Stack.Screen key={name} name={name}>
              {() => (
                <ToastArea bottomInset={bottomInset}>
                  <Text>{name}</Text>
                </ToastArea>
              )}
            </Stack.Screen>
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </ToastProvider>,
  );
  return navigationRef;
}

function setContentHeight(screenName: string, height: number) {
  fireEvent(screen.getByText(screenName), 'layout', {nativeEvent: {layout: {y: 100, height}}});
}

it('removes its text when it hides', () => {
  renderScreens();
  act(() => showToast('Site saved'));
  expect(screen.getByText('Site saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(3000));

  expect(screen.queryByText('Site saved', {includeHiddenElements: true})).toBeNull();
});

it('appears above the bottom inset of the content', () => {
  renderScreens(34);

  setContentHeight('List', 700);

  expect(screen.getByTestId('toast-viewport')).toHaveStyle({height: 766});
});

it('follows the content of the screen that gets the focus back', () => {
  const navigationRef = renderScreens();
  setContentHeight('List', 700);
  act(() => navigationRef.navigate('Form'));
  setContentHeight('Form', 300);

  act(() => navigationRef.goBack());

  expect(screen.getByTestId('toast-viewport')).toHaveStyle({height: 800});
});
