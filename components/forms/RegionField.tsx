import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listSubregions } from '../../domain/regions';
import { ChipBar } from '../ChipBar';
import { ChoiceChip } from '../ChoiceChip';
import { OptionRow } from '../sheets/OptionSheet';
import { Sheet } from '../sheets/Sheet';
import type { TextControllerProps } from './ControlledTextField';
import { SelectField } from './SelectField';

const LEVEL_TITLE_KEYS = [
  'region.province',
  'region.city',
  'region.district',
] as const;

interface RegionFieldProps<Values extends FieldValues> extends Omit<
  TextControllerProps<Values>,
  'rules'
> {
  label: string;
  testID?: string;
}

/** A required province, city and district, held as one space-separated string. */
export function RegionField<Values extends FieldValues>({
  control,
  name,
  label,
  testID,
}: RegionFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: t('region.required') },
  });
  // The names chosen so far, or null while the sheet is closed.
  const [path, setPath] = useState<string[] | null>(null);

  const selectRegion = (nextPath: string[]): void => {
    if (listSubregions(nextPath).length > 0) {
      setPath(nextPath);
      return;
    }
    // A municipality is its own city: "北京市 朝阳区".
    field.onChange([...new Set(nextPath)].join(' '));
    field.onBlur();
    setPath(null);
  };

  return (
    <>
      <SelectField
        label={label}
        value={field.value}
        placeholder={t('region.placeholder')}
        error={fieldState.error?.message}
        onPress={() => setPath([])}
        testID={testID}
      />
      {path && (
        <Sheet
          visible
          title={t(LEVEL_TITLE_KEYS[path.length] ?? 'region.district')}
          onClose={() => setPath(null)}
          scrollKey={path.join(' ')}
          toolbar={
            path.length > 0 && (
              <ChipBar>
                {path.map((regionName, level) => (
                  <ChoiceChip
                    key={level}
                    label={regionName}
                    selected
                    trailingIcon="close"
                    accessibilityLabel={t('region.change', {
                      name: regionName,
                    })}
                    onPress={() => setPath(path.slice(0, level))}
                  />
                ))}
              </ChipBar>
            )
          }
        >
          <View>
            {listSubregions(path).map(regionName => (
              <OptionRow
                key={regionName}
                label={regionName}
                selected={false}
                onPress={() => selectRegion([...path, regionName])}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
