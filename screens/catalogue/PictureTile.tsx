import { makeStyles } from '@rneui/themed';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RemoteImage } from '../../components/RemoteImage';
import { SkeletonBlock } from '../../components/states/skeletons';
import { useColumns, type Columns } from '../../hooks/useColumns';
import { spacing } from '../../theme';

const MIN_TILE_WIDTH = 136;

export function useTileColumns(): Columns {
  return useColumns(MIN_TILE_WIDTH);
}

interface PictureTileProps {
  imagePath: string | null;
  aspectRatio: number;
  title: string;
  caption: string;
  /** Shown over the picture's top left corner. */
  badge?: ReactNode;
  onPress(): void;
  testID: string;
}

/** A series or a variety, one grid column wide. */
export function PictureTile({
  imagePath,
  aspectRatio,
  title,
  caption,
  badge,
  onPress,
  testID,
}: PictureTileProps): ReactElement {
  const styles = useStyles();
  const width = Math.floor(useTileColumns().columnWidth);
  return (
    <Card onPress={onPress} style={[styles.tile, { width }]} testID={testID}>
      <RemoteImage path={imagePath} style={{ aspectRatio }} />
      <View style={styles.text}>
        <AppText variant="subheading" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="muted" numberOfLines={2}>
          {caption}
        </AppText>
      </View>
      {badge ? <View style={styles.badge}>{badge}</View> : null}
    </Card>
  );
}

/** Wraps a few tiles into rows. A long list uses `VarietyGrid`, which is virtualised. */
export function TileRows({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().rows}>{children}</View>;
}

export function SkeletonTiles({
  aspectRatio,
}: Pick<PictureTileProps, 'aspectRatio'>): ReactElement {
  const styles = useStyles();
  const { columnCount, columnWidth } = useTileColumns();
  return (
    <TileRows>
      {Array.from({ length: columnCount * 3 }, (_tile, index) => (
        <Card
          key={index}
          style={[styles.tile, { width: Math.floor(columnWidth) }]}
        >
          <SkeletonBlock
            height={columnWidth / aspectRatio}
            style={styles.square}
          />
          <View style={[styles.text, styles.skeletonText]}>
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="45%" />
          </View>
        </Card>
      ))}
    </TileRows>
  );
}

const useStyles = makeStyles({
  rows: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { padding: 0, gap: 0, overflow: 'hidden' },
  text: { paddingHorizontal: spacing.sm, paddingVertical: 10 },
  skeletonText: { gap: spacing.sm, paddingVertical: spacing.md },
  square: { borderRadius: 0 },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'flex-start',
  },
});
