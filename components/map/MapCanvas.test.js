import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import '../../lib/i18n/i18n';
import { MAINLAND } from '../../lib/map/areas';
import MapCanvas from './MapCanvas';

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'NativeMap', Marker: 'Marker' }));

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

describe('marker updates', () => {
  const ALL_IDS = ['a', 'b', 'c'];
  let mountedIds;

  function MountSpy({ id }) {
    useEffect(() => {
      mountedIds.push(id);
    }, [id]);
    return null;
  }

  function MapWithMarkers({ ids, selectedId }) {
    const point = { lat: 45, lng: 4 };
    const markers = ids.map((id) => ({ id, point, raised: id === selectedId, view: <MountSpy id={id} /> }));
    return <MapCanvas area={MAINLAND} markers={markers} />;
  }

  /** Returns the ids of the markers that the update mounted, in order. */
  function updateMap(props) {
    mountedIds = [];
    screen.rerender(<MapWithMarkers {...props} />);
    return mountedIds;
  }

  beforeEach(() => {
    Constants.expoConfig = { extra: { lacksAndroidMapsKey: false } };
    mountedIds = [];
  });

  test('inserting a marker remounts the whole list on Android only', () => {
    render(<MapWithMarkers ids={['a', 'c']} />);
    const expectedIds = Platform.select({ android: ALL_IDS, ios: ['b'] });
    expect(updateMap({ ids: ALL_IDS })).toEqual(expectedIds);
  });

  test('selecting a marker remounts the whole list on Android only', () => {
    render(<MapWithMarkers ids={ALL_IDS} />);
    const expectedIds = Platform.select({ android: ALL_IDS, ios: [] });
    expect(updateMap({ ids: ALL_IDS, selectedId: 'a' })).toEqual(expectedIds);
  });

  test('rendering the same markers again remounts none', () => {
    render(<MapWithMarkers ids={ALL_IDS} />);
    expect(updateMap({ ids: ALL_IDS })).toEqual([]);
  });
});
