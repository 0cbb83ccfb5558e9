import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { showToast } from '../../components/toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { consentChanged, selectConsent } from '../../store/preferences';
import { LegalDocument, type LegalDocumentName } from './LegalDocument';
import { useReviewConsent } from './useReviewConsent';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reviewConsent = useReviewConsent();
  const hasConsent = useAppSelector(selectConsent) === 'granted';
  const withdrawConsent = (): void => {
    dispatch(consentChanged('declined'));
    showToast({ message: t('legal.consent.withdrawn') });
  };
  return (
    <LegalScreen name="privacy">
      {hasConsent ? (
        <Button
          title={t('legal.consent.withdraw')}
          variant="secondary"
          onPress={withdrawConsent}
          testID="consent-withdraw"
        />
      ) : (
        <Button
          title={t('legal.consent.review')}
          onPress={reviewConsent}
          testID="consent-review"
        />
      )}
    </LegalScreen>
  );
}

export function TermsScreen(): ReactElement {
  return <LegalScreen name="terms" />;
}

function LegalScreen({
  name,
  children,
}: {
  name: LegalDocumentName;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={<BackHeader title={t(`legal.${name}.title`)} />}
      testID={`${name}-screen`}
    >
      <ScrollContent>
        <LegalDocument name={name} />
        <Button
          title={t('catalogue.contact')}
          variant="secondary"
          onPress={() => navigation.navigate('Contact')}
          testID="legal-contact"
        />
        {children}
      </ScrollContent>
    </Screen>
  );
}
