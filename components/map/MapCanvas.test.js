import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import '../../lib/i18n/i18n';
import { MAINLAND } from '../../lib/map/areas';
import MapCanvas from './MapCanvas';

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'NativeMap' }));

function showMap(extra) {
  Constants.expoConfig = { extra };
  render(<MapCanvas area={MAINLAND} markers={[]} />);
}

test('a build with its key draws the map', () => {
  showMap({ lacksAndroidMapsKey: false });
  expect(screen.root.type).toBe('NativeMap');
});

test('without a key, only Android does without the map', () => {
  showMap({ lacksAndroidMapsKey: true });
  expect(screen.root.type).toBe(Platform.OS === 'android' ? 'Text' : 'NativeMap');
});
