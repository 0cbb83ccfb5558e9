import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toShanghaiDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { layout } from '../../styles/layout';
import { PINNED_FONT_SCALE, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function OfflineBanner({
  savedAt,
}: {
  savedAt?: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime, formatDayTime } = useFormatters();
  if (!useIsOffline()) {
    return null;
  }
  const formatSavedAt = (instant: number): string =>
    toShanghaiDate(instant) === toShanghaiDate(Date.now())
      ? formatTime(instant)
      : formatDayTime(instant);
  return (
    <View
      role="alert"
      aria-live="polite"
      style={styles.banner}
      testID="offline-banner"
    >
      <View style={[layout.contentWidth, styles.content]}>
        <Icon name="cloud-offline-outline" size={16} color="onInverseSurface" />
        <AppText
          variant="caption"
          color="onInverseSurface"
          maxFontSizeMultiplier={PINNED_FONT_SCALE}
          style={layout.fill}
        >
          {savedAt === undefined
            ? t('offline.banner')
            : t('offline.bannerWithTime', { time: formatSavedAt(savedAt) })}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: { backgroundColor: colors.inverseSurface },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
}));
