import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount';
import { AppText } from '../../components/AppText';
import { Card, RowCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { MenuRow } from '../../components/MenuRow';
import { SectionTitle } from '../../components/SectionTitle';
import { QueryContent } from '../../components/states/QueryContent';
import { SkeletonCards } from '../../components/states/skeletons';
import { useHasPermission } from '../../hooks/useHasPermission';
import { useGetAccountQuery } from '../../services/api/endpoints/finance';
import type { EscrowOrderRead } from '../../services/api/generated';
import { BalanceCard } from './BalanceCard';

function EscrowOrders({ orders }: { orders: EscrowOrderRead[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOpenOrders = useHasPermission('orders');
  if (orders.length === 0) {
    return (
      <Card testID="empty-state">
        <AppText variant="subheading">
          {t('finance.account.noEscrowTitle')}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('finance.account.noEscrowMessage')}
        </AppText>
      </Card>
    );
  }
  return (
    <RowCard testID="escrow-orders">
      {orders.map(({ id, number, status, escrowFen }) =>
        canOpenOrders ? (
          <MenuRow
            key={id}
            title={number}
            subtitle={t(`orders.status.${status}`)}
            detail={<Amount fen={escrowFen} />}
            onPress={() => navigation.navigate('Order', { orderId: id })}
          />
        ) : (
          <DetailRow
            key={id}
            label={number}
            value={<Amount fen={escrowFen} />}
          />
        ),
      )}
    </RowCard>
  );
}

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOpenLedger = useHasPermission('ledger');
  const query = useGetAccountQuery();
  return (
    <Screen
      header={<BackHeader title={t('finance.account.title')} />}
      savedAt={query.fulfilledTimeStamp}
      testID="account-screen"
    >
      <QueryContent
        query={query}
        skeleton={
          <>
            <BalanceCard />
            <SkeletonCards count={3} />
          </>
        }
      >
        {account => (
          <>
            <BalanceCard amounts={account} />
            <AppText variant="caption" color="muted">
              {t('finance.account.explanation')}
            </AppText>
            <SectionTitle title={t('finance.account.escrowOrders')} />
            <EscrowOrders orders={account.escrowOrders} />
            {canOpenLedger && (
              <RowCard>
                <MenuRow
                  icon="receipt-outline"
                  title={t('finance.ledger.title')}
                  onPress={() =>
                    navigation.navigate('Tabs', {
                      screen: 'MeTab',
                      params: { screen: 'Ledger' },
                    })
                  }
                  testID="account-ledger"
                />
              </RowCard>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
