import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  return {
    ...props,
    style: [
      props.style,
      fontSize !== undefined && { fontSize: fontSize * scale },
      lineHeight !== undefined && { lineHeight: lineHeight * scale },
    ],
  };
}

/** Scales text as the phone's font size setting does. react-native-web has no such setting. */
export function simulateFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
  for (const component of [
    Text,
    TextInput,
  ] as unknown[] as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render(scaleProps(props, fontScale), ref);
  }
}
