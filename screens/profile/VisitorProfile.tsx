import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { TabHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MenuRow } from '../../components/MenuRow';
import { useProfileStyles } from '../../styles/profile';
import { CompanyMenu } from './CompanyMenu';
import { SettingsAction } from './SettingsAction';

export function VisitorProfile(): ReactElement {
  const { t } = useTranslation();
  const styles = useProfileStyles();
  const navigation = useNavigation();
  return (
    <Screen
      header={
        <TabHeader
          icon="person-outline"
          title={t('tabs.me')}
          actions={<SettingsAction />}
        />
      }
      testID="me-screen"
    >
      <ScrollContent>
        <Card style={styles.visitorCard}>
          <IconBadge icon="leaf" size={64} />
          <AppText variant="heading" align="center" role="heading">
            {t('profile.visitorTitle')}
          </AppText>
          <AppText color="muted" align="center">
            {t('profile.visitorMessage')}
          </AppText>
          <Button
            title={t('profile.signIn')}
            onPress={() => navigation.navigate('SignIn')}
            style={styles.signInButton}
            testID="me-sign-in"
          />
        </Card>
        <RowCard>
          <MenuRow
            icon="storefront-outline"
            title={t('profile.join')}
            subtitle={t('profile.joinHint')}
            onPress={() => navigation.navigate('Join')}
            testID="me-join"
          />
        </RowCard>
        <CompanyMenu />
      </ScrollContent>
    </Screen>
  );
}
