import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Keyboard, Modal} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

import {BottomSheet, ConfirmSheet, OptionSheet, Text} from 'src/components/common';

const INSETS = {top: 0, right: 0, bottom: 0, left: 0};
const SHEET_PROPS = {isVisible: true, title: 'Sheet', onClose: () => {}};
const Stack = createNativeStackNavigator();

const wrapper = ({children}) => <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;

afterEach(() => jest.restoreAllMocks());

it('hides while another screen is above its own', () => {
  const navigationRef = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Form">{() => <BottomSheet {...SHEET_PROPS}>{null}</BottomSheet>}</Stack.Screen>
        <Stack.Screen name="Alert">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    {wrapper},
  );

  act(() => navigationRef.navigate('Alert'));
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();

  act(() => navigationRef.goBack());
  expect(screen.getByRole('heading', {name: 'Sheet'})).toBeOnTheScreen();
});

it('dismisses a keyboard that is open', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  render(<BottomSheet {...SHEET_PROPS}>{null}</BottomSheet>, {wrapper});

  expect(dismiss).toHaveBeenCalledTimes(1);
});

it('keeps the same modal when options replace the placeholder', () => {
  const props = {...SHEET_PROPS, placeholder: <Text>Loading</Text>, onSelect: () => {}};
  render(<OptionSheet {...props} options={[]} />, {wrapper});
  const modal = screen.UNSAFE_getByType(Modal).instance;

  screen.rerender(<OptionSheet {...props} options={[{value: 'UTC', label: 'UTC'}]} />);

  expect(screen.getByRole('button', {name: 'UTC'})).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Modal).instance).toBe(modal);
});

it('announces its error to a screen reader', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  render(
    <ConfirmSheet {...SHEET_PROPS} confirmLabel="Delete" errorMessage="Not deleted." onConfirm={() => {}} />,
    {wrapper},
  );

  expect(announce).toHaveBeenCalledWith('Not deleted.');
});
