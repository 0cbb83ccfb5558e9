import { makeStyles } from '@rneui/themed';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { spacing } from '../theme';
import { ChoiceChip } from './ChoiceChip';
import type { Option } from './sheets/OptionSheet';

/** A line of chips that scrolls sideways to the edges of the page. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

interface FilterBarProps<Value extends string> {
  options: readonly Option<Value>[];
  /** Undefined selects "All". */
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** "All" and one chip per option, with the testIDs `filter-all` and `filter-<value>`. */
export function FilterBar<Value extends string>({
  options,
  value,
  onChange,
}: FilterBarProps<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipBar>
      <ChoiceChip
        label={t('common.all')}
        selected={value === undefined}
        onPress={() => onChange(undefined)}
        testID="filter-all"
      />
      {options.map(option => (
        <ChoiceChip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          testID={`filter-${option.value}`}
        />
      ))}
    </ChipBar>
  );
}

const useStyles = makeStyles({
  bar: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
