import { fireEvent, render, screen } from '@testing-library/react-native';
import { GoogleMapView } from './GoogleMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  PROVIDER_GOOGLE: 'google',
}));

function renderMap(props) {
  const animateToRegion = jest.fn();
  const viewport = { center: [52, 4], latSpan: 0.01, lonSpan: 0.02 };
  render(
    <GoogleMapView
      baseMap="hybrid"
      shapes={[]}
      viewport={viewport}
      insets={{ top: 60, bottom: 16 }}
      {...props}
    />,
    { createNodeMock: () => ({ animateToRegion }) },
  );
  return animateToRegion;
}

test('moves the camera only after the map is ready and laid out', () => {
  const animateToRegion = renderMap();
  fireEvent(screen.root, 'mapReady');
  expect(animateToRegion).not.toHaveBeenCalled();
  fireEvent(screen.root, 'layout');
  expect(animateToRegion).toHaveBeenCalledWith({
    latitude: 52,
    longitude: 4,
    latitudeDelta: 0.01,
    longitudeDelta: 0.02,
  });
});

test('reports a press as latitude and longitude', () => {
  const onPress = jest.fn();
  renderMap({ onPress });
  fireEvent.press(screen.root, { nativeEvent: { coordinate: { latitude: 52.1, longitude: 4.2 } } });
  expect(onPress).toHaveBeenCalledWith([52.1, 4.2]);
});
