import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { toast } from '../../lib/feedback/toast';
import { ToastBar } from './ToastBar';

jest.useFakeTimers();

const KEYBOARD_HEIGHT = 336;

const showKeyboard = () =>
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: KEYBOARD_HEIGHT } }));
const hideKeyboard = () => act(() => DeviceEventEmitter.emit('keyboardDidHide'));
const getBottomOffset = () => StyleSheet.flatten(screen.root.props.style).bottom;

beforeEach(() => {
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
      <ToastBar />
    </SafeAreaInsetsContext>,
  );
  showKeyboard();
  act(() => toast('Already used'));
});

test('a toast is positioned above the keyboard', () => {
  expect(getBottomOffset()).toBeGreaterThan(KEYBOARD_HEIGHT);
});

test('a toast moves down when the keyboard closes', () => {
  const offsetWithKeyboard = getBottomOffset();
  hideKeyboard();
  expect(getBottomOffset()).toBe(offsetWithKeyboard - KEYBOARD_HEIGHT);
});
