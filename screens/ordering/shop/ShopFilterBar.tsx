import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar } from '../../../components/ChipBar';
import { ChoiceChip } from '../../../components/ChoiceChip';
import {
  OptionSheet,
  type Option,
} from '../../../components/sheets/OptionSheet';
import { SPEC_SIZES, SPEC_STAGES, type Spec } from '../../../domain/spec';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ShopFilters } from '../../../services/api/generated';

export interface ShopFilter extends Partial<Spec> {
  seriesId?: string;
  month?: string;
}

interface FilterMenuProps<Value> {
  name: 'series' | 'size' | 'stage' | 'month';
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

function FilterMenu<Value extends string>({
  name,
  options,
  value,
  onChange,
}: FilterMenuProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`ordering.shop.filters.${name}`);
  const selectedLabel = options.find(option => option.value === value)?.label;
  return (
    <>
      <ChoiceChip
        label={selectedLabel ?? title}
        accessibilityLabel={`${title}: ${selectedLabel ?? t('common.all')}`}
        selected={value !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
        testID={`shop-filter-${name}`}
      />
      <OptionSheet<Value | undefined>
        visible={isOpen}
        title={title}
        options={[{ value: undefined, label: t('common.all') }, ...options]}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface ShopFilterBarProps {
  filter: ShopFilter;
  onChange(filter: ShopFilter): void;
  shopFilters: ShopFilters | undefined;
  varietyName: string | undefined;
  onClearVariety(): void;
}

export function ShopFilterBar({
  filter,
  onChange,
  shopFilters,
  varietyName,
  onClearVariety,
}: ShopFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortMonth } = useFormatters();
  const { series = [], months = [] } = shopFilters ?? {};
  return (
    <ChipBar>
      {varietyName ? (
        <ChoiceChip
          label={varietyName}
          accessibilityLabel={t('ordering.shop.clearVariety', {
            name: varietyName,
          })}
          selected
          trailingIcon="close"
          onPress={onClearVariety}
          testID="shop-filter-variety"
        />
      ) : (
        <FilterMenu
          name="series"
          options={series.map(({ id, name }) => ({ value: id, label: name }))}
          value={filter.seriesId}
          onChange={seriesId => onChange({ ...filter, seriesId })}
        />
      )}
      <FilterMenu
        name="size"
        options={SPEC_SIZES.map(size => ({
          value: size,
          label: t('spec.size', { size }),
        }))}
        value={filter.size}
        onChange={size => onChange({ ...filter, size })}
      />
      <FilterMenu
        name="stage"
        options={SPEC_STAGES.map(stage => ({
          value: stage,
          label: t(`spec.stages.${stage}`),
        }))}
        value={filter.stage}
        onChange={stage => onChange({ ...filter, stage })}
      />
      <FilterMenu
        name="month"
        options={months.map(month => ({
          value: month,
          label: formatShortMonth(month),
        }))}
        value={filter.month}
        onChange={month => onChange({ ...filter, month })}
      />
    </ChipBar>
  );
}
