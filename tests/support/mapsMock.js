// Stands in for the native views of react-native-maps. Each becomes a View that keeps its props.
const { useEffect, useEffectEvent, useImperativeHandle } = require('react');
const { View } = require('react-native');

/** The commands of every mounted map. */
const mapCommands = { animateCamera: jest.fn(), animateToRegion: jest.fn(), setCamera: jest.fn() };

/** Like the native map, it reports readiness after mounting. */
function MapView({ ref, ...props }) {
  const reportReadiness = useEffectEvent(() => props.onMapReady());
  useEffect(() => void reportReadiness(), []);
  useImperativeHandle(ref, () => mapCommands);
  return <View testID="native-map" {...props} />;
}

module.exports = {
  __esModule: true,
  default: MapView,
  mapCommands,
  Marker: (props) => <View testID="map-marker" accessible {...props} />,
  Polygon: (props) => <View testID="map-polygon" {...props} />,
  Polyline: (props) => <View testID="map-polyline" {...props} />,
  PROVIDER_DEFAULT: undefined,
  PROVIDER_GOOGLE: 'google',
};
