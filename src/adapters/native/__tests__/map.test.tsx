import { act, render, screen } from '@testing-library/react-native';

import { MAP_COLORS } from '@/adapters/map';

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
    Marker: (props) => <View testID="marker" {...props} />,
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

  it('does not move the camera when a pin moves within view', () => {
    renderReadyMap();

    screen.rerender(buildMap([{ ...PIN, lat: 51.5002 }]));

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  it('refits when a pin is added', () => {
    renderReadyMap({ isInteractive: true });

    screen.rerender(buildMap([PIN, { ...PIN, id: 'second', lat: 52.5 }], { isInteractive: true }));

    expect(mockAnimateToRegion.mock.calls).toMatchObject([[{ latitude: expect.closeTo(52, 0) }]]);
  });

  it('refits when Android recreates the map', () => {
    renderReadyMap();

    act(() => screen.getByTestId('map').props.onMapReady());

    expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
  });

  it('refits when a trail grows out of view', () => {
    renderReadyMap({ trails: [[PIN]] });

    screen.rerender(buildMap([PIN], { trails: [[PIN, { lat: 51.6, lng: 0.02 }]] }));

    expect(mockAnimateToRegion).toHaveBeenCalled();
  });

  it('keeps the region narrower than the globe', () => {
    render(
      buildMap([
        { ...PIN, lng: -120 },
        { ...PIN, id: 'second', lng: 120 },
      ]),
    );

    expect(screen.getByTestId('map').props.initialRegion.longitudeDelta).toBeLessThan(360);
  });

  it('has a dark background while it loads', () => {
    render(buildMap([PIN]));

    expect(screen.getByTestId('map')).toHaveStyle({ backgroundColor: MAP_COLORS.land });
  });

  it.each([
    [999, true],
    [1000, false],
  ])("after %i ms, tracks a marker's view: %s", (durationMs, isTracking) => {
    renderReadyMap();

    act(() => jest.advanceTimersByTime(durationMs));

    expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(isTracking);
  });

  it.each([
    [false, true],
    [true, false],
  ])(
    'with isInteractive %s, follows a pin that leaves the view: %s',
    (isInteractive, shouldRefit) => {
      renderReadyMap({ isInteractive });

      screen.rerender(buildMap([{ ...PIN, lat: 51.6 }], { isInteractive }));

      expect(mockAnimateToRegion.mock.calls.length > 0).toBe(shouldRefit);
    },
  );
});
