import { makeStyles } from '@rneui/themed';
import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  style,
  testID,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, style];
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      aria-label={accessibilityLabel}
      style={cardStyle}
      testID={testID}
    >
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle} testID={testID}>
      {children}
    </View>
  );
}

/** A card that draws a divider between its children, which bring their own vertical padding. */
export function RowCard({
  children,
  style,
  testID,
}: Pick<CardProps, 'children' | 'style' | 'testID'>): ReactElement {
  const styles = useStyles();
  return (
    <Card style={[styles.rows, style]} testID={testID}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    padding: 14,
    gap: spacing.sm,
  },
  rows: { paddingVertical: 0, gap: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
