import { makeStyles } from '@rneui/themed';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useInputAppearance } from '../../hooks/useInputAppearance';
import { useFieldStyles } from '../../styles/fields';
import { spacing } from '../../theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps
  extends TextInputProps, Omit<FieldFrameProps, 'children'> {
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const appearance = useInputAppearance();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      error={error}
      testID={inputProps.testID}
    >
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          error !== undefined && fieldStyles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...appearance}
          // iOS scrolls a multiline input above the keyboard only when it does not scroll itself.
          scrollEnabled={!inputProps.multiline}
          maxFontSizeMultiplier={2}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            fieldStyles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...inputProps}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles({
  multiline: {
    minHeight: 84,
    textAlignVertical: 'top',
    paddingTop: spacing.md,
  },
  trailing: { marginRight: -spacing.md },
});
