import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../components/Card';
import type { Option } from '../../../components/sheets/OptionSheet';
import { toShanghaiDate } from '../../../domain/dates';
import {
  LABEL_FIELD_NAMES,
  type LabelFieldName,
  type LabelFields,
} from '../../../domain/labels/fields';
import type { LabelFont } from '../../../domain/labels/font';
import { getRecentValues } from '../../../domain/labels/history';
import { useAppSelector } from '../../../store/hooks';
import { selectPrintHistory } from '../../../store/labels';
import { LabelFieldRow } from './LabelFieldRow';

const DAY_MS = 24 * 60 * 60 * 1000;

interface LabelFormProps {
  form: UseFormReturn<LabelFields>;
  font: LabelFont;
}

export function LabelForm({ form, font }: LabelFormProps): ReactElement {
  const { t } = useTranslation();
  const history = useAppSelector(selectPrintHistory);
  // Not cleared on blur, so that the suggestions stay while the keyboard closes.
  const [activeName, setActiveName] = useState<LabelFieldName>();

  function getSuggestions(name: LabelFieldName): Option<string>[] {
    if (name === 'date') {
      const now = Date.now();
      return [
        { label: t('labels.form.today'), value: toShanghaiDate(now) },
        {
          label: t('labels.form.yesterday'),
          value: toShanghaiDate(now - DAY_MS),
        },
      ];
    }
    const stages = Object.values(t('spec.stages', { returnObjects: true }));
    const values = new Set([
      ...getRecentValues(history, name),
      ...(name === 'stage' ? stages : []),
    ]);
    return Array.from(values, value => ({ value, label: value }));
  }

  return (
    <RowCard>
      {LABEL_FIELD_NAMES.map((name, index) => {
        const nextName = LABEL_FIELD_NAMES[index + 1];
        return (
          <LabelFieldRow
            key={name}
            name={name}
            control={form.control}
            font={font}
            suggestions={name === activeName ? getSuggestions(name) : []}
            onFocus={() => setActiveName(name)}
            onNext={nextName && (() => form.setFocus(nextName))}
          />
        );
      })}
    </RowCard>
  );
}
