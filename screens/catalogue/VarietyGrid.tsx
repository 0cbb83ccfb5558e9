import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { PagedList } from '../../components/states/PagedList';
import type { PagedQueryState } from '../../components/states/queryState';
import type { VarietySummary } from '../../services/api/generated';
import { spacing } from '../../theme';
import { PatentedChip } from './PatentedChip';
import { PictureTile, SkeletonTiles, useTileColumns } from './PictureTile';

const PICTURE_RATIO = 8 / 7;

interface VarietyGridProps {
  query: PagedQueryState<VarietySummary>;
  empty: ReactElement;
}

export function VarietyGrid({ query, empty }: VarietyGridProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { columnCount } = useTileColumns();
  return (
    <PagedList
      query={query}
      skeleton={<SkeletonTiles aspectRatio={PICTURE_RATIO} />}
      empty={empty}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      keyExtractor={variety => variety.id}
      renderItem={({ item: variety }) => (
        <PictureTile
          imagePath={variety.thumbnailUrl}
          aspectRatio={PICTURE_RATIO}
          title={variety.name}
          caption={variety.colour}
          badge={variety.patented && <PatentedChip />}
          onPress={() =>
            navigation.navigate('Variety', { varietyId: variety.id })
          }
          testID="variety-card"
        />
      )}
      testID="variety-grid"
    />
  );
}

const useStyles = makeStyles({ row: { gap: spacing.md } });
