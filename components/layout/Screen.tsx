import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { makeStyles } from '@rneui/themed';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { spacing } from '../../theme';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  /** A `TabHeader` or a `BackHeader`. */
  header?: ReactNode;
  /** Search and filters, pinned below the header. */
  toolbar?: ReactNode;
  /** The primary action, pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  /** The query's `fulfilledTimeStamp`, which the offline banner shows. */
  savedAt?: number;
  /** A `ScrollContent`, `QueryContent` or `PagedList`. */
  children: ReactNode;
  testID: string;
}

/** The frame of every screen: safe areas, offline banner and keyboard avoidance. */
export function Screen({
  header,
  toolbar,
  footer,
  savedAt,
  children,
  testID,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = hasTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
      testID={testID}
    >
      <OfflineBanner savedAt={savedAt} />
      {header}
      {toolbar ? (
        <View style={[layout.contentWidth, styles.toolbar]}>{toolbar}</View>
      ) : null}
      <View style={layout.fill}>{children}</View>
      <View style={[footer ? styles.footer : null, { paddingBottom }]}>
        {footer ? (
          <View style={[layout.contentWidth, styles.footerContent]}>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: { gap: spacing.sm, paddingBottom: spacing.sm },
  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  footerContent: { gap: spacing.sm, paddingVertical: spacing.md },
}));
