import RouteMapFrame from '../components/walk/map/RouteMapFrame.js';
import SvgRouteMap from '../components/walk/SvgRouteMap.js';
import MapboxWithFallback from './mapbox/MapboxWithFallback.js';

/**
 * Returns `services.RouteMap`: Mapbox with `accessToken`, otherwise the SVG map. Mapbox is configured only
 * when a map is first shown, so a headless launch for the location task never starts it.
 * @returns {import('react').ComponentType<import('../components/walk/map/RouteMapFrame.js').RouteMapProps>}
 */
export function createRouteMap({ accessToken }) {
  if (!accessToken) return SvgRouteMap;
  const Canvas = (canvasProps) => <MapboxWithFallback accessToken={accessToken} {...canvasProps} />;
  return function MapboxRouteMap(props) {
    return <RouteMapFrame Canvas={Canvas} {...props} />;
  };
}
