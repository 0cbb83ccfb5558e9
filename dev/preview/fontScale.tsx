import { createContext, useContext, type ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

type Render = (props: TextProps, ref: unknown) => ReactNode;

/** Nested text inherits `maxFontSizeMultiplier`. */
const MaxScaleContext = createContext(Infinity);

function createScaledRender(render: Render, fontScale: number): Render {
  return function ScaledText(props, ref) {
    const inheritedMaxScale = useContext(MaxScaleContext);
    const maxScale =
      props.allowFontScaling === false
        ? 1
        : props.maxFontSizeMultiplier || inheritedMaxScale;
    const scale = Math.min(fontScale, maxScale);
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const style = [
      props.style,
      fontSize !== undefined && { fontSize: fontSize * scale },
      lineHeight !== undefined && { lineHeight: lineHeight * scale },
    ];
    return (
      <MaxScaleContext value={maxScale}>
        {render({ ...props, style }, ref)}
      </MaxScaleContext>
    );
  };
}

/** Scales text as the phone's font size setting does. react-native-web has no such setting. */
export function simulateFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
  // In react-native-web both are forwardRef components.
  for (const component of [Text, TextInput] as unknown as {
    render: Render;
  }[]) {
    component.render = createScaledRender(component.render, fontScale);
  }
}
