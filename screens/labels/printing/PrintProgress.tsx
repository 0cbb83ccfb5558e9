import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useLabelStyles } from '../../../styles/labels';
import { layout } from '../../../styles/layout';
import { usePrinterSession, usePrinterState } from './usePrinterSession';

export function PrintProgress(): ReactElement {
  const { t } = useTranslation();
  const styles = useLabelStyles();
  const session = usePrinterSession();
  const phase = usePrinterState(state => state.progress?.phase ?? 'preparing');
  const percent = usePrinterState(({ progress }) => {
    if (progress?.phase === 'sending') {
      return progress.percent;
    }
    return progress?.phase === 'printing' ? 100 : 0;
  });
  const text = t(`labels.print.phases.${phase}`, { percent });

  // Cancel is on the left, so that a second tap on Print does not land on it.
  return (
    <View style={layout.row}>
      <Button
        title={t('common.cancel')}
        variant="secondary"
        disabled={phase === 'printing' || phase === 'cancelling'}
        onPress={() => session.cancelJob()}
        testID="print-cancel"
      />
      <View
        accessible
        role="progressbar"
        aria-label={text}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[layout.fill, layout.tightStack]}
        testID="print-progress"
      >
        <AppText variant="label">{text}</AppText>
        <View style={styles.progressTrack}>
          <View style={[styles.progressValue, { width: `${percent}%` }]} />
        </View>
      </View>
    </View>
  );
}
