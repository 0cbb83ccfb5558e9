import { makeStyles } from '@rneui/themed';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconAction } from '../IconAction';

const ENTRY_DURATION_MS = 180;

interface SheetProps {
  visible: boolean;
  title: string;
  /** Called by the close button, the backdrop and Android Back. */
  onClose(): void;
  /** Pinned between the title and the scrolling content. */
  toolbar?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** The content returns to the top when this changes. */
  scrollKey?: string;
  children?: ReactNode;
  testID?: string;
}

/**
 * The app's one bottom sheet. It unmounts without an exit animation, because
 * iOS cannot present a modal while another is still being dismissed. Toasts
 * appear below it, so a sheet shows its own errors in a `Notice`.
 */
export function Sheet({ visible, ...props }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  onClose,
  toolbar,
  footer,
  scrollKey,
  children,
  testID,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    // Otherwise iOS refocuses the previous field when the sheet closes.
    Keyboard.dismiss();
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: ENTRY_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [progress]);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [160, 0],
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      aria-label={title}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.backdrop,
          { opacity: progress },
        ]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={layout.fill}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[
            styles.dismissArea,
            { minHeight: insets.top + spacing.xl * 2 },
          ]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            layout.contentWidth,
            styles.sheet,
            {
              paddingBottom: insets.bottom + spacing.lg,
              transform: [{ translateY }],
            },
          ]}
          testID={testID}
        >
          <View style={layout.row}>
            <AppText variant="heading" role="heading" style={layout.fill}>
              {title}
            </AppText>
            <IconAction
              icon="close"
              color="muted"
              label={t('common.close')}
              onPress={onClose}
              style={styles.close}
              testID="sheet-close"
            />
          </View>
          {toolbar ? <View>{toolbar}</View> : null}
          <ScrollView
            key={scrollKey}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  dismissArea: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  close: { marginRight: -10 },
  scroll: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
}));
