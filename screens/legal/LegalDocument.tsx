import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatters } from '../../hooks/useFormatters';

export type LegalDocumentName = 'privacy' | 'terms';

/** Update a date together with its text in i18n/resources. */
const EFFECTIVE_DATES: Record<LegalDocumentName, string> = {
  privacy: '2027-01-10',
  terms: '2027-01-10',
};

/** The paragraphs of a document, for a scrolling parent. They ship in the app, so they read offline. */
export function LegalDocument({
  name,
}: {
  name: LegalDocumentName;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const sections: Record<string, { heading: string; body: string }> = t(
    `legal.${name}.sections`,
    { returnObjects: true },
  );
  return (
    <>
      <AppText variant="caption" color="muted">
        {t('legal.effectiveDate', { date: formatDate(EFFECTIVE_DATES[name]) })}
      </AppText>
      <AppText variant="label">{t(`legal.${name}.summary`)}</AppText>
      {Object.values(sections).map(({ heading, body }) => (
        <Fragment key={heading}>
          <SectionTitle title={heading} />
          {body.split('\n').map(paragraph => (
            <AppText key={paragraph} selectable>
              {paragraph}
            </AppText>
          ))}
        </Fragment>
      ))}
    </>
  );
}
