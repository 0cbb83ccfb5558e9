import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

const PALETTES = {
  light: {
    land: '#EFEBE6',
    park: '#D3E6C9',
    water: '#B7D7EC',
    street: '#FFFFFF',
    highway: '#F6D9A0',
    marker: '#6B2456',
  },
  dark: {
    land: '#242227',
    park: '#21322A',
    water: '#1A2A39',
    street: '#3A373E',
    highway: '#5A4F3A',
    marker: '#E9B3D6',
  },
};

/** A fictional street map with the marker at its centre. */
export function MapScene({ isDark }: { isDark: boolean }) {
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  return (
    <View testID="map-preview" aria-hidden style={styles.fill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 400 220"
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect width={400} height={220} fill={palette.land} />
        <Path
          d="M152 72L246 60L256 136L162 148ZM20 24L70 18L78 82L28 88ZM96 160L162 150L170 220H104Z"
          fill={palette.park}
        />
        <G fill="none">
          <Path
            d="M0 52L400 0M0 132L158 112M250 100L400 82M0 208L400 158M20 0L48 220M106 0L134 220M192 0L200 66M210 142L220 220M286 0L314 220"
            stroke={palette.street}
            strokeWidth={2.5}
          />
          <Path
            d="M390 -10C330 50 372 110 322 160S262 206 250 240"
            stroke={palette.water}
            strokeWidth={30}
          />
          <Path
            d="M0 92L400 40M142 0L170 220M238 0L266 220"
            stroke={palette.street}
            strokeWidth={6}
          />
          <Path
            d="M0 170L400 118M66 0Q84 110 78 220"
            stroke={palette.highway}
            strokeWidth={8}
          />
        </G>
        <Ellipse cx={200} cy={120} rx={9} ry={3} fill="#000" opacity={0.2} />
        <Path
          d="M200 120C190 107 185 100 185 92A15 15 0 0 1 215 92C215 100 210 107 200 120Z"
          fill={palette.marker}
        />
        <Circle cx={200} cy={92} r={5.5} fill={palette.land} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
