import { makeStyles } from '@rneui/themed';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconAction } from '../../components/IconAction';
import { RemoteImage } from '../../components/RemoteImage';
import { StatusChip } from '../../components/StatusChip';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../styles/layout';
import { darkPalette, sizes, spacing } from '../../theme';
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
      <View style={styles.position}>
        <StatusChip
          label={`${index + 1} / ${paths.length}`}
          tone="primary"
          testID="gallery-position"
        />
      </View>
      {isFullScreen && (
        <FullScreenGallery
          name={name}
          paths={paths}
          index={index}
          onIndexChange={setIndex}
          describePicture={describePicture}
          onClose={() => setIsFullScreen(false)}
        />
      )}
    </View>
  );
}

interface FullScreenGalleryProps extends GalleryProps {
  index: number;
  onIndexChange(index: number): void;
  describePicture(index: number): string;
  onClose(): void;
}

function FullScreenGallery({
  name,
  paths,
  index,
  onIndexChange,
  describePicture,
  onClose,
}: FullScreenGalleryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      aria-label={name}
    >
      <StatusBar barStyle="light-content" />
      <View
        style={[layout.fill, styles.backdrop, padding]}
        testID="full-screen-gallery"
      >
        <View style={[layout.row, styles.bar]}>
          <IconAction
            icon="close"
            color="onInverseSurface"
            label={t('catalogue.variety.closeGallery')}
            onPress={onClose}
            testID="gallery-close"
          />
          <AppText
            variant="heading"
            color="onInverseSurface"
            numberOfLines={1}
            style={layout.fill}
          >
            {name}
          </AppText>
        </View>
        <PicturePager
          paths={paths}
          index={index}
          onIndexChange={onIndexChange}
          renderPicture={(path, pictureIndex) => (
            <RemoteImage
              path={path}
              label={describePicture(pictureIndex)}
              resizeMode="contain"
              style={[layout.fill, styles.backdrop]}
            />
          )}
          testID="full-screen-pager"
        />
        <View style={[layout.row, styles.bar]}>
          <IconAction
            icon="chevron-back"
            color="onInverseSurface"
            label={t('catalogue.variety.previousPicture')}
            disabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
            testID="gallery-previous"
          />
          <AppText
            variant="label"
            color="onInverseSurface"
            testID="full-screen-position"
          >
            {index + 1} / {paths.length}
          </AppText>
          <IconAction
            icon="chevron-forward"
            color="onInverseSurface"
            label={t('catalogue.variety.nextPicture')}
            disabled={index === paths.length - 1}
            onPress={() => onIndexChange(index + 1)}
            testID="gallery-next"
          />
        </View>
      </View>
    </Modal>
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
  backdrop: { backgroundColor: darkPalette.background },
  bar: { justifyContent: 'center', padding: spacing.sm },
});
