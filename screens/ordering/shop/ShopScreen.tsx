import {
  useNavigation,
  type NavigationProp,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';
import { SearchField } from '../../../components/forms/SearchField';
import { Screen } from '../../../components/layout/Screen';
import { PagedList } from '../../../components/states/PagedList';
import {
  SkeletonBlock,
  SkeletonCards,
} from '../../../components/states/skeletons';
import { useColumns } from '../../../hooks/useColumns';
import { useSearchText } from '../../../hooks/useSearchText';
import {
  useGetShopFiltersQuery,
  useShopPagesInfiniteQuery,
} from '../../../services/api/endpoints/ordering';
import type { ShopItem } from '../../../services/api/generated';
import { useOrderingStyles } from '../../../styles/ordering';
import { sizes } from '../../../theme';
import { CartBar } from './CartBar';
import { ShopEmptyState } from './ShopEmptyState';
import { ShopFilterBar, type ShopFilter } from './ShopFilterBar';
import { ShopHeader } from './ShopHeader';
import { ShopRow } from './ShopRow';

const PAGE_SIZE = 50;
const MIN_CARD_WIDTH = 320;

type ShopParams = { varietyId?: string; varietyName?: string } | undefined;

export function ShopScreen({
  route,
}: StaticScreenProps<ShopParams>): ReactElement {
  const { t } = useTranslation();
  const styles = useOrderingStyles();
  const navigation = useNavigation<NavigationProp<{ Shop: ShopParams }>>();
  const search = useSearchText();
  const [filter, setFilter] = useState<ShopFilter>({});
  const { columnCount, columnWidth } = useColumns(MIN_CARD_WIDTH);

  // Arriving from a variety's page shows that variety, whatever was filtered before.
  const { varietyId, varietyName } = route.params ?? {};
  const [filteredVarietyId, setFilteredVarietyId] = useState(varietyId);
  if (varietyId !== filteredVarietyId) {
    setFilteredVarietyId(varietyId);
    setFilter({});
    search.setText('');
  }
  const clearVariety = (): void =>
    navigation.setParams({
      varietyId: undefined,
      varietyName: undefined,
    });
  const clearFilters = (): void => {
    setFilter({});
    search.setText('');
    clearVariety();
  };

  const conditions = { ...filter, varietyId, q: search.query };
  const isFiltered = Object.values(conditions).some(
    value => value !== undefined,
  );
  const query = useShopPagesInfiniteQuery({ ...conditions, limit: PAGE_SIZE });
  const { currentData: shopFilters } = useGetShopFiltersQuery();
  const hasNoBindings =
    shopFilters?.totalCount === 0 && !query.currentData?.pages[0]?.items.length;

  const cardWidth = columnCount > 1 ? columnWidth : undefined;
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<ShopItem>) => (
      <ShopRow item={item} width={cardWidth} />
    ),
    [cardWidth],
  );

  const toolbar = (
    <>
      <SearchField
        value={search.text}
        onChangeText={search.setText}
        placeholder={t('ordering.shop.search')}
        testID="shop-search"
      />
      <ShopFilterBar
        filter={filter}
        onChange={setFilter}
        shopFilters={shopFilters}
        varietyName={varietyId && varietyName}
        onClearVariety={clearVariety}
      />
    </>
  );

  return (
    <Screen
      header={<ShopHeader specCount={shopFilters?.totalCount} />}
      toolbar={!hasNoBindings && toolbar}
      savedAt={query.fulfilledTimeStamp}
      testID="shop-screen"
    >
      <PagedList
        // New conditions start at the top.
        key={JSON.stringify(conditions)}
        query={query}
        renderItem={renderItem}
        keyExtractor={item => item.specId}
        numColumns={columnCount}
        columnWrapperStyle={columnCount > 1 ? styles.columns : undefined}
        skeleton={
          <SkeletonCards imageSize={60} lineCount={2}>
            <SkeletonBlock width={158} height={sizes.touchTarget} />
          </SkeletonCards>
        }
        empty={
          <ShopEmptyState
            isFiltered={isFiltered && !hasNoBindings}
            hasVariety={varietyId !== undefined}
            onClear={clearFilters}
          />
        }
        testID="shop-list"
      />
      <CartBar />
    </Screen>
  );
}
