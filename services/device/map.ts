/** A static map with one marker at WGS-84 coordinates, which fills its parent. */
export interface MapPreviewProps {
  latitude: number;
  longitude: number;
  isDark: boolean;
  onError(): void;
}
