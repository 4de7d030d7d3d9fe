import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SvgCanvas from '../../components/walk/map/SvgCanvas.js';
import { useServices } from '../../context/ServicesContext.js';
import { mapColors } from '../../styles/theme.js';
import MapboxCanvas from './MapboxCanvas.js';

/**
 * Mapbox draws no layer until it has a style, so the SVG canvas covers it while the style loads and replaces
 * it after a failure. A failed style is requested again when the connection returns.
 */
function MapboxWithFallback({ accessToken, ...canvasProps }) {
  const { connectivity } = useServices();
  // 'unconfigured', 'loading', 'loaded' or 'failed'
  const [styleState, setStyleState] = useState('unconfigured');

  // On Android, both a MapView and the telemetry call crash without a token.
  useEffect(() => {
    setAccessToken(accessToken).then(
      () => {
        setTelemetryEnabled(false);
        setStyleState('loading');
      },
      (error) => console.warn('Mapbox rejected accessToken', error),
    );
  }, [accessToken]);

  useEffect(
    () =>
      connectivity.subscribe(({ isOnline }) =>
        setStyleState((state) => (isOnline && state === 'failed' ? 'loading' : state)),
      ),
    [connectivity],
  );

  // The error event also reports a missing tile, which leaves the route visible.
  const handleLoadError = () => setStyleState((state) => (state === 'loaded' ? state : 'failed'));

  return (
    <>
      {(styleState === 'loading' || styleState === 'loaded') && (
        <MapboxCanvas
          {...canvasProps}
          onStyleLoad={() => setStyleState('loaded')}
          onLoadError={handleLoadError}
        />
      )}
      {styleState !== 'loaded' && (
        <View style={[StyleSheet.absoluteFill, styles.fallback]}>
          <SvgCanvas {...canvasProps} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fallback: { backgroundColor: mapColors.land },
});

export default MapboxWithFallback;
