import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, RowCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Icon } from '../../components/Icon';
import { Thumbnail } from '../../components/RemoteImage';
import { formatCupCode } from '../../domain/cupCode';
import { formatInteger } from '../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import type {
  VarietySummary,
  VerificationRead,
} from '../../services/api/generated';
import { layout } from '../../styles/layout';

/** The code, and whatever the server knows about it. */
export function Traceability({
  code,
  verification,
}: {
  code: string;
  verification?: VerificationRead;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const {
    variety,
    batchNo,
    nurseryName,
    producedOn,
    firstQueriedAt,
    queryCount,
  } = verification ?? {};
  const rows = [
    ['code', formatCupCode(code)],
    ['batch', batchNo],
    ['nursery', nurseryName],
    ['produced', producedOn && formatDate(producedOn)],
    ['firstChecked', firstQueriedAt && formatDateTime(firstQueriedAt)],
    ['timesChecked', queryCount && formatInteger(queryCount)],
  ] as const;
  return (
    <>
      {variety && <VarietyLink variety={variety} />}
      <RowCard>
        {rows.map(([name, value]) =>
          value ? (
            <DetailRow
              key={name}
              label={t(`verification.result.${name}`)}
              value={value}
              testID={`result-${name}`}
            />
          ) : null,
        )}
      </RowCard>
    </>
  );
}

function VarietyLink({ variety }: { variety: VarietySummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('Variety', { varietyId: variety.id })}
      style={layout.row}
      testID="result-variety"
    >
      <Thumbnail path={variety.thumbnailUrl} size={60} />
      <View style={layout.fill}>
        <AppText variant="subheading">{variety.name}</AppText>
        <AppText variant="caption" color="muted">
          {variety.seriesName}
          {variety.patented && ` · ${t('catalogue.patented')}`}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={17} color="muted" />
    </Card>
  );
}
