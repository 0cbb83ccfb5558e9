import {
  Camera,
  CircleLayer,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  StyleURL,
} from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useState, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import type { MapPreviewProps } from '../services/device/map';
import { lightPalette } from '../theme';

const ZOOM_LEVEL = 14;
const LABEL_LOCALE = { locale: 'current' };
const MARKER_STYLE = {
  circleRadius: 9,
  circleColor: lightPalette.primary,
  circleStrokeWidth: 3,
  circleStrokeColor: lightPalette.onPrimary,
};

/**
 * Returns null for a blank `accessToken`, with which Mapbox crashes on Android.
 * Mapbox is first called when the component mounts, which is after privacy consent.
 */
export function createMapPreview(
  accessToken: string,
): ComponentType<MapPreviewProps> | null {
  if (accessToken.trim() === '') {
    return null;
  }

  return function MapPreview({
    latitude,
    longitude,
    isDark,
    onError,
  }: MapPreviewProps) {
    const [isConfigured, setIsConfigured] = useState(false);
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      setAccessToken(accessToken.trim())
        .then(() => {
          setTelemetryEnabled(false);
          setIsConfigured(true);
        })
        .catch(() => reportError());
    }, []);

    if (!isConfigured) {
      return null;
    }
    const coordinates = [longitude, latitude];
    return (
      <MapView
        style={styles.fill}
        styleURL={isDark ? StyleURL.Dark : StyleURL.Street}
        localizeLabels={LABEL_LOCALE}
        // A SurfaceView ignores the parent's rounded corners on Android.
        surfaceView={false}
        scrollEnabled={false}
        zoomEnabled={false}
        pitchEnabled={false}
        rotateEnabled={false}
        scaleBarEnabled={false}
        onMapLoadingError={onError}
      >
        <Camera
          centerCoordinate={coordinates}
          zoomLevel={ZOOM_LEVEL}
          animationMode="none"
          animationDuration={0}
        />
        <ShapeSource id="company" shape={{ type: 'Point', coordinates }}>
          <CircleLayer id="company-marker" style={MARKER_STYLE} />
        </ShapeSource>
      </MapView>
    );
  };
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
