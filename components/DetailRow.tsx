import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../styles/layout';
import { spacing } from '../theme';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  value: string | ReactElement;
  testID?: string;
}

/** A label and its value, as a row of a `RowCard`. */
export function DetailRow({
  label,
  value,
  testID,
}: DetailRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={[layout.spread, styles.row]} testID={testID}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      {typeof value === 'string' ? (
        <AppText variant="subheading" style={layout.shrink}>
          {value}
        </AppText>
      ) : (
        value
      )}
    </View>
  );
}

const useStyles = makeStyles({ row: { paddingVertical: spacing.md } });
