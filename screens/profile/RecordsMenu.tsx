import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { MenuRow } from '../../components/MenuRow';
import { StatusChip } from '../../components/StatusChip';
import type { Permission, SummaryRead } from '../../services/api/generated';

interface RecordsMenuProps {
  permissions: Permission[];
  summary: SummaryRead | undefined;
}

type RecordsScreen =
  'Requests' | 'Orders' | 'ProductionOrders' | 'Account' | 'Ledger';

function PaymentsDueChip({
  summary,
}: Pick<RecordsMenuProps, 'summary'>): ReactElement | null {
  const { t } = useTranslation();
  const balanceDueCount = summary?.balanceDueCount ?? 0;
  const count = (summary?.depositDueCount ?? 0) + balanceDueCount;
  if (count === 0) {
    return null;
  }
  const key = balanceDueCount > 0 ? 'paymentsDue' : 'depositsDue';
  return <StatusChip tone="warning" label={t(`profile.${key}`, { count })} />;
}

/** The grower's requests, orders and money, as far as `permissions` allow. */
export function RecordsMenu({
  permissions,
  summary,
}: RecordsMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScreen = (screen: RecordsScreen): void =>
    navigation.navigate('Tabs', { screen: 'MeTab', params: { screen } });

  const rows: (ComponentProps<typeof MenuRow> & { permission: Permission })[] =
    [
      {
        permission: 'shop',
        icon: 'document-text-outline',
        title: t('profile.requests'),
        onPress: () => openScreen('Requests'),
        testID: 'me-requests',
      },
      {
        permission: 'orders',
        icon: 'cube-outline',
        title: t('orders.title'),
        detail: <PaymentsDueChip summary={summary} />,
        onPress: () => openScreen('Orders'),
        testID: 'me-orders',
      },
      {
        permission: 'production',
        icon: 'leaf-outline',
        title: t('orders.production.title'),
        detail: summary?.growingCount
          ? t('profile.growing', { count: summary.growingCount })
          : undefined,
        onPress: () => openScreen('ProductionOrders'),
        testID: 'me-production-orders',
      },
      {
        permission: 'account',
        icon: 'wallet-outline',
        title: t('finance.account.title'),
        onPress: () => openScreen('Account'),
        testID: 'me-account',
      },
      {
        permission: 'ledger',
        icon: 'receipt-outline',
        title: t('finance.ledger.title'),
        onPress: () => openScreen('Ledger'),
        testID: 'me-ledger',
      },
    ];
  const allowedRows = rows.filter(row => permissions.includes(row.permission));
  if (allowedRows.length === 0) {
    return null;
  }
  return (
    <RowCard>
      {allowedRows.map(({ permission, ...row }) => (
        <MenuRow key={permission} {...row} />
      ))}
    </RowCard>
  );
}
