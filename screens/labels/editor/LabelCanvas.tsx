import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import type { LabelElementName, Point } from '../../../domain/labels/draft';
import type { LabelPreview } from '../../../domain/labels/preview';
import { paperColors, useLabelStyles } from '../../../styles/labels';
import { layout as layoutStyles } from '../../../styles/layout';
import { spacing } from '../../../theme';
import { DraggableElement } from './DraggableElement';
import { PositionControls } from './PositionControls';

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
  const [isAdjusting, setIsAdjusting] = useState(false);
  const showsControls = isAdjusting && !isLocked;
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
    <>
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
              layout={layout}
              pointsPerDot={pointsPerDot}
              isLocked={isLocked}
              isPlaceholder={placeholderNames.includes(element.name)}
              isOverlapping={overlappingNames.includes(element.name)}
              onMove={onMove}
            />
          ))}
        </View>
        <View style={layoutStyles.row}>
          <AppText variant="caption" color="muted" style={layoutStyles.fill}>
            {t(`labels.layout.${isLocked ? 'lockedHint' : unlockedHint}`)}
          </AppText>
          <Button
            variant="link"
            icon={showsControls ? 'checkmark' : 'move'}
            title={t(showsControls ? 'common.done' : 'labels.position.action')}
            disabled={isLocked}
            onPress={() => setIsAdjusting(!showsControls)}
            testID="label-position"
          />
        </View>
      </View>
      {showsControls && <PositionControls layout={layout} onMove={onMove} />}
    </>
  );
}
