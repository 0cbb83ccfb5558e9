import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { useConfirm } from '../../components/sheets/ConfirmProvider';
import { StateMessage } from '../../components/states/StateMessage';
import {
  MAX_RECORD_COUNT,
  type PrintRecord,
} from '../../domain/labels/history';
import { useUserId } from '../../hooks/useUserId';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { historyCleared, selectPrintHistory } from '../../store/labels';
import { useLabelStyles } from '../../styles/labels';
import { layout } from '../../styles/layout';
import { RecordCard } from './history/RecordCard';
import { ReprintSheet } from './history/ReprintSheet';
import { PrintProgress } from './printing/PrintProgress';
import { useIsPrinting } from './printing/usePrinterSession';
import { usePrintLabel } from './printing/usePrintLabel';
import { useSavedDraft } from './printing/useSavedDraft';

export function PrintHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useLabelStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const userId = useUserId();
  const history = useAppSelector(selectPrintHistory);
  const draft = useSavedDraft();
  const print = usePrintLabel();
  const isPrinting = useIsPrinting();
  const [openRecord, setOpenRecord] = useState<PrintRecord | null>(null);

  async function clearHistory(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('labels.history.clearTitle'),
      message: t('labels.history.clearMessage', { count: history.length }),
      confirmLabel: t('labels.history.clear'),
      destructive: true,
    });
    if (isConfirmed) {
      dispatch(historyCleared({ userId }));
    }
  }

  return (
    <Screen
      header={
        <BackHeader
          title={t('labels.history.title')}
          actions={
            history.length > 0 && (
              <Button
                variant="link"
                title={t('labels.history.clear')}
                onPress={clearHistory}
                style={styles.headerButton}
                testID="clear-history"
              />
            )
          }
        />
      }
      footer={isPrinting && <PrintProgress />}
      testID="print-history-screen"
    >
      <FlatList
        data={history}
        keyExtractor={record => record.id}
        renderItem={({ item, index }) => (
          <RecordCard
            record={item}
            onPress={() => setOpenRecord(item)}
            testID={`print-record-${index}`}
          />
        )}
        ListEmptyComponent={
          <StateMessage
            icon="time-outline"
            title={t('labels.history.emptyTitle')}
            message={t('labels.history.emptyMessage', {
              limit: MAX_RECORD_COUNT,
            })}
            action={{
              title: t('labels.history.emptyAction'),
              onPress: navigation.goBack,
            }}
            testID="history-empty"
          />
        }
        contentContainerStyle={[layout.contentWidth, layout.scrollContent]}
      />
      {openRecord && (
        <ReprintSheet
          record={openRecord}
          onPrint={copies => {
            setOpenRecord(null);
            print({ content: { ...draft, fields: openRecord.fields }, copies });
          }}
          onClose={() => setOpenRecord(null)}
        />
      )}
    </Screen>
  );
}
