import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { FilterBar } from '../ChipBar';
import type { Option } from '../sheets/OptionSheet';
import { PagedList } from '../states/PagedList';
import { NoMatchMessage } from '../states/StateMessage';
import { BackHeader } from './headers';
import { Screen } from './Screen';

interface FilteredListScreenProps<
  Item,
  Value extends string,
> extends ComponentProps<typeof PagedList<Item>> {
  title: string;
  actions?: ReactNode;
  filter: {
    options: readonly Option<Value>[];
    value: Value | undefined;
    onChange(value: NoInfer<Value> | undefined): void;
  };
  testID: string;
}

/** A screen that is one paged list under a filter bar. `empty` shows only while no filter is set. */
export function FilteredListScreen<Item, Value extends string>({
  title,
  actions,
  filter,
  empty,
  testID,
  ...listProps
}: FilteredListScreenProps<Item, Value>): ReactElement {
  const clearFilter = (): void => filter.onChange(undefined);
  return (
    <Screen
      header={<BackHeader title={title} actions={actions} />}
      toolbar={<FilterBar {...filter} />}
      savedAt={listProps.query.fulfilledTimeStamp}
      testID={testID}
    >
      <PagedList
        // A new filter starts at the top.
        key={filter.value}
        empty={filter.value ? <NoMatchMessage onClear={clearFilter} /> : empty}
        testID={`${testID}-list`}
        {...listProps}
      />
    </Screen>
  );
}
