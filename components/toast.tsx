import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { layout } from '../styles/layout';
import { PINNED_FONT_SCALE, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;
/** Clears the tab bar with the cart bar above it, and a screen's footer. */
const BOTTOM_OFFSET = 132;

interface ToastContent {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress(): void };
}

export function showToast(content: ToastContent): void {
  const isLong = content.action !== undefined || content.tone === 'error';
  Toast.show({
    type: 'message',
    props: content,
    // The library avoids the keyboard on iOS only.
    position: Keyboard.isVisible() ? 'top' : 'bottom',
    visibilityTime: isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

function ToastMessage({
  message,
  tone = 'success',
  action,
}: ToastContent): ReactElement {
  const styles = useStyles();
  return (
    <View style={layout.contentWidth}>
      <View style={[layout.row, styles.toast]} testID="toast">
        <Icon
          name={tone === 'error' ? 'alert-circle' : 'checkmark-circle'}
          color="inversePrimary"
        />
        <AppText
          maxFontSizeMultiplier={PINNED_FONT_SCALE}
          color="onInverseSurface"
          style={[layout.fill, styles.message]}
        >
          {message}
        </AppText>
        {action && (
          <Touchable
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}
            style={styles.action}
            testID="toast-action"
          >
            <AppText
              maxFontSizeMultiplier={PINNED_FONT_SCALE}
              variant="subheading"
              color="inversePrimary"
              align="center"
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const toastRenderers: ToastConfig = {
  message: ({ props, isVisible }) => isVisible && <ToastMessage {...props} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastRenderers}
      type="message"
      position="bottom"
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  toast: {
    paddingHorizontal: 14,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
  message: { paddingVertical: 14 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    justifyContent: 'center',
  },
}));
