import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { IconAction } from '../../components/IconAction';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import {
  QueryFallback,
  StaleDataNotice,
} from '../../components/states/QueryFallback';
import { isNotFound } from '../../components/states/queryState';
import { useFormatters } from '../../hooks/useFormatters';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useGetVarietyQuery } from '../../services/api/endpoints/catalogue';
import type { VarietyRead } from '../../services/api/generated';
import { layout } from '../../styles/layout';
import { spacing } from '../../theme';
import { Gallery } from './Gallery';
import { PageSkeleton } from './PageSkeleton';
import { PatentedChip } from './PatentedChip';

export function VarietyScreen({
  route,
}: StaticScreenProps<{ varietyId: string }>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const query = useGetVarietyQuery({ varietyId: route.params.varietyId });
  const refreshControl = useRefreshControl(query.refetch);
  const variety = isNotFound(query) ? undefined : query.currentData;
  return (
    <Screen
      footer={variety && <VarietyActions variety={variety} />}
      savedAt={query.fulfilledTimeStamp}
      testID="variety-screen"
    >
      <IconAction
        icon="arrow-back"
        variant="floating"
        label={t('common.back')}
        onPress={navigation.goBack}
        style={styles.back}
        testID="back"
      />
      {variety ? (
        <ScrollContent refreshControl={refreshControl}>
          <Gallery
            key={variety.images.join()}
            name={variety.name}
            paths={variety.images}
          />
          <StaleDataNotice query={query} />
          <VarietyDetails variety={variety} />
        </ScrollContent>
      ) : (
        <QueryFallback query={query} skeleton={<PageSkeleton />} />
      )}
    </Screen>
  );
}

function VarietyDetails({ variety }: { variety: VarietyRead }): ReactElement {
  const { t } = useTranslation();
  const { formatSpec, formatUnit } = useFormatters();
  return (
    <>
      <View>
        <View style={layout.spread}>
          <AppText
            variant="title"
            role="heading"
            style={layout.shrink}
            testID="variety-name"
          >
            {variety.name}
          </AppText>
          {variety.patented && <PatentedChip />}
        </View>
        <AppText variant="caption" color="muted">
          {[variety.seriesName, variety.colour].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {variety.description ? <AppText>{variety.description}</AppText> : null}
      <SectionTitle title={t('catalogue.variety.specs')} />
      {variety.specs.length > 0 ? (
        <RowCard testID="variety-specs">
          {variety.specs.map(spec => (
            <DetailRow
              key={spec.id}
              label={formatSpec(spec)}
              value={t('catalogue.variety.perUnit', {
                unit: formatUnit(spec.unit, 1),
              })}
            />
          ))}
        </RowCard>
      ) : (
        <AppText color="muted">{t('catalogue.variety.noSpecs')}</AppText>
      )}
      {variety.cultivationNotes ? (
        <>
          <SectionTitle title={t('catalogue.variety.cultivationNotes')} />
          <AppText>{variety.cultivationNotes}</AppText>
        </>
      ) : null}
    </>
  );
}

function VarietyActions({ variety }: { variety: VarietyRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openVerify = (): void =>
    navigation.navigate(
      'Tabs',
      { screen: 'VerifyTab', params: { screen: 'Verify', pop: true } },
      { pop: true },
    );
  const openShop = (): void =>
    navigation.navigate(
      'Tabs',
      {
        screen: 'OrderTab',
        params: {
          screen: 'Shop',
          params: { varietyId: variety.id, varietyName: variety.name },
          pop: true,
        },
      },
      { pop: true },
    );
  return (
    <View style={layout.buttonRow}>
      {variety.patented && (
        <Button
          title={t('catalogue.variety.verify')}
          icon="shield-checkmark-outline"
          variant="secondary"
          grow
          onPress={openVerify}
          testID="variety-verify"
        />
      )}
      <Button
        title={t('catalogue.variety.order')}
        grow
        onPress={openShop}
        testID="variety-order"
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  back: {
    position: 'absolute',
    zIndex: 1,
    top: spacing.md,
    left: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
