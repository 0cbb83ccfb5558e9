import { StackActions, useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MenuRow } from '../../components/MenuRow';
import { radii, spacing } from '../../theme';

interface RecoveredAccountViewProps {
  account: string;
  phone: string;
}

export function RecoveredAccountView({
  account,
  phone,
}: RecoveredAccountViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Screen
      header={<BackHeader title={t('auth.recoverAccount')} />}
      footer={
        <Button
          title={t('recovery.recover.signIn')}
          onPress={() =>
            navigation.dispatch(StackActions.popTo('SignIn', { account }))
          }
          testID="recovered-sign-in"
        />
      }
      testID="recovered-account-screen"
    >
      <ScrollContent>
        <View accessible role="alert" style={styles.result}>
          <Icon name="checkmark-circle" size={52} color="success" />
          <AppText color="success" align="center">
            {t('recovery.recover.found')}
          </AppText>
          <AppText
            variant="title"
            align="center"
            selectable
            style={styles.account}
            testID="recovered-account"
          >
            {account}
          </AppText>
        </View>
        <RowCard>
          <MenuRow
            icon="key-outline"
            title={t('recovery.recover.resetToo')}
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('ResetPassword', { phone }),
              )
            }
            testID="recovered-reset-password"
          />
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  result: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.successTint,
  },
  account: { maxWidth: '100%' },
}));
