import {fireEvent, render, screen} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {View} from 'react-native';
import {marker} from '../../../core/api/participants';
import {createMapSurface} from '../../../src/platform/phone/map/mapSurface';
import {
  boundsOfRegion,
  regionAround,
} from '../../../src/platform/phone/map/region';

const focus = {south: 45, west: 6, north: 46, east: 8};
const pin = {
  participantId: 'a',
  lat: 45.5,
  lon: 7,
  marker: 'active',
  selected: false,
};

const show = (content = {}, canShowMap = true) => {
  const animateToRegion = jest.fn();
  const MapView = ({ref, ...view}) => {
    useImperativeHandle(ref, () => ({animateToRegion}));
    return <View testID="map" {...view} />;
  };
  const Marker = view => <View testID="marker" {...view} />;
  const Polyline = view => <View testID="line" {...view} />;
  const Surface = createMapSurface({MapView, Marker, Polyline}, canShowMap);
  const props = {
    lines: [],
    signs: [],
    pins: [],
    focus,
    onViewportChange: jest.fn(),
    onPinPress: jest.fn(),
    ...content,
  };
  render(<Surface {...props} />);
  const change = changes =>
    screen.rerender(<Surface {...props} {...changes} />);
  return {...props, animateToRegion, change};
};

const layOut = () =>
  fireEvent(screen.root, 'layout', {
    nativeEvent: {layout: {width: 390, height: 700}},
  });
const propsOf = testID => screen.getAllByTestId(testID).map(({props}) => props);

test('a build with no maps key says so and mounts no map', () => {
  show({pins: [pin]}, false);
  expect(screen.getByText('This build has no map')).toBeTruthy();
  expect(screen.queryByTestId('map')).toBeNull();
});

test('each state has its own image, stacked in the order given', () => {
  const pins = marker.options.map((state, index) => ({
    ...pin,
    participantId: state,
    marker: state,
    lon: index,
  }));
  show({pins});
  const drawn = propsOf('marker').sort((a, b) => a.zIndex - b.zIndex);
  expect(drawn.map(({image}) => image.testUri.match(/(\w+)\.png$/)[1])).toEqual(
    marker.options,
  );
});

test('a pin, its label and its ring each open the participant', () => {
  const {onPinPress} = show({
    pins: [{...pin, label: '020 SOS', selected: true}],
  });
  expect(screen.getByText('020 SOS')).toBeTruthy();
  screen.getAllByTestId('marker').forEach(each => fireEvent.press(each));
  expect(onPinPress.mock.calls.flat()).toEqual(['a', 'a', 'a']);
});

test('lines and signs are drawn, and no marker is on the redraw loop', () => {
  const place = {lat: 45.5, lon: 7};
  show({
    pins: [{...pin, label: '7'}],
    lines: [{key: 'r', kind: 'route', points: [place, {lat: 46, lon: 8}]}],
    signs: [
      {...place, key: 's', kind: 'start', text: 'Start'},
      {...place, key: 'a', kind: 'arrow', text: '', heading: 90},
    ],
  });
  expect(screen.getByText('Start')).toBeTruthy();
  expect(propsOf('line')[1].coordinates).toEqual([
    {latitude: 45.5, longitude: 7},
    {latitude: 46, longitude: 8},
  ]);
  expect(propsOf('marker').map(each => each.tracksViewChanges)).toEqual([
    false,
    false,
    false,
    false,
  ]);
});

test('the map moves once it is ready and has a size, then only for a new focus', () => {
  const {animateToRegion, change} = show();
  fireEvent(screen.getByTestId('map'), 'mapReady');
  expect(animateToRegion).not.toHaveBeenCalled();
  layOut();
  change({pins: [pin]});
  expect(animateToRegion.mock.calls).toMatchObject([
    [{latitude: 45.5, longitude: 7}, expect.any(Number)],
  ]);
  change({focus: {...focus}});
  expect(animateToRegion).toHaveBeenCalledTimes(2);
});

test('the viewport is reported before the first move and after each', () => {
  const {onViewportChange} = show();
  layOut();
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
    latitude: 45.5,
    longitude: 7,
    latitudeDelta: 1,
    longitudeDelta: 2,
  });
  expect(onViewportChange).toHaveBeenCalledTimes(2);
  expect(onViewportChange).toHaveBeenLastCalledWith({
    ...focus,
    width: 390,
    height: 700,
  });
});

test('regions stay valid for one point, the whole Earth and the 180th meridian', () => {
  expect(
    regionAround({south: 1, north: 1, west: 2, east: 2}).latitudeDelta,
  ).toBeGreaterThan(0);
  expect(
    regionAround({south: -90, north: 90, west: -180, east: 180}),
  ).toMatchObject({latitudeDelta: 180, longitudeDelta: 359});
  expect(regionAround({...focus, west: 180, east: 182}).longitude).toBe(-179);
  expect(
    boundsOfRegion({
      latitude: 0,
      longitude: 179,
      latitudeDelta: 2,
      longitudeDelta: -356,
    }),
  ).toMatchObject({west: 177, east: 181});
});
