import { expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { Ref } from 'react';
import { View } from 'react-native';

import type { MapMarker, MapViewProps } from '../../mapView';
import { NativeMapView } from '../NativeMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual<typeof import('react')>('react');
  const { View: MockView } = jest.requireActual<typeof import('react-native')>('react-native');
  function MockMapView({ ref, ...props }: { ref: Ref<object> }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <MockView testID="map" {...props} />;
  }
  return { __esModule: true, default: MockMapView, Marker: MockView };
});

const POSITION = { lat: 53.8, lng: -1.5 };
const COORDINATE = { latitude: 53.8, longitude: -1.5 };
const REGION = { ...POSITION, latDelta: 0.01, lngDelta: 0.02 };
const MARKER: MapMarker = {
  id: 'home',
  position: POSITION,
  icon: <View />,
  accessibilityLabel: 'Home',
};

async function renderReadyMap(props: Partial<MapViewProps> = {}) {
  await render(<NativeMapView region={REGION} markers={[MARKER]} {...props} />);
  await fireEvent(screen.getByTestId('map'), 'mapReady');
  mockAnimateToRegion.mockClear();
}

it('moves the camera to a new region', async () => {
  await renderReadyMap();

  await screen.rerender(<NativeMapView region={{ ...REGION, lat: 54 }} markers={[]} />);

  expect(mockAnimateToRegion.mock.lastCall?.[0]).toEqual({
    latitude: 54,
    longitude: -1.5,
    latitudeDelta: 0.01,
    longitudeDelta: 0.02,
  });
});

it('does not move the camera when only the markers change', async () => {
  await renderReadyMap();

  await screen.rerender(<NativeMapView region={REGION} markers={[]} />);

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

it.each(['press', 'poiClick'])('reports the position of a %s event', async (eventName) => {
  const onPress = jest.fn();
  await renderReadyMap({ onPress });

  await fireEvent(screen.getByTestId('map'), eventName, {
    nativeEvent: { coordinate: COORDINATE },
  });

  expect(onPress).toHaveBeenCalledWith(POSITION);
});

it('does not report a marker press as a map press', async () => {
  const onPress = jest.fn();
  await renderReadyMap({ onPress });

  await fireEvent(screen.getByTestId('map'), 'press', {
    nativeEvent: { action: 'marker-press', coordinate: COORDINATE },
  });

  expect(onPress).not.toHaveBeenCalled();
});

it('reports where a marker is dropped', async () => {
  const onDragEnd = jest.fn();
  await renderReadyMap({ markers: [{ ...MARKER, onDragEnd }] });

  await fireEvent(screen.getByLabelText('Home'), 'dragEnd', {
    nativeEvent: { coordinate: COORDINATE },
  });

  expect(onDragEnd).toHaveBeenCalledWith(POSITION);
});

it('stops rasterising a marker after it is drawn', async () => {
  await renderReadyMap();

  await waitFor(() => expect(screen.getByLabelText('Home').props.tracksViewChanges).toBe(false));
});
