import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import type { LabelElementName, Point } from '../../../domain/labels/draft';
import type { LabelPreview } from '../../../domain/labels/preview';
import { paperColors, useLabelStyles } from '../../../styles/labels';
import { spacing } from '../../../theme';
import { DraggableElement } from './DraggableElement';

/** Leaves room for the form on a tablet. */
const MAX_PAPER_WIDTH = 480;

interface LabelCanvasProps {
  preview: LabelPreview;
  widthPercent: number;
  isLocked: boolean;
  /** `position` is in millimetres. */
  onMove(name: LabelElementName, position: Point): void;
}

export function LabelCanvas({
  preview: { layout, placeholderNames, overlappingNames },
  widthPercent,
  isLocked,
  onMove,
}: LabelCanvasProps): ReactElement {
  const { t } = useTranslation();
  const styles = useLabelStyles();
  const windowWidth = useWindowDimensions().width;
  const availableWidth = Math.min(
    windowWidth - 2 * (spacing.lg + spacing.md),
    MAX_PAPER_WIDTH,
  );
  const pointsPerDot = (availableWidth * widthPercent) / 100 / layout.width;
  const paperSize = {
    width: layout.width * pointsPerDot,
    height: layout.height * pointsPerDot,
  };
  const unlockedHint =
    placeholderNames.length > 0 ? 'placeholderHint' : 'dragHint';

  return (
    <View style={styles.canvas}>
      <View
        role="group"
        aria-label={t('labels.layout.canvas')}
        style={[styles.paper, paperSize]}
        testID="label-canvas"
      >
        <Svg
          aria-hidden
          {...paperSize}
          viewBox={`0 0 ${layout.width} ${layout.height}`}
        >
          {layout.borderBoxes.map((box, index) => (
            <Rect key={index} {...box} fill={paperColors.ink} />
          ))}
        </Svg>
        {layout.elements.map(element => (
          <DraggableElement
            key={element.name}
            element={element}
            paper={layout}
            pointsPerDot={pointsPerDot}
            isLocked={isLocked}
            isPlaceholder={placeholderNames.includes(element.name)}
            isOverlapping={overlappingNames.includes(element.name)}
            onMove={onMove}
          />
        ))}
      </View>
      <AppText variant="caption" color="muted" align="center">
        {t(`labels.layout.${isLocked ? 'lockedHint' : unlockedHint}`)}
      </AppText>
    </View>
  );
}
