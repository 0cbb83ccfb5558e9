import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Sheet } from '../../../components/sheets/Sheet';
import {
  DOTS_PER_MM,
  GAP_MM_RANGE,
  PAPER_NAMES,
  PAPERS,
  PREVIEW_WIDTH_RANGE,
  type LabelSettings,
} from '../../../domain/labels/draft';
import type { QrSymbol } from '../../../domain/labels/layout';
import { ChoiceRow, RangeRow } from '../settingRows';

const PREVIEW_WIDTH_STEP = 10;

interface LabelSettingsSheetProps {
  visible: boolean;
  settings: LabelSettings;
  /** The symbol as laid out, whose side can differ from `settings.qrMm`. */
  qr: QrSymbol | undefined;
  onChange(changes: Partial<LabelSettings>): void;
  onClose(): void;
}

export function LabelSettingsSheet({
  visible,
  settings,
  qr,
  onChange,
  onClose,
}: LabelSettingsSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatMm = (value: number): string =>
    t('labels.millimetres', { value });
  return (
    <Sheet
      visible={visible}
      title={t('labels.settings.title')}
      onClose={onClose}
      footer={
        <Button
          title={t('common.done')}
          onPress={onClose}
          testID="label-settings-done"
        />
      }
      testID="label-settings-sheet"
    >
      <View>
        <ChoiceRow
          label={t('labels.settings.paper')}
          options={PAPER_NAMES}
          value={settings.paper}
          formatValue={paper => t('labels.paperSize', { ...PAPERS[paper] })}
          onChange={paper => onChange({ paper })}
          testID="label-paper"
        />
        <RangeRow
          label={t('labels.settings.gap')}
          hint={t('labels.settings.gapHint')}
          range={GAP_MM_RANGE}
          value={settings.gapMm}
          formatValue={formatMm}
          onChange={gapMm => onChange({ gapMm })}
          testID="label-gap"
        />
        <RangeRow
          label={t('labels.settings.qrSize')}
          hint={
            qr &&
            t('labels.settings.qrSizeHint', {
              value: ((qr.moduleCount * qr.moduleSize) / DOTS_PER_MM).toFixed(
                1,
              ),
            })
          }
          range={PAPERS[settings.paper].qrMmRange}
          value={settings.qrMm}
          formatValue={formatMm}
          onChange={qrMm => onChange({ qrMm })}
          testID="label-qr-size"
        />
        <RangeRow
          label={t('labels.settings.previewWidth')}
          hint={t('labels.settings.previewWidthHint')}
          range={PREVIEW_WIDTH_RANGE}
          step={PREVIEW_WIDTH_STEP}
          value={settings.previewWidth}
          formatValue={percent => `${percent}%`}
          onChange={previewWidth => onChange({ previewWidth })}
          testID="label-preview-width"
        />
        <SwitchRow
          label={t('labels.settings.qrCaption')}
          value={settings.showQrCaption}
          onChange={showQrCaption => onChange({ showQrCaption })}
          testID="label-qr-caption"
        />
        <SwitchRow
          label={t('labels.settings.border')}
          value={settings.border}
          onChange={border => onChange({ border })}
          testID="label-border"
        />
      </View>
    </Sheet>
  );
}
