import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ManagerContact } from '../../components/ManagerContact';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useGetSummaryQuery } from '../../services/api/endpoints/finance';
import type { UserRead } from '../../services/api/generated';
import { useAppDispatch } from '../../store/hooks';
import { refreshUser } from '../../store/session';
import { BalanceCard } from '../finance/BalanceCard';
import { CompanyMenu } from './CompanyMenu';
import { GrowerHeader } from './GrowerHeader';
import { RecordsMenu } from './RecordsMenu';
import { SignOutButton } from './SignOutButton';
import { SummaryNotice } from './SummaryNotice';
import { ToolsMenu } from './ToolsMenu';

export function GrowerProfile({ user }: { user: UserRead }): ReactElement {
  const dispatch = useAppDispatch();
  const query = useGetSummaryQuery();
  const { currentData: summary, refetch } = query;

  const refreshProfile = useCallback(
    () => Promise.all([dispatch(refreshUser()), refetch()]),
    [dispatch, refetch],
  );
  const refreshControl = useRefreshControl(refreshProfile);
  // A tab's first screen stays mounted, so mounting alone would load it once.
  useFocusEffect(
    useCallback(() => {
      refreshProfile();
    }, [refreshProfile]),
  );

  return (
    <Screen savedAt={query.fulfilledTimeStamp} testID="me-screen">
      <ScrollContent refreshControl={refreshControl}>
        <GrowerHeader user={user} />
        <SummaryNotice query={query} />
        {user.permissions.includes('account') && (
          <BalanceCard amounts={summary?.account} hasFailed={query.isError} />
        )}
        <RecordsMenu permissions={user.permissions} summary={summary} />
        <ToolsMenu />
        <ManagerContact />
        <CompanyMenu />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
