import { makeStyles } from '@rneui/themed';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { formatInteger } from '../../domain/money';
import {
  findQuantityError,
  parseQuantity,
  stepQuantity,
  type QuantityRule,
} from '../../domain/quantity';
import { useInputAppearance } from '../../hooks/useInputAppearance';
import { useFieldStyles } from '../../styles/fields';
import { layout } from '../../styles/layout';
import { fonts, radii } from '../../theme';
import { IconAction } from '../IconAction';

const INPUT_WIDTH = 68;
const MAX_FONT_SCALE = 1.5;

interface StepperProps {
  /** Names the quantity for screen readers. */
  label: string;
  /** Null while the typed text is not a whole number. */
  value: number | null;
  /** Called on each keystroke, also with values that break `rule`: typed input is never replaced by a guess. */
  onChange(value: number | null): void;
  rule: QuantityRule;
  disabled?: boolean;
  /** The input's testID; the buttons add `-decrease` and `-increase`. */
  testID: string;
}

/** The caller explains an invalid value, with `useQuantityErrorText`. */
export function Stepper({
  label,
  value,
  onChange,
  rule,
  disabled = false,
  testID,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const appearance = useInputAppearance();
  const fieldStyles = useFieldStyles();
  const width =
    INPUT_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // The text as typed. It is shown only while it still stands for `value`.
  const [typedText, setTypedText] = useState<string | null>(null);
  const formattedValue = value === null ? '' : formatInteger(value);
  const text =
    typedText !== null && parseQuantity(typedText) === value
      ? typedText
      : formattedValue;
  const lowerValue = stepQuantity(value, -1, rule);
  const higherValue = stepQuantity(value, 1, rule);
  const isInvalid = !disabled && findQuantityError(value, rule) !== null;

  return (
    <View
      style={[
        styles.stepper,
        isInvalid && fieldStyles.invalid,
        disabled && layout.disabled,
      ]}
    >
      <IconAction
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={disabled || lowerValue === value}
        onPress={() => onChange(lowerValue)}
        testID={`${testID}-decrease`}
      />
      <View style={{ width }}>
        <TextInput
          aria-label={label}
          {...appearance}
          aria-disabled={disabled}
          value={text}
          editable={!disabled}
          onChangeText={nextText => {
            setTypedText(nextText);
            onChange(parseQuantity(nextText));
          }}
          onBlur={() => value !== null && setTypedText(null)}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          maxLength={12}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[fieldStyles.input, styles.input]}
          testID={testID}
        />
      </View>
      <IconAction
        icon="add"
        label={t('common.increase', { label })}
        disabled={disabled || higherValue === value}
        onPress={() => onChange(higherValue)}
        testID={`${testID}-increase`}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  input: {
    flex: undefined,
    paddingVertical: 0,
    textAlign: 'center',
    fontFamily: fonts.heading,
    fontVariant: ['tabular-nums'],
  },
}));
