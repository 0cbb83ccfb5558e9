import { makeStyles } from '@rneui/themed';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { RemoteImage } from '../../components/RemoteImage';
import { StatusChip } from '../../components/StatusChip';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../styles/layout';
import { sizes, spacing } from '../../theme';
import { FullScreenGallery } from './FullScreenGallery';
import { PicturePager } from './PicturePager';

const PICTURE_RATIO = 4 / 3;
const MAX_SHARE_OF_WINDOW_HEIGHT = 0.5;

interface GalleryProps {
  name: string;
  paths: string[];
}

/** A variety's pictures, from edge to edge. A tap opens them full screen. */
export function Gallery({ name, paths }: GalleryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const viewport = useWindowDimensions();
  const [index, setIndex] = useState(0);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const height = Math.min(
    Math.min(viewport.width, sizes.contentWidth) / PICTURE_RATIO,
    viewport.height * MAX_SHARE_OF_WINDOW_HEIGHT,
  );
  const describePicture = (pictureIndex: number): string =>
    t('catalogue.variety.picture', {
      name,
      position: pictureIndex + 1,
      total: paths.length,
    });

  if (paths.length === 0) {
    return <RemoteImage path={null} style={[styles.gallery, { height }]} />;
  }
  return (
    <View style={[styles.gallery, { height }]}>
      {/* One pager at a time, so that only one reports the index. */}
      {isFullScreen ? (
        <FullScreenGallery
          name={name}
          paths={paths}
          index={index}
          onIndexChange={setIndex}
          describePicture={describePicture}
          onClose={() => setIsFullScreen(false)}
        />
      ) : (
        <PicturePager
          paths={paths}
          index={index}
          onIndexChange={setIndex}
          renderPicture={(path, pictureIndex) => (
            <Touchable
              aria-label={describePicture(pictureIndex)}
              accessibilityHint={t('catalogue.variety.openPicture')}
              onPress={() => setIsFullScreen(true)}
              style={layout.fill}
              testID={`gallery-picture-${pictureIndex}`}
            >
              <RemoteImage path={path} style={layout.fill} />
            </Touchable>
          )}
          testID="gallery"
        />
      )}
      <View style={styles.position}>
        <StatusChip
          label={`${index + 1} / ${paths.length}`}
          tone="primary"
          testID="gallery-position"
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles({
  gallery: { marginHorizontal: -spacing.lg, marginTop: -spacing.xs },
  position: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    pointerEvents: 'none',
  },
});
