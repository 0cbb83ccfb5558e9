import { useEffect } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../../../domain/labels/draft';
import {
  clampToPaper,
  type Box,
  type Size,
} from '../../../domain/labels/layout';

const DRAG_SCALE = 1.1;
/** In points; keeps the element visible above the finger. */
const DRAG_LIFT = 40;
/** In points; below the distance at which the surrounding ScrollView starts to scroll. */
const ACTIVATION_DISTANCE = 4;
const SCALE_DURATION_MS = 100;

interface DragOptions {
  /** In dots, like `paper` and the position passed to `onDrop`. */
  box: Box;
  paper: Size;
  pointsPerDot: number;
  isEnabled: boolean;
  onDrop(position: Point): void;
  testID: string;
}

interface ElementDrag {
  gesture: PanGesture;
  elementStyle: ReturnType<typeof useAnimatedStyle>;
  /** Shows its view during a drag only. */
  selectionStyle: ReturnType<typeof useAnimatedStyle>;
}

/** Moves an element on the UI thread. React renders only after the drop. */
export function useElementDrag({
  box: { x, y, width, height },
  paper: { width: paperWidth, height: paperHeight },
  pointsPerDot,
  isEnabled,
  onDrop,
  testID,
}: DragOptions): ElementDrag {
  const position = useSharedValue({ x, y });
  const touchStart = useSharedValue({ x: 0, y: 0 });
  const isDragging = useSharedValue(false);
  useEffect(() => position.set({ x, y }), [position, x, y]);

  function followTouch(touch: { absoluteX: number; absoluteY: number }): void {
    'worklet';
    const start = touchStart.get();
    const target = {
      x: x + (touch.absoluteX - start.x) / pointsPerDot,
      y: y + (touch.absoluteY - start.y - DRAG_LIFT) / pointsPerDot,
    };
    const paper = { width: paperWidth, height: paperHeight };
    position.set(clampToPaper(target, { width, height }, paper));
    isDragging.set(true);
  }

  const gesture = usePanGesture({
    enabled: isEnabled,
    minDistance: ACTIVATION_DISTANCE,
    maxPointers: 1,
    onBegin: touch => {
      'worklet';
      touchStart.set({ x: touch.absoluteX, y: touch.absoluteY });
    },
    onActivate: followTouch,
    onUpdate: followTouch,
    onDeactivate: ({ canceled }) => {
      'worklet';
      isDragging.set(false);
      if (canceled) {
        position.set({ x, y });
      } else {
        scheduleOnRN(onDrop, position.get());
      }
    },
    testID,
  });

  const elementStyle = useAnimatedStyle(() => ({
    zIndex: isDragging.get() ? 1 : 0,
    transform: [
      { translateX: position.get().x * pointsPerDot },
      { translateY: position.get().y * pointsPerDot },
      {
        scale: withTiming(isDragging.get() ? DRAG_SCALE : 1, {
          duration: SCALE_DURATION_MS,
        }),
      },
    ],
  }));
  const selectionStyle = useAnimatedStyle(() => ({
    opacity: isDragging.get() ? 1 : 0,
  }));

  return { gesture, elementStyle, selectionStyle };
}
