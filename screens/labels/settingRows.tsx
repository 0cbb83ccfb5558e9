import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChoiceChip } from '../../components/ChoiceChip';
import { IconAction } from '../../components/IconAction';
import { clamp, type Range } from '../../domain/labels/draft';
import { useLabelStyles } from '../../styles/labels';
import { layout } from '../../styles/layout';
import { PINNED_FONT_SCALE } from '../../theme';

interface SettingRowProps<Value> {
  label: string;
  hint?: string;
  value: Value;
  formatValue(value: Value): string;
  onChange(value: Value): void;
  testID: string;
}

function SettingLabel({
  label,
  hint,
}: Pick<SettingRowProps<unknown>, 'label' | 'hint'>): ReactElement {
  return (
    <>
      <AppText variant="label">{label}</AppText>
      {hint ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </>
  );
}

/** The buttons have the testIDs `<testID>-decrease` and `<testID>-increase`. */
export function RangeRow({
  label,
  hint,
  value,
  range,
  step = 1,
  formatValue,
  onChange,
  testID,
}: SettingRowProps<number> & { range: Range; step?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useLabelStyles();
  return (
    <View style={[layout.row, styles.settingRow]}>
      <View style={layout.fill}>
        <SettingLabel label={label} hint={hint} />
      </View>
      <View style={styles.settingStepper}>
        <IconAction
          icon="remove"
          label={t('common.decrease', { label })}
          disabled={value <= range.min}
          onPress={() => onChange(clamp(value - step, range))}
          testID={`${testID}-decrease`}
        />
        <AppText
          variant="subheading"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={PINNED_FONT_SCALE}
          style={styles.settingValue}
          testID={testID}
        >
          {formatValue(value)}
        </AppText>
        <IconAction
          icon="add"
          label={t('common.increase', { label })}
          disabled={value >= range.max}
          onPress={() => onChange(clamp(value + step, range))}
          testID={`${testID}-increase`}
        />
      </View>
    </View>
  );
}

/** Each chip has the testID `<testID>-<value>`. */
export function ChoiceRow<Value extends string>({
  label,
  hint,
  value,
  options,
  formatValue,
  onChange,
  testID,
}: SettingRowProps<Value> & { options: readonly Value[] }): ReactElement {
  const styles = useLabelStyles();
  return (
    <View style={styles.settingRow}>
      <SettingLabel label={label} hint={hint} />
      <View role="radiogroup" aria-label={label} style={styles.chipRow}>
        {options.map(option => (
          <ChoiceChip
            key={option}
            label={formatValue(option)}
            selected={option === value}
            onPress={() => onChange(option)}
            testID={`${testID}-${option}`}
          />
        ))}
      </View>
    </View>
  );
}
