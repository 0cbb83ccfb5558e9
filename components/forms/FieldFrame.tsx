import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { AppText } from '../AppText';

export interface FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  /** Replaces the hint, with the testID `<testID>-error`. */
  error?: string;
  children: ReactNode;
  testID?: string;
}

/** The label above a control and the hint or error below it. */
export function FieldFrame({
  label,
  hideLabel = false,
  hint,
  error,
  children,
  testID,
}: FieldFrameProps): ReactElement {
  return (
    <View style={layout.tightStack}>
      {!hideLabel && <AppText variant="label">{label}</AppText>}
      {children}
      {error ? (
        <View role="alert" aria-live="polite">
          <AppText
            variant="caption"
            color="error"
            testID={testID && `${testID}-error`}
          >
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
