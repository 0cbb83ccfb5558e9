import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Sheet } from '../../../components/sheets/Sheet';
import {
  DARKNESS_LEVELS,
  OFFSET_MM_RANGE,
  PRINTER_LANGUAGES,
  type PrinterSettings,
} from '../../../domain/labels/printerSettings';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  printerProfileChanged,
  selectPrinterProfile,
} from '../../../store/labels';
import { ChoiceRow, RangeRow } from '../settingRows';

const OFFSET_STEP_MM = 0.5;
const OFFSET_NAMES = ['offsetXMm', 'offsetYMm'] as const;

interface PrinterSettingsSheetProps {
  visible: boolean;
  printerId: string;
  onClose(): void;
}

export function PrinterSettingsSheet({
  visible,
  printerId,
  onClose,
}: PrinterSettingsSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(
    state => selectPrinterProfile(state, printerId).settings,
  );
  const saveSettings = (changes: Partial<PrinterSettings>): void => {
    dispatch(
      printerProfileChanged({
        printerId,
        settings: { ...settings, ...changes },
      }),
    );
  };

  return (
    <Sheet
      visible={visible}
      title={t('labels.printerSettings.title')}
      onClose={onClose}
      footer={
        <Button
          title={t('common.done')}
          onPress={onClose}
          testID="printer-settings-done"
        />
      }
      testID="printer-settings-sheet"
    >
      <View>
        <ChoiceRow
          label={t('labels.printerSettings.language')}
          hint={t('labels.printerSettings.languageHint')}
          options={PRINTER_LANGUAGES}
          value={settings.language}
          formatValue={language => language.toUpperCase()}
          onChange={language => saveSettings({ language })}
          testID="printer-language"
        />
        <ChoiceRow
          label={t('labels.printerSettings.darkness')}
          options={DARKNESS_LEVELS}
          value={settings.darkness}
          formatValue={level => t(`labels.printerSettings.levels.${level}`)}
          onChange={darkness => saveSettings({ darkness })}
          testID="printer-darkness"
        />
        {OFFSET_NAMES.map(name => (
          <RangeRow
            key={name}
            label={t(`labels.printerSettings.${name}`)}
            hint={t(`labels.printerSettings.${name}Hint`)}
            range={OFFSET_MM_RANGE}
            step={OFFSET_STEP_MM}
            value={settings[name]}
            formatValue={value => t('labels.millimetres', { value })}
            onChange={value => saveSettings({ [name]: value })}
            testID={`printer-${name}`}
          />
        ))}
        <SwitchRow
          label={t('labels.printerSettings.inverted')}
          hint={t('labels.printerSettings.invertedHint')}
          value={settings.isInverted}
          onChange={isInverted => saveSettings({ isInverted })}
          testID="printer-inverted"
        />
      </View>
    </Sheet>
  );
}
