import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import type { IconName } from '../../components/Icon';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MenuRow } from '../../components/MenuRow';
import { StaleDataNotice } from '../../components/states/QueryFallback';
import { StatusChip } from '../../components/StatusChip';
import { Verdict } from '../../components/Verdict';
import { useFormatters } from '../../hooks/useFormatters';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useGetApplicationStatusQuery } from '../../services/api/endpoints/franchise';
import type {
  ApplicationStatus,
  ReceiptRead,
} from '../../services/api/generated';
import type { Tone } from '../../theme';

const APPEARANCES: Record<ApplicationStatus, { icon: IconName; tone: Tone }> = {
  submitted: { icon: 'checkmark-circle', tone: 'primary' },
  contacted: { icon: 'chatbubbles', tone: 'primary' },
  approved: { icon: 'ribbon', tone: 'success' },
  rejected: { icon: 'leaf', tone: 'neutral' },
};

interface ApplicationStatusViewProps {
  application: ReceiptRead;
  onApplyAgain(): void;
}

export function ApplicationStatusView({
  application: { receipt, status, createdAt },
  onApplyAgain,
}: ApplicationStatusViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  // The store copies each result into `application`.
  const query = useGetApplicationStatusQuery({ receipt });
  return (
    <Screen
      header={<BackHeader title={t('franchise.join.title')} />}
      footer={
        <Button
          title={t('common.done')}
          onPress={navigation.goBack}
          testID="application-done"
        />
      }
      savedAt={query.fulfilledTimeStamp}
      testID="application-screen"
    >
      <ScrollContent refreshControl={useRefreshControl(query.refetch)}>
        <StaleDataNotice query={query} />
        <Verdict
          {...APPEARANCES[status]}
          title={t(`franchise.join.headings.${status}`)}
          message={t(`franchise.join.explanations.${status}`)}
          testID="application-verdict"
        />
        <RowCard>
          <DetailRow
            label={t('franchise.join.status')}
            value={
              <StatusChip
                label={t(`franchise.join.statuses.${status}`)}
                tone={APPEARANCES[status].tone}
                testID="application-status"
              />
            }
          />
          <DetailRow
            label={t('franchise.join.appliedOn')}
            value={formatDateTime(createdAt)}
          />
        </RowCard>
        <RowCard>
          <MenuRow
            icon="call-outline"
            title={t('franchise.contact.title')}
            onPress={() => navigation.navigate('Contact')}
            testID="application-contact"
          />
          <MenuRow
            icon="create-outline"
            title={t('franchise.join.applyAgain')}
            onPress={onApplyAgain}
            testID="application-new"
          />
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}
