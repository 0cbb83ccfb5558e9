import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { RemoteImage } from '../../components/RemoteImage';
import { SkeletonBlock } from '../../components/states/skeletons';
import { Touchable } from '../../components/Touchable';
import type { SeriesRead } from '../../services/api/generated';
import { darkPalette, radii, spacing } from '../../theme';
import {
  PictureTile,
  SkeletonTiles,
  TileRows,
  useTileColumns,
} from './PictureTile';

const TILE_RATIO = 5 / 3;
const BANNER_HEIGHT_PER_COLUMN = 45;
const BANNER_BASE_HEIGHT = 80;

function useBannerHeight(): number {
  return (
    BANNER_BASE_HEIGHT + BANNER_HEIGHT_PER_COLUMN * useTileColumns().columnCount
  );
}

/** The first series as a banner, and the others as tiles. */
export function SeriesCards({
  series,
}: {
  series: SeriesRead[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [first, ...others] = series.map(
    ({ id, name, coverUrl, varietyCount }) => ({
      id,
      card: {
        imagePath: coverUrl,
        title: name,
        caption: t('catalogue.varietyCount', { count: varietyCount }),
        onPress: () =>
          navigation.navigate('Tabs', {
            screen: 'CatalogueTab',
            params: { screen: 'Series', params: { seriesId: id, name } },
          }),
      },
    }),
  );
  return (
    <>
      {first && <SeriesBanner {...first.card} />}
      <TileRows>
        {others.map(({ id, card }) => (
          <PictureTile
            key={id}
            aspectRatio={TILE_RATIO}
            testID="series-card"
            {...card}
          />
        ))}
      </TileRows>
    </>
  );
}

export function SeriesCardsSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={useBannerHeight()} />
      <SkeletonTiles aspectRatio={TILE_RATIO} />
    </>
  );
}

interface SeriesBannerProps {
  imagePath: string | null;
  title: string;
  caption: string;
  onPress(): void;
}

function SeriesBanner({
  imagePath,
  title,
  caption,
  onPress,
}: SeriesBannerProps): ReactElement {
  const styles = useStyles();
  const gradientId = useId();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.banner, { minHeight: useBannerHeight() }]}
      testID="series-card"
    >
      <RemoteImage path={imagePath} style={StyleSheet.absoluteFill} />
      <View>
        <Svg
          aria-hidden
          width="100%"
          height="100%"
          style={StyleSheet.absoluteFill}
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop
                offset="0"
                stopColor={darkPalette.onPrimary}
                stopOpacity={0}
              />
              <Stop
                offset="0.55"
                stopColor={darkPalette.onPrimary}
                stopOpacity={0.68}
              />
              <Stop
                offset="1"
                stopColor={darkPalette.onPrimary}
                stopOpacity={0.9}
              />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
        <View style={styles.text}>
          <AppText variant="heading" color="onInverseSurface" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="onInverseSurface">
            {caption}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles({
  banner: {
    justifyContent: 'flex-end',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  text: { paddingHorizontal: 14, paddingTop: 48, paddingBottom: spacing.md },
});
