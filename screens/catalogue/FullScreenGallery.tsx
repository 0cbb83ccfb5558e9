import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconAction } from '../../components/IconAction';
import { RemoteImage } from '../../components/RemoteImage';
import { layout } from '../../styles/layout';
import { darkPalette, spacing } from '../../theme';
import { PicturePager } from './PicturePager';

interface FullScreenGalleryProps {
  name: string;
  paths: string[];
  index: number;
  onIndexChange(index: number): void;
  describePicture(index: number): string;
  onClose(): void;
}

export function FullScreenGallery({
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
  backdrop: { backgroundColor: darkPalette.background },
  bar: { justifyContent: 'center', padding: spacing.sm },
});
