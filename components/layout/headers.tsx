import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { PINNED_FONT_SCALE, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconAction } from '../IconAction';

interface TabHeaderProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Outlined `IconAction`s. */
  actions?: ReactNode;
}

/** The header of a tab's first screen. */
export function TabHeader({
  icon,
  title,
  subtitle,
  actions,
}: TabHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[layout.contentWidth, styles.tabHeader]}>
      <View style={layout.fill}>
        <View style={styles.titleRow}>
          <Icon name={icon} size={23} />
          <AppText
            variant="title"
            color="primary"
            role="heading"
            maxFontSizeMultiplier={PINNED_FONT_SCALE}
            style={layout.shrink}
          >
            {title}
          </AppText>
        </View>
        {subtitle ? (
          <AppText
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={PINNED_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

interface BackHeaderProps {
  title: string;
  /** Plain `IconAction`s. */
  actions?: ReactNode;
}

export function BackHeader({ title, actions }: BackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={[layout.contentWidth, styles.backHeader]}>
      <IconAction
        icon="arrow-back"
        label={t('common.back')}
        onPress={navigation.goBack}
        testID="back"
      />
      <AppText
        variant="heading"
        color="primary"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={PINNED_FONT_SCALE}
        style={styles.backTitle}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const useStyles = makeStyles({
  tabHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  backTitle: { flex: 1, marginRight: spacing.md },
  backHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
  },
});
