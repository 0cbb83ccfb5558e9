import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {
  DOTS_PER_MM,
  type LabelElementName,
  type Point,
} from '../../../domain/labels/draft';
import {
  clampToPaper,
  type LabelElement,
  type Size,
} from '../../../domain/labels/layout';
import { paperColors, useLabelStyles } from '../../../styles/labels';
import { sizes } from '../../../theme';
import { ElementDrawing } from './ElementDrawing';
import { useElementDrag } from './useElementDrag';

/** Widens the touch target until the default rows meet. */
const PADDING_DOTS = 4;

/** Each screen reader action moves the element by 1 mm. */
const MOVE_ACTIONS = [
  { name: 'moveUp', x: 0, y: -DOTS_PER_MM },
  { name: 'moveDown', x: 0, y: DOTS_PER_MM },
  { name: 'moveLeft', x: -DOTS_PER_MM, y: 0 },
  { name: 'moveRight', x: DOTS_PER_MM, y: 0 },
] as const;

interface DraggableElementProps {
  element: LabelElement;
  paper: Size;
  pointsPerDot: number;
  isLocked: boolean;
  isPlaceholder: boolean;
  isOverlapping: boolean;
  /** `position` is in millimetres. */
  onMove(name: LabelElementName, position: Point): void;
}

function toMillimetres({ x, y }: Point): Point {
  return { x: x / DOTS_PER_MM, y: y / DOTS_PER_MM };
}

export function DraggableElement({
  element,
  paper,
  pointsPerDot,
  isLocked,
  isPlaceholder,
  isOverlapping,
  onMove,
}: DraggableElementProps): ReactElement {
  const { t } = useTranslation();
  const styles = useLabelStyles();
  const testID = `label-element-${element.name}`;
  const { gesture, elementStyle, selectionStyle } = useElementDrag({
    box: element,
    paper,
    pointsPerDot,
    isEnabled: !isLocked,
    onDrop: position => onMove(element.name, toMillimetres(position)),
    testID,
  });

  function describePosition(position: Point): string {
    const { x, y } = toMillimetres(position);
    return t('labels.layout.position', {
      name: t(`labels.elements.${element.name}`),
      x: Math.round(x),
      y: Math.round(y),
    });
  }

  function runMoveAction(actionName: string): void {
    const step = MOVE_ACTIONS.find(action => action.name === actionName);
    if (step) {
      const target = { x: element.x + step.x, y: element.y + step.y };
      const position = clampToPaper(target, element, paper);
      onMove(element.name, toMillimetres(position));
      AccessibilityInfo.announceForAccessibility(describePosition(position));
    }
  }

  return (
    <GestureDetector gesture={gesture} touchAction={isLocked ? 'auto' : 'none'}>
      <Animated.View
        accessible
        role="img"
        aria-label={describePosition(element)}
        accessibilityActions={
          isLocked
            ? []
            : MOVE_ACTIONS.map(({ name }) => ({
                name,
                label: t(`labels.layout.${name}`),
              }))
        }
        onAccessibilityAction={event =>
          runMoveAction(event.nativeEvent.actionName)
        }
        style={[
          styles.element,
          { margin: -PADDING_DOTS * pointsPerDot, minWidth: sizes.touchTarget },
          elementStyle,
        ]}
        testID={testID}
      >
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.selection, selectionStyle]}
        />
        {isOverlapping && (
          <View style={[StyleSheet.absoluteFill, styles.overlap]} />
        )}
        <View>
          <ElementDrawing
            element={element}
            pointsPerDot={pointsPerDot}
            padding={PADDING_DOTS}
            color={isPlaceholder ? paperColors.placeholder : paperColors.ink}
          />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
