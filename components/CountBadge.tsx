import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../theme';
import { AppText } from './AppText';

const MAX_COUNT = 99;

/** A count on the top right corner of its parent; nothing at zero. */
export function CountBadge({
  count,
  testID,
}: {
  count: number;
  testID?: string;
}): ReactElement | null {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.anchor}>
      <View style={styles.badge} testID={testID}>
        <AppText variant="badge" color="onPrimary" maxFontSizeMultiplier={1}>
          {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  anchor: {
    position: 'absolute',
    top: -6,
    right: -21,
    width: 44,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  badge: {
    minWidth: 19,
    height: 19,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
