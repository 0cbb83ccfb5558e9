import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { Sheet } from '../../components/sheets/Sheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { consentChanged, selectConsent } from '../../store/preferences';
import { layout } from '../../styles/layout';
import { LegalDocument, type LegalDocumentName } from './LegalDocument';

const POINTS = [
  { key: 'details', icon: 'lock-closed-outline' },
  { key: 'permissions', icon: 'hand-left-outline' },
  { key: 'components', icon: 'map-outline' },
] as const;
const DOCUMENT_NAMES = ['privacy', 'terms'] as const;

/** Asks for consent at first launch. Closing the sheet declines. */
export function ConsentSheet(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isUndecided = useAppSelector(selectConsent) === 'undecided';
  const [documentName, setDocumentName] = useState<LegalDocumentName>();
  const closeDocument = (): void => setDocumentName(undefined);
  const declineConsent = (): unknown => dispatch(consentChanged('declined'));

  // One `Sheet` shows both views, because iOS cannot present a second modal above it.
  if (documentName) {
    return (
      <Sheet
        visible
        title={t(`legal.${documentName}.title`)}
        scrollKey={documentName}
        onClose={closeDocument}
        footer={
          <Button
            title={t('common.back')}
            variant="secondary"
            onPress={closeDocument}
            testID="consent-back"
          />
        }
        testID="consent-document"
      >
        <LegalDocument name={documentName} />
      </Sheet>
    );
  }
  return (
    <Sheet
      visible={isUndecided}
      title={t('legal.consent.title')}
      onClose={declineConsent}
      footer={
        <>
          <View style={layout.buttonRow}>
            {DOCUMENT_NAMES.map(name => (
              <Button
                key={name}
                title={t(`legal.${name}.title`)}
                variant="link"
                grow
                onPress={() => setDocumentName(name)}
                testID={`consent-${name}`}
              />
            ))}
          </View>
          <View style={layout.buttonRow}>
            <Button
              title={t('legal.consent.decline')}
              variant="secondary"
              grow
              onPress={declineConsent}
              testID="consent-decline"
            />
            <Button
              title={t('legal.consent.agree')}
              grow
              onPress={() => dispatch(consentChanged('granted'))}
              testID="consent-agree"
            />
          </View>
        </>
      }
      testID="consent-sheet"
    >
      <AppText color="muted">{t('legal.consent.introduction')}</AppText>
      {POINTS.map(({ key, icon }) => (
        <View key={key} style={layout.row}>
          <IconBadge icon={icon} />
          <AppText style={layout.fill}>{t(`legal.consent.${key}`)}</AppText>
        </View>
      ))}
      <AppText variant="caption" color="muted">
        {t('legal.consent.declineNote')}
      </AppText>
    </Sheet>
  );
}
