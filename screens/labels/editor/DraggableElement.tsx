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
  toMillimetres,
  type LabelElement,
  type LabelLayout,
} from '../../../domain/labels/layout';
import { getTouchPadding } from '../../../domain/labels/touchTarget';
import { paperColors, useLabelStyles } from '../../../styles/labels';
import { sizes } from '../../../theme';
import { ElementDrawing } from './ElementDrawing';
import { useElementDrag } from './useElementDrag';

/** Around the drawing, for glyphs that overhang their element. */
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
  layout: LabelLayout;
  pointsPerDot: number;
  isLocked: boolean;
  isPlaceholder: boolean;
  isOverlapping: boolean;
  /** `position` is in millimetres. */
  onMove(name: LabelElementName, position: Point): void;
}

export function DraggableElement({
  element,
  layout,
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
    paper: layout,
    pointsPerDot,
    isEnabled: !isLocked,
    onDrop: position => onMove(element.name, toMillimetres(position)),
    testID,
  });

  const touchPadding = Math.max(
    PADDING_DOTS,
    getTouchPadding(
      element,
      layout.elements.filter(other => other !== element),
      sizes.touchTarget / pointsPerDot,
    ),
  );
  const targetStyle = {
    minWidth: sizes.touchTarget,
    marginLeft: -PADDING_DOTS * pointsPerDot,
    marginTop: -touchPadding * pointsPerDot,
    paddingVertical: (touchPadding - PADDING_DOTS) * pointsPerDot,
  };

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
      const position = clampToPaper(target, element, layout);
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
        style={[styles.element, targetStyle, elementStyle]}
        testID={testID}
      >
        <View>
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
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
