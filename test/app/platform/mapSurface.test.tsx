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
  labelSide: 'right',
  layer: 1,
};

const renderSurface = (content = {}, canShowMap = true) => {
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
  const updateProps = changes =>
    screen.rerender(<Surface {...props} {...changes} />);
  return {...props, animateToRegion, updateProps};
};

const layOut = () =>
  fireEvent(screen.root, 'layout', {
    nativeEvent: {layout: {width: 390, height: 700}},
  });
const getAllProps = testID =>
  screen.getAllByTestId(testID).map(({props}) => props);

test('a build with no maps key says so and mounts no map', () => {
  renderSurface({pins: [pin]}, false);
  expect(screen.getByText('This build has no map')).toBeTruthy();
  expect(screen.queryByTestId('map')).toBeNull();
});

test('each state has its own image, with zIndex ordered by layer', () => {
  const pins = marker.options.map((state, index) => ({
    ...pin,
    participantId: state,
    marker: state,
    layer: index,
  }));
  renderSurface({pins});
  const markers = getAllProps('marker').sort((a, b) => a.zIndex - b.zIndex);
  expect(
    markers.map(({image}) => image.testUri.match(/(\w+)\.png$/)[1]),
  ).toEqual(marker.options);
});

test('a marker stays mounted when its position changes', () => {
  const {updateProps} = renderSurface({pins: [pin]});
  const initialMarker = screen.getByTestId('marker');
  updateProps({pins: [{...pin, lat: 45.6}]});
  expect(screen.getByTestId('marker') === initialMarker).toBe(true);
});

test('a marker is remounted when its layer changes', () => {
  const {updateProps} = renderSurface({pins: [pin]});
  const initialMarker = screen.getByTestId('marker');
  updateProps({pins: [{...pin, marker: 'sos', layer: 6}]});
  expect(screen.getByTestId('marker') === initialMarker).toBe(false);
});

test.each([
  ['right', 'paddingLeft'],
  ['left', 'paddingRight'],
])('a label on the %s is offset by %s', (labelSide, expectedProperty) => {
  renderSurface({pins: [{...pin, label: '020 SOS', labelSide}]});
  const [labelMarker] = getAllProps('marker');
  expect(labelMarker.children.props.style[expectedProperty]).toBeGreaterThan(0);
});

test('a pin, its label and its ring each open the participant', () => {
  const {onPinPress} = renderSurface({
    pins: [{...pin, label: '020 SOS', selected: true}],
  });
  expect(screen.getByText('020 SOS')).toBeTruthy();
  screen.getAllByTestId('marker').forEach(each => fireEvent.press(each));
  expect(onPinPress.mock.calls.flat()).toEqual(['a', 'a', 'a']);
});

test('lines and signs are drawn, and no marker is on the redraw loop', () => {
  const position = {lat: 45.5, lon: 7};
  const sign = {...position, offsetX: 0, offsetY: 0};
  renderSurface({
    pins: [{...pin, label: '7'}],
    lines: [{key: 'r', kind: 'route', points: [position, {lat: 46, lon: 8}]}],
    signs: [
      {...sign, key: 's', kind: 'start', text: 'Start'},
      {...sign, key: 'a', kind: 'arrow', text: '', heading: 90},
    ],
  });
  expect(screen.getByText('Start')).toBeTruthy();
  expect(getAllProps('line')[1].coordinates).toEqual([
    {latitude: 45.5, longitude: 7},
    {latitude: 46, longitude: 8},
  ]);
  expect(getAllProps('marker').map(each => each.tracksViewChanges)).toEqual([
    false,
    false,
    false,
    false,
  ]);
});

test('the map moves once it is ready and has a size, then only for a new focus', () => {
  const {animateToRegion, updateProps} = renderSurface();
  fireEvent(screen.getByTestId('map'), 'mapReady');
  expect(animateToRegion).not.toHaveBeenCalled();
  layOut();
  updateProps({pins: [pin]});
  expect(animateToRegion.mock.calls).toMatchObject([
    [{latitude: 45.5, longitude: 7}, expect.any(Number)],
  ]);
  updateProps({focus: {...focus}});
  expect(animateToRegion).toHaveBeenCalledTimes(2);
});

test('the viewport is reported before the first move and after each', () => {
  const {onViewportChange} = renderSurface();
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
