import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
  testID?: string;
}

/** The whole row is the switch, so the touch target is never smaller than 44 pt. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled = false,
  testID,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[layout.row, styles.row]}
      testID={testID}
    >
      <View style={layout.fill}>
        <AppText variant="label">{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        ) : null}
      </View>
      <View
        style={[
          styles.track,
          value && styles.trackOn,
          disabled && layout.disabled,
        ]}
      >
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { minHeight: 50, paddingVertical: spacing.sm },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.fill,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.onPrimary },
}));
