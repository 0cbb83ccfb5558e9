import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Path } from 'react-native-svg';
import type { Contour } from '../../../domain/labels/font';
import {
  QR_ERROR_CORRECTION_LEVEL,
  type LabelElement,
} from '../../../domain/labels/layout';
import { useLabelStyles } from '../../../styles/labels';

interface ElementDrawingProps {
  element: LabelElement;
  pointsPerDot: number;
  /** In dots, on each side. Glyphs can overhang the element by two dots. */
  padding: number;
  color: string;
}

function formatPath(contours: Contour[]): string {
  const roundCoordinate = (value: number): number =>
    Math.round(value * 100) / 100;
  return contours
    .map(
      points =>
        `M${points.map(({ x, y }) => `${roundCoordinate(x)} ${roundCoordinate(y)}`).join('L')}Z`,
    )
    .join('');
}

/** Draws the outlines that the rasteriser fills, and a QR code from the same encoder and options. */
export function ElementDrawing({
  element: { width, height, contours, qr },
  pointsPerDot,
  padding,
  color,
}: ElementDrawingProps): ReactElement {
  const styles = useLabelStyles();
  const paddedWidth = width + 2 * padding;
  const paddedHeight = height + 2 * padding;
  return (
    <>
      <Svg
        width={paddedWidth * pointsPerDot}
        height={paddedHeight * pointsPerDot}
        viewBox={`${-padding} ${-padding} ${paddedWidth} ${paddedHeight}`}
      >
        <Path d={formatPath(contours)} fill={color} />
      </Svg>
      {qr && (
        <View
          style={[
            styles.absolute,
            {
              left: (padding + qr.left) * pointsPerDot,
              top: padding * pointsPerDot,
            },
          ]}
        >
          <QRCode
            value={qr.value}
            ecl={QR_ERROR_CORRECTION_LEVEL}
            size={qr.moduleCount * qr.moduleSize * pointsPerDot}
            color={color}
            backgroundColor="transparent"
          />
        </View>
      )}
    </>
  );
}
