import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChoiceChip } from '../../../components/ChoiceChip';
import type { Option } from '../../../components/sheets/OptionSheet';
import {
  normalizeField,
  validateField,
  type LabelFieldName,
  type LabelFields,
} from '../../../domain/labels/fields';
import type { LabelFont } from '../../../domain/labels/font';
import { useInputAppearance } from '../../../hooks/useInputAppearance';
import { useFieldStyles } from '../../../styles/fields';
import { useLabelStyles } from '../../../styles/labels';
import { layout } from '../../../styles/layout';

const INPUT_PROPS: Partial<Record<LabelFieldName, TextInputProps>> = {
  productionNo: { autoCapitalize: 'characters' },
  date: { keyboardType: 'numbers-and-punctuation' },
  employeeNo: { autoCapitalize: 'characters' },
};

interface LabelFieldRowProps {
  name: LabelFieldName;
  control: Control<LabelFields>;
  font: LabelFont;
  suggestions: Option<string>[];
  onFocus(): void;
  /** Undefined for the last field. */
  onNext?(): void;
}

export function LabelFieldRow({
  name,
  control,
  font,
  suggestions,
  onFocus,
  onNext,
}: LabelFieldRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useLabelStyles();
  const fieldStyles = useFieldStyles();
  const appearance = useInputAppearance();
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: value => validateField(name, value, font) === null },
  });

  const error = validateField(name, field.value, font);
  // An unfinished value is reported on blur or submit; one that more typing cannot fix, at once.
  const isUnfinished =
    error?.code === 'required' || error?.code === 'invalidDate';
  const errorText =
    error && (fieldState.invalid || !isUnfinished)
      ? t(`labels.form.errors.${error.code}`, { ...error })
      : undefined;
  const label = t(`labels.elements.${name}`);
  const testID = `label-field-${name}`;

  return (
    <View style={styles.fieldRow}>
      <View style={layout.row}>
        <AppText
          variant="caption"
          color={isFocused ? 'primary' : 'muted'}
          style={styles.fieldLabel}
        >
          {label}
        </AppText>
        <TextInput
          ref={field.ref}
          aria-label={label}
          accessibilityHint={errorText}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => {
            setIsFocused(true);
            onFocus();
          }}
          onBlur={() => {
            setIsFocused(false);
            field.onChange(normalizeField(name, field.value));
            field.onBlur();
          }}
          onSubmitEditing={onNext}
          returnKeyType={onNext ? 'next' : 'done'}
          submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
          placeholder={t(
            name === 'productionNo'
              ? 'labels.form.required'
              : 'labels.form.optional',
          )}
          {...appearance}
          autoComplete="off"
          autoCorrect={false}
          maxFontSizeMultiplier={2}
          style={[fieldStyles.input, field.value !== '' && styles.fieldValue]}
          testID={testID}
          {...INPUT_PROPS[name]}
        />
      </View>
      {errorText ? (
        <AppText
          variant="caption"
          color="error"
          role="alert"
          aria-live="polite"
          style={styles.fieldFooter}
          testID={`${testID}-error`}
        >
          {errorText}
        </AppText>
      ) : null}
      {suggestions.length > 0 && (
        <View
          role="radiogroup"
          aria-label={t('labels.form.suggestions', { label })}
          style={styles.chipRow}
        >
          {suggestions.map((suggestion, index) => (
            <ChoiceChip
              key={suggestion.value}
              label={suggestion.label}
              selected={suggestion.value === field.value}
              onPress={() => field.onChange(suggestion.value)}
              testID={`${testID}-suggestion-${index}`}
            />
          ))}
        </View>
      )}
    </View>
  );
}
