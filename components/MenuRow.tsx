import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../styles/layout';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface MenuRowProps {
  title: string;
  onPress(): void;
  icon?: IconName;
  subtitle?: string;
  /** The current value or a chip, shown before the chevron. */
  detail?: string | ReactElement;
  destructive?: boolean;
  disabled?: boolean;
  testID?: string;
}

/** A row of a `RowCard` that opens a screen or a sheet. */
export function MenuRow({
  title,
  onPress,
  icon,
  subtitle,
  detail,
  destructive = false,
  disabled = false,
  testID,
}: MenuRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      style={[layout.row, styles.row, disabled && layout.disabled]}
      testID={testID}
    >
      {icon && (
        <Icon name={icon} size={21} color={destructive ? 'error' : 'primary'} />
      )}
      <View style={[layout.fill, layout.spread]}>
        <View style={layout.shrink}>
          <AppText variant="label" color={destructive ? 'error' : 'text'}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {typeof detail === 'string' ? (
          <AppText variant="caption" color="muted" style={layout.shrink}>
            {detail}
          </AppText>
        ) : (
          detail
        )}
      </View>
      <Icon name="chevron-forward" size={17} color="muted" />
    </Touchable>
  );
}

const useStyles = makeStyles({
  row: { minHeight: 50, paddingVertical: spacing.md },
});
