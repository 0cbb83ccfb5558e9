import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  View,
  type FlatListProps,
} from 'react-native';
import { useColors } from '../../hooks/useColors';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { getPageItems } from '../../services/api/paging';
import { layout } from '../../styles/layout';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { QueryFallback, StaleDataNotice } from './QueryFallback';
import { isNotFound, type PagedQueryState } from './queryState';

interface PagedListProps<Item> extends Pick<
  FlatListProps<Item>,
  | 'renderItem'
  | 'keyExtractor'
  | 'numColumns'
  | 'columnWrapperStyle'
  | 'contentContainerStyle'
  | 'extraData'
  | 'testID'
> {
  query: PagedQueryState<Item>;
  skeleton: ReactNode;
  /** A `StateMessage`, or a `NoMatchMessage` while a filter is set. */
  empty: ReactElement;
  /** Scrolls with the items. */
  header?: ReactNode;
}

/** An infinite query as a virtualised list, with every loading and failure state. */
export function PagedList<Item>({
  query,
  skeleton,
  empty,
  header,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(query.refetch);
  const isOffline = useIsOffline();
  const { currentData } = query;
  const items = useMemo(() => getPageItems(currentData), [currentData]);
  if (currentData === undefined || isNotFound(query)) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }

  const isStale = query.isError && !query.isFetchNextPageError && !isOffline;
  const canFetchNextPage =
    query.hasNextPage && !query.isFetching && !query.isError;
  return (
    <FlatList
      key={listProps.numColumns}
      data={items}
      tabIndex={0}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      removeClippedSubviews={false}
      initialNumToRender={8}
      windowSize={9}
      onEndReachedThreshold={2}
      onEndReached={canFetchNextPage ? () => query.fetchNextPage() : undefined}
      contentContainerStyle={[
        layout.contentWidth,
        layout.scrollContent,
        contentContainerStyle,
      ]}
      ListHeaderComponent={
        header || isStale ? (
          <View style={layout.stack}>
            {isStale && <StaleDataNotice query={query} />}
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={empty}
      ListFooterComponent={
        query.hasNextPage ? <NextPageStatus query={query} /> : null
      }
      {...listProps}
    />
  );
}

function NextPageStatus({
  query,
}: {
  query: PagedQueryState<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  if (!query.isError) {
    return (
      <ActivityIndicator
        aria-label={t('states.loading')}
        color={colors.primary}
      />
    );
  }
  return (
    <View style={layout.spread}>
      <AppText variant="caption" color="muted">
        {t('states.loadMoreFailed')}
      </AppText>
      <Button
        title={t('common.retry')}
        variant="link"
        onPress={query.fetchNextPage}
        testID="retry-next-page"
      />
    </View>
  );
}
