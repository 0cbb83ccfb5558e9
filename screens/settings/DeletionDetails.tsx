import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { ManagerContact } from '../../components/ManagerContact';
import { Notice } from '../../components/Notice';
import type { DeletionBlockersRead } from '../../services/api/generated';
import { layout } from '../../styles/layout';
import { spacing, type Tone } from '../../theme';

export function isDeletionBlocked(blockers: DeletionBlockersRead): boolean {
  return (
    blockers.openRequestCount > 0 ||
    blockers.openOrderCount > 0 ||
    blockers.hasFunds
  );
}

export function DeletionBlockers({
  openRequestCount,
  openOrderCount,
  hasFunds,
}: DeletionBlockersRead): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        title={t('settings.deletion.blockedTitle')}
        message={t('settings.deletion.blockedMessage')}
        testID="deletion-blocked"
      />
      <RowCard testID="deletion-blockers">
        {openRequestCount > 0 && (
          <ExplanationRow
            icon="document-text-outline"
            title={t('settings.deletion.requests', { count: openRequestCount })}
            message={t('settings.deletion.requestsHint')}
          />
        )}
        {openOrderCount > 0 && (
          <ExplanationRow
            icon="cube-outline"
            title={t('settings.deletion.orders', { count: openOrderCount })}
            message={t('settings.deletion.ordersHint')}
          />
        )}
        {hasFunds && (
          <ExplanationRow
            icon="wallet-outline"
            title={t('settings.deletion.funds')}
            message={t('settings.deletion.fundsHint')}
          />
        )}
      </RowCard>
      <ManagerContact />
    </>
  );
}

export function DeletionConsequences(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowCard testID="deletion-consequences">
      <ExplanationRow
        icon="trash-outline"
        tone="error"
        title={t('settings.deletion.erased')}
        message={t('settings.deletion.erasedHint')}
      />
      <ExplanationRow
        icon="phone-portrait-outline"
        tone="error"
        title={t('settings.deletion.erasedOnPhone')}
        message={t('settings.deletion.erasedOnPhoneHint')}
      />
      <ExplanationRow
        icon="archive-outline"
        tone="neutral"
        title={t('settings.deletion.kept')}
        message={t('settings.deletion.keptHint')}
      />
    </RowCard>
  );
}

interface ExplanationRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

function ExplanationRow({
  icon,
  tone,
  title,
  message,
}: ExplanationRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={[layout.row, styles.row]}>
      <IconBadge icon={icon} tone={tone} />
      <View style={layout.fill}>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="caption" color="muted">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = makeStyles({ row: { paddingVertical: spacing.md } });
