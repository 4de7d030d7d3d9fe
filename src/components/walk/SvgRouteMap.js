function SvgRouteMap() {
  return null;
}

export default SvgRouteMap;
