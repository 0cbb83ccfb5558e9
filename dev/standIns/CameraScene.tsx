import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, {
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

/** What the camera sees: a potted orchid with a coded label on its cup. */
export function CameraScene({ isTorchOn }: { isTorchOn: boolean }) {
  return (
    <View testID="camera-preview" aria-hidden style={styles.fill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 360"
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id="cup" x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor="#9C998C" />
            <Stop offset="0.35" stopColor="#DDD9CC" />
            <Stop offset="1" stopColor="#85847A" />
          </LinearGradient>
          <LinearGradient id="leaf" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="#5C9A50" />
            <Stop offset="1" stopColor="#24552C" />
          </LinearGradient>
          <RadialGradient id="vignette" cx="0.5" cy="0.45" r="0.7">
            <Stop offset="0.35" stopColor="#07110D" stopOpacity={0} />
            <Stop offset="1" stopColor="#07110D" stopOpacity={0.7} />
          </RadialGradient>
        </Defs>
        <Rect width={360} height={360} fill="#3F594C" />
        <Rect y={250} width={360} height={110} fill="#56605A" />
        <G opacity={0.3} fill="url(#cup)">
          <Path d="M-40 130H52L42 262H-30Z" />
          <Path d="M308 130H400L390 262H318Z" />
        </G>
        <Ellipse cx={184} cy={294} rx={84} ry={12} fill="#2B332F" />
        <Path d="M92 78H268L248 286Q180 304 112 286Z" fill="url(#cup)" />
        <Ellipse cx={180} cy={78} rx={88} ry={15} fill="#5B4A30" />
        <Path
          d="M184 70Q176 20 196 -10"
          stroke="#4B6B35"
          strokeWidth={5}
          fill="none"
        />
        <G fill="url(#leaf)">
          <Path d="M180 72Q112 -14 22 24Q84 72 180 72Z" />
          <Path d="M180 72Q250 -20 334 14Q280 70 180 72Z" />
          <Path d="M182 74Q78 22 -8 108Q96 112 182 74Z" />
          <Path d="M178 74Q286 18 368 100Q268 110 178 74Z" />
        </G>
        <Rect x={128} y={118} width={104} height={124} rx={8} fill="#FAF7F1" />
        <G transform="translate(140 130)">
          <QRCode
            value="LANYUAN"
            size={80}
            color="#211C20"
            backgroundColor="#FAF7F1"
          />
        </G>
        <Rect x={140} y={221} width={80} height={8} rx={4} fill="#6B2456" />
        <Rect width={360} height={360} fill="url(#vignette)" />
        <Rect
          width={360}
          height={360}
          fill="#000"
          opacity={isTorchOn ? 0 : 0.3}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
