import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';
import { FilteredListScreen } from '../../components/layout/FilteredListScreen';
import {
  SkeletonBlock,
  SkeletonCards,
} from '../../components/states/skeletons';
import { StateMessage } from '../../components/states/StateMessage';
import { useLedgerPagesInfiniteQuery } from '../../services/api/endpoints/finance';
import type { EntryType, LedgerEntryRead } from '../../services/api/generated';
import { getPageItems } from '../../services/api/paging';
import { useFinanceStyles } from '../../styles/finance';
import { LedgerEntryRow } from './LedgerEntryRow';
import { MonthHeader } from './MonthHeader';
import { StatementAction } from './StatementAction';

const ENTRY_TYPES: EntryType[] = ['deposit', 'balance', 'refund', 'settlement'];
const PAGE_SIZE = 50;

export function LedgerScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useFinanceStyles();
  const [type, setType] = useState<EntryType>();
  const query = useLedgerPagesInfiniteQuery({ type, limit: PAGE_SIZE });
  const { currentData } = query;
  const entries = useMemo(() => getPageItems(currentData), [currentData]);
  const totalsByMonth = useMemo(
    () =>
      new Map(
        currentData?.pages
          .flatMap(page => page.months)
          .map(total => [total.month, total]),
      ),
    [currentData],
  );

  function renderEntry({
    item,
    index,
  }: ListRenderItemInfo<LedgerEntryRead>): ReactElement {
    const isFirstOfMonth = entries[index - 1]?.month !== item.month;
    return (
      <>
        {isFirstOfMonth && (
          <MonthHeader
            month={item.month}
            total={totalsByMonth.get(item.month)}
          />
        )}
        <LedgerEntryRow
          entry={item}
          isFirstOfMonth={isFirstOfMonth}
          isLastOfMonth={entries[index + 1]?.month !== item.month}
        />
      </>
    );
  }

  const options = ENTRY_TYPES.map(value => ({
    value,
    label: t(`finance.ledger.filters.${value}`),
  }));
  return (
    <FilteredListScreen
      title={t('finance.ledger.title')}
      actions={<StatementAction oldestMonth={entries.at(-1)?.month} />}
      filter={{ options, value: type, onChange: setType }}
      query={query}
      renderItem={renderEntry}
      contentContainerStyle={styles.ledgerList}
      skeleton={
        <>
          <SkeletonBlock width={130} height={22} />
          <SkeletonCards count={8} imageSize={38} />
        </>
      }
      empty={
        <StateMessage
          icon="receipt-outline"
          title={t('finance.ledger.emptyTitle')}
          message={t('finance.ledger.emptyMessage')}
          testID="empty-state"
        />
      }
      testID="ledger-screen"
    />
  );
}
