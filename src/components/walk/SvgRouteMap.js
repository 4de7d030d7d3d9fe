import RouteMapFrame from './map/RouteMapFrame.js';
import SvgCanvas from './map/SvgCanvas.js';

/**
 * The route on a map without streets. It needs no token and no network.
 * @param {import('./map/RouteMapFrame.js').RouteMapProps} props
 */
function SvgRouteMap(props) {
  return <RouteMapFrame Canvas={SvgCanvas} {...props} />;
}

export default SvgRouteMap;
