import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../components/IconAction';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { showToast } from '../../components/toast';
import { toShanghaiMonth } from '../../domain/dates';
import { listStatementMonths } from '../../domain/statementMonths';
import { useDevice } from '../../hooks/useDevice';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormatters } from '../../hooks/useFormatters';
import { findSupportedLanguage } from '../../i18n';
import { useGetStatementMutation } from '../../services/api/endpoints/finance';
import { isApiError } from '../../services/api/errors';

/** Excel reads a CSV file as UTF-8 only with a byte order mark, which the phone's text decoder may have removed. */
function ensureByteOrderMark(text: string): string {
  return text.replace(/^\uFEFF?/, '\uFEFF');
}

interface StatementActionProps {
  /** The month of the oldest loaded entry. */
  oldestMonth: string | undefined;
}

export function StatementAction({
  oldestMonth,
}: StatementActionProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { sharing } = useDevice();
  const { formatMonth } = useFormatters();
  const getErrorText = useErrorText();
  const [getStatement, { isLoading }] = useGetStatementMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function shareStatement(month: string): Promise<void> {
    try {
      const language = findSupportedLanguage([i18n.language]);
      const text = await getStatement({ month, language }).unwrap();
      await sharing.shareFile({
        fileName: t('finance.statement.fileName', { month }),
        mimeType: 'text/csv',
        text: ensureByteOrderMark(text),
      });
    } catch (error) {
      showToast({
        tone: 'error',
        message: isApiError(error)
          ? getErrorText(error)
          : t('finance.statement.shareFailed'),
        action: {
          label: t('common.retry'),
          onPress: () => shareStatement(month),
        },
      });
    }
  }

  return (
    <>
      <IconAction
        icon="share-outline"
        label={t('finance.statement.share')}
        disabled={isLoading}
        onPress={() => setIsSheetOpen(true)}
        testID="share-statement"
      />
      {isSheetOpen && (
        <OptionSheet
          visible
          title={t('finance.statement.title')}
          options={listStatementMonths(
            toShanghaiMonth(Date.now()),
            oldestMonth,
          ).map(month => ({ value: month, label: formatMonth(month) }))}
          onSelect={shareStatement}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
