import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { StatusChip } from '../../../components/StatusChip';
import type { PrintRecord } from '../../../domain/labels/history';
import { useFormatters } from '../../../hooks/useFormatters';
import { layout } from '../../../styles/layout';

interface RecordCardProps {
  record: PrintRecord;
  onPress(): void;
  testID: string;
}

export function RecordCard({
  record: { fields, copies, printerName, at, result },
  onPress,
  testID,
}: RecordCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatters();
  const summary = [
    t('labels.history.copies', { count: copies }),
    fields.stage,
    fields.medium,
  ];
  return (
    <Card onPress={onPress} style={layout.row} testID={testID}>
      <View style={[layout.fill, layout.tightStack]}>
        <View style={layout.spread}>
          <AppText variant="subheading" style={layout.shrink}>
            {fields.productionNo}
          </AppText>
          <StatusChip
            label={t(`labels.history.results.${result}`)}
            tone={result === 'ok' ? 'success' : 'error'}
          />
        </View>
        <AppText>{summary.filter(Boolean).join(' · ')}</AppText>
        <AppText variant="caption" color="muted">
          {`${formatDayTime(at)} · ${printerName}`}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={17} color="muted" />
    </Card>
  );
}
