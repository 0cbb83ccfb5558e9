import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../styles/layout';
import { PINNED_FONT_SCALE, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  selected: boolean;
  onPress(): void;
  /** With an icon the chip is a button, such as a menu; without, a radio option. */
  trailingIcon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

/** A 36 pt pill inside a 44 pt touch target. */
export function ChoiceChip({
  label,
  selected,
  onPress,
  trailingIcon,
  disabled = false,
  accessibilityLabel,
  testID,
}: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'primary' : 'text';
  return (
    <Touchable
      role={trailingIcon ? 'button' : 'radio'}
      aria-checked={trailingIcon ? undefined : selected}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.target, disabled && layout.disabled]}
      testID={testID}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <AppText
          variant="chip"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={PINNED_FONT_SCALE}
          style={layout.shrink}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 280,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: 13,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
