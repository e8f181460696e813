import { act, render, screen } from '@testing-library/react-native';

import { NativeMapCanvas } from '../map';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: View,
    Polyline: View,
    PROVIDER_GOOGLE: 'google',
  };
});

const PIN = { color: 'accent', id: 'first', label: 'Tomas', lat: 51.5, lng: 0.02 };

function buildMap(pins, props = {}) {
  const defaults = { isInteractive: false, onLoaded() {}, PinIcon: () => null, trails: [] };
  return <NativeMapCanvas {...defaults} pins={pins} {...props} />;
}

function renderReadyMap(props = {}) {
  render(buildMap([PIN], props));
  act(() => screen.getByTestId('map').props.onMapReady());
  mockAnimateToRegion.mockClear();
}

describe('NativeMapCanvas', () => {
  it('mounts a Google map with its dark style and its region', () => {
    render(buildMap([PIN]));

    expect(screen.getByTestId('map').props).toMatchObject({
      customMapStyle: expect.arrayContaining([
        expect.objectContaining({ elementType: 'geometry' }),
      ]),
      initialRegion: { latitude: 51.5, longitude: 0.02 },
      provider: 'google',
    });
  });

  it('reports loading when the tiles are drawn, and not when the map is only ready', () => {
    const onLoaded = jest.fn();
    renderReadyMap({ onLoaded });
    expect(onLoaded).not.toHaveBeenCalled();

    screen.getByTestId('map').props.onMapLoaded();

    expect(onLoaded).toHaveBeenCalledTimes(1);
  });

  it('leaves the camera alone when a pin moves within view', () => {
    renderReadyMap();

    screen.rerender(buildMap([{ ...PIN, lat: 51.5002 }]));

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  it('refits when a pin is added', () => {
    renderReadyMap({ isInteractive: true });

    screen.rerender(buildMap([PIN, { ...PIN, id: 'second', lat: 52.5 }], { isInteractive: true }));

    expect(mockAnimateToRegion.mock.calls).toMatchObject([[{ latitude: expect.closeTo(52, 0) }]]);
  });

  it.each([
    [false, true],
    [true, false],
  ])('with isInteractive %s, follows a pin that leaves the view: %s', (isInteractive, follows) => {
    renderReadyMap({ isInteractive });

    screen.rerender(buildMap([{ ...PIN, lat: 51.6 }], { isInteractive }));

    expect(mockAnimateToRegion.mock.calls.length > 0).toBe(follows);
  });
});
