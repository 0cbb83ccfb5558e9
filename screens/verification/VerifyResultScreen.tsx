import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import {
  LoadingRegion,
  SkeletonBlock,
  SkeletonCards,
} from '../../components/states/skeletons';
import { Verdict } from '../../components/Verdict';
import { formatInteger } from '../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import { useVerifyCodeMutation } from '../../services/api/endpoints/verification';
import { toApiError } from '../../services/api/errors';
import type { VerificationResult } from '../../services/api/generated';
import { resultShown, type CodeCheck } from '../../store/codeChecks';
import { useAppDispatch } from '../../store/hooks';
import { layout } from '../../styles/layout';
import type { Tone } from '../../theme';
import { Traceability } from './Traceability';

type Outcome = VerificationResult | 'failed' | 'limited';

const APPEARANCES: Record<Outcome, { icon: IconName; tone: Tone }> = {
  genuine: { icon: 'shield-checkmark', tone: 'success' },
  repeat: { icon: 'alert-circle', tone: 'warning' },
  notFound: { icon: 'close-circle', tone: 'error' },
  revoked: { icon: 'ban', tone: 'error' },
  failed: { icon: 'cloud-offline', tone: 'neutral' },
  limited: { icon: 'time', tone: 'neutral' },
};

export function VerifyResultScreen({
  route,
}: StaticScreenProps<CodeCheck>): ReactElement {
  return <CheckResult key={route.params.idempotencyKey} {...route.params} />;
}

function CheckResult({ code, idempotencyKey }: CodeCheck): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const [verifyCode, { data, error, isUninitialized, isLoading }] =
    useVerifyCodeMutation();
  const sendQuery = useCallback(() => {
    verifyCode({ code, 'Idempotency-Key': idempotencyKey });
  }, [code, idempotencyKey, verifyCode]);

  useEffect(() => {
    if (isUninitialized) {
      sendQuery();
    }
  }, [isUninitialized, sendQuery]);

  useEffect(() => {
    if (data) {
      dispatch(resultShown({ code }));
    }
  }, [code, data, dispatch]);

  const header = <BackHeader title={t('verification.result.title')} />;
  if (isUninitialized || isLoading) {
    return (
      <Screen header={header} testID="verify-result-screen">
        <LoadingRegion>
          <SkeletonBlock height={160} />
          <SkeletonCards count={1} imageSize={60} />
          <SkeletonCards count={1} lineCount={6} />
        </LoadingRegion>
      </Screen>
    );
  }

  const outcome =
    data?.result ??
    (toApiError(error).code === 'rateLimited' ? 'limited' : 'failed');
  return (
    <Screen
      header={header}
      footer={
        <ResultActions outcome={outcome} code={code} onRetry={sendQuery} />
      }
      testID="verify-result-screen"
    >
      <ScrollContent>
        <Verdict
          {...APPEARANCES[outcome]}
          title={t(`verification.result.headings.${outcome}`)}
          message={t(`verification.result.explanations.${outcome}`, {
            queryCount: formatInteger(data?.queryCount ?? 0),
            date: data?.firstQueriedAt && formatDate(data.firstQueriedAt),
          })}
          testID={`verdict-${outcome}`}
        />
        <Traceability code={code} verification={data} />
        {(outcome === 'repeat' ||
          outcome === 'notFound' ||
          outcome === 'revoked') && <ReportButton />}
      </ScrollContent>
    </Screen>
  );
}

function ReportButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      title={t('verification.result.report')}
      icon="call-outline"
      variant="link"
      onPress={() => navigation.navigate('Contact')}
      testID="result-report"
    />
  );
}

interface ResultActionsProps {
  outcome: Outcome;
  code: string;
  onRetry(): void;
}

function ResultActions({
  outcome,
  code,
  onRetry,
}: ResultActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const returnToField = (text: string): void =>
    navigation.dispatch(StackActions.popTo('Verify', { code: text }));

  if (outcome === 'failed' || outcome === 'limited') {
    return (
      <Button
        title={t('common.retry')}
        onPress={onRetry}
        testID="result-retry"
      />
    );
  }
  return (
    <View style={layout.buttonRow}>
      {outcome === 'notFound' && (
        <Button
          title={t('verification.result.editCode')}
          variant="secondary"
          grow
          onPress={() => returnToField(code)}
          testID="result-edit"
        />
      )}
      <Button
        title={t('verification.result.checkAnother')}
        grow
        onPress={() => returnToField('')}
        testID="result-check-another"
      />
    </View>
  );
}
