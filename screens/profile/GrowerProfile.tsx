import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ManagerContact } from '../../components/ManagerContact';
import { Notice } from '../../components/Notice';
import { StaleDataNotice } from '../../components/states/QueryFallback';
import { useErrorText } from '../../hooks/useErrorText';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useGetSummaryQuery } from '../../services/api/endpoints/finance';
import { toApiError } from '../../services/api/errors';
import type { UserRead } from '../../services/api/generated';
import { useAppDispatch } from '../../store/hooks';
import { refreshUser } from '../../store/session';
import { BalanceCard } from '../finance/BalanceCard';
import { CompanyMenu } from './CompanyMenu';
import { GrowerHeader } from './GrowerHeader';
import { RecordsMenu } from './RecordsMenu';
import { SignOutButton } from './SignOutButton';
import { ToolsMenu } from './ToolsMenu';

export function GrowerProfile({ user }: { user: UserRead }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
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
        {toApiError(query.error).code === 'appAccessDisabled' ? (
          <Notice
            title={t('profile.accessDisabledTitle')}
            message={getErrorText(query.error)}
            testID="access-disabled"
          />
        ) : (
          <StaleDataNotice query={query} />
        )}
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
