import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useDevice } from '../../hooks/useDevice';
import { useAppSelector } from '../../store/hooks';
import { selectIsSignedIn } from '../../store/session';
import { AccountSettings } from './AccountSettings';
import { DisplaySettings } from './DisplaySettings';
import { PrivacySettings } from './PrivacySettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useDevice();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return (
    <Screen
      header={<BackHeader title={t('settings.title')} />}
      testID="settings-screen"
    >
      <ScrollContent>
        <DisplaySettings />
        {isSignedIn && <AccountSettings />}
        <PrivacySettings />
        <AppText
          variant="caption"
          color="muted"
          align="center"
          testID="settings-version"
        >
          {t('settings.version', { version: appVersion })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
