// Stands in for the native views of react-native-maps. Each becomes a View that keeps its props.
const { useEffect, useEffectEvent, useImperativeHandle } = require('react');
const { View } = require('react-native');

/** Like the native map, it reports readiness after mounting and reports each region that it moves to. */
function MapView({ ref, ...props }) {
  const reportReadiness = useEffectEvent(() => props.onMapReady());
  useEffect(() => void reportReadiness(), []);
  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => props.onRegionChangeComplete(region, { isGesture: false }),
  }));
  return <View testID="native-map" {...props} />;
}

module.exports = {
  __esModule: true,
  default: MapView,
  Marker: (props) => <View testID="map-marker" accessible {...props} />,
  Polygon: (props) => <View testID="map-polygon" {...props} />,
  Polyline: (props) => <View testID="map-polyline" {...props} />,
  PROVIDER_DEFAULT: undefined,
  PROVIDER_GOOGLE: 'google',
};
