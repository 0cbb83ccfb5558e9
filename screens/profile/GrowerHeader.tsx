import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import type { UserRead } from '../../services/api/generated';
import { layout } from '../../styles/layout';
import { useProfileStyles } from '../../styles/profile';
import { SettingsAction } from './SettingsAction';

export function GrowerHeader({ user }: { user: UserRead }): ReactElement {
  const { t } = useTranslation();
  const styles = useProfileStyles();
  return (
    <View style={styles.header}>
      <IconBadge icon="leaf" size={56} />
      <View style={layout.fill}>
        <AppText
          variant="heading"
          role="heading"
          maxFontSizeMultiplier={1.3}
          testID="me-name"
        >
          {user.displayName}
        </AppText>
        <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
          {t('profile.role')}
        </AppText>
      </View>
      <SettingsAction />
    </View>
  );
}
