import { makeStyles } from '@rneui/themed';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface OptionRowProps extends Omit<Option<unknown>, 'value'> {
  selected: boolean;
  onPress(): void;
  testID?: string;
}

export function OptionRow({
  label,
  detail,
  selected,
  onPress,
  testID,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={() => onPress()}
      style={[layout.row, styles.row]}
      testID={testID}
    >
      <View style={layout.fill}>
        <AppText variant="label" color={selected ? 'primary' : 'text'}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {selected && <Icon name="checkmark-circle" size={22} />}
    </Touchable>
  );
}

interface OptionSheetProps<Value> {
  visible: boolean;
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  /** Called after `onClose`. */
  onSelect(value: Value): void;
  onClose(): void;
  footer?: ReactNode;
}

/** Picks one option. Each row has the testID `option-<value>`. */
export function OptionSheet<Value extends string | number | undefined>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(option => (
          <OptionRow
            key={option.value ?? 'all'}
            label={option.label}
            detail={option.detail}
            selected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
            testID={`option-${option.value ?? 'all'}`}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: 50,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
