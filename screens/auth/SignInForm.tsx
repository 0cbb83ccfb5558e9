import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useCallback, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import {
  ControlledTextField,
  PasswordField,
} from '../../components/forms/ControlledTextField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { IconBadge } from '../../components/IconBadge';
import { FooterHint } from '../../components/layout/FooterHint';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MenuRow } from '../../components/MenuRow';
import { useErrorText } from '../../hooks/useErrorText';
import { useSubmitErrorHandler } from '../../hooks/useSubmitErrorHandler';
import type { Credentials } from '../../services/api/generated';
import { useAppSelector } from '../../store/hooks';
import { selectWasExpired } from '../../store/session';
import { layout } from '../../styles/layout';
import { spacing } from '../../theme';
import { LegalMenuRow } from '../legal/LegalMenuRow';
import { useSignIn } from './useSignIn';

interface SignInFormProps {
  /** The first screen of a tab has no back button. */
  isTabRoot: boolean;
  initialAccount?: string;
  onSignedIn?(): void;
}

export function SignInForm({
  isTabRoot,
  initialAccount = '',
  onSignedIn,
}: SignInFormProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const getErrorText = useErrorText();
  const wasExpired = useAppSelector(selectWasExpired);
  const form = useForm<Credentials>({
    defaultValues: { account: initialAccount, password: '' },
  });
  const handleSubmitError = useSubmitErrorHandler(form);
  const { signIn, error, lockSeconds } = useSignIn(
    useWatch({ control: form.control, name: 'account' }),
  );

  // The form stays mounted behind other screens; a typed password must not.
  useFocusEffect(useCallback(() => () => form.resetField('password'), [form]));

  const submitForm = form.handleSubmit(async credentials => {
    const signInError = await signIn(credentials);
    if (signInError === null) {
      onSignedIn?.();
    } else if (signInError.fields) {
      handleSubmitError(signInError);
    }
  });

  const footer = (
    <>
      {error && (
        <FooterHint
          color="error"
          text={getErrorText(error)}
          testID="sign-in-error"
        />
      )}
      {lockSeconds > 0 && (
        <FooterHint
          color="error"
          isLive={false}
          text={t('auth.locked', {
            minutes: Math.floor(lockSeconds / 60),
            seconds: lockSeconds % 60,
          })}
          testID="sign-in-lock"
        />
      )}
      <SubmitButton
        title={t('auth.signIn')}
        onPress={submitForm}
        loading={form.formState.isSubmitting}
        disabled={lockSeconds > 0}
        testID="sign-in-submit"
      />
    </>
  );

  return (
    <Screen
      header={!isTabRoot && <BackHeader title={t('auth.signIn')} />}
      footer={footer}
      testID="sign-in-screen"
    >
      <ScrollContent>
        <View style={[styles.welcome, isTabRoot && styles.tabWelcome]}>
          <IconBadge icon="flower-outline" size={64} />
          <AppText
            variant="title"
            color="primary"
            align="center"
            role="heading"
          >
            {t('auth.title')}
          </AppText>
          <AppText color="muted" align="center">
            {t(wasExpired ? 'auth.expired' : 'auth.subtitle')}
          </AppText>
        </View>
        <ControlledTextField
          control={form.control}
          name="account"
          label={t('auth.account')}
          rules={{
            validate: account =>
              account.trim() !== '' || t('auth.accountRequired'),
          }}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
          testID="sign-in-account"
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          rules={{ required: t('auth.passwordRequired') }}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
          testID="sign-in-password"
        />
        <View style={layout.spread}>
          <Button
            variant="link"
            title={t('auth.recoverAccount')}
            onPress={() => navigation.navigate('RecoverAccount')}
            testID="sign-in-recover-account"
          />
          <Button
            variant="link"
            title={t('auth.resetPassword')}
            onPress={() => navigation.navigate('ResetPassword')}
            testID="sign-in-reset-password"
          />
        </View>
        <RowCard>
          <MenuRow
            icon="storefront-outline"
            title={t('auth.join')}
            onPress={() => navigation.navigate('Join')}
            testID="sign-in-join"
          />
          <LegalMenuRow name="privacy" testID="sign-in-privacy" />
          <LegalMenuRow name="terms" testID="sign-in-terms" />
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = makeStyles({
  welcome: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  tabWelcome: { paddingTop: spacing.xl },
});
