import { makeStyles, useTheme } from '@rneui/themed';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { showToast } from '../../components/toast';
import { useDevice } from '../../hooks/useDevice';
import type { ContactRead } from '../../services/api/generated';
import { useAppSelector } from '../../store/hooks';
import { selectConsent } from '../../store/preferences';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../theme';
import { useReviewConsent } from '../legal/useReviewConsent';
import { NavigateButton } from './NavigateButton';

/** The address, below a map when the build has one and the user has consented to it. */
export function AddressCard({
  contact,
}: {
  contact: ContactRead;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mode } = useTheme().theme;
  const { MapPreview, sharing } = useDevice();
  const hasConsent = useAppSelector(selectConsent) === 'granted';
  const reviewConsent = useReviewConsent();
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const handleMapError = useCallback(() => setHasMapFailed(true), []);

  const copyAddress = (): void => {
    sharing.copyText(contact.addressText);
    showToast({ message: t('franchise.contact.addressCopied') });
  };

  return (
    <Card style={styles.card} testID="contact-address">
      {MapPreview && hasConsent && !hasMapFailed && (
        <View
          accessible
          role="img"
          aria-label={t('franchise.contact.map')}
          style={styles.map}
          testID="contact-map"
        >
          <MapPreview
            latitude={contact.lat}
            longitude={contact.lng}
            isDark={mode === 'dark'}
            onError={handleMapError}
          />
        </View>
      )}
      <View style={layout.row}>
        <IconBadge icon="location-outline" />
        <View style={layout.fill}>
          <AppText variant="caption" color="muted">
            {t('franchise.contact.address')}
          </AppText>
          <AppText variant="subheading" selectable>
            {contact.addressText}
          </AppText>
        </View>
      </View>
      <View style={layout.buttonRow}>
        <Button
          title={t('common.copy')}
          accessibilityLabel={t('franchise.contact.copyAddress')}
          icon="copy-outline"
          variant="secondary"
          compact
          grow
          onPress={copyAddress}
          testID="contact-copy"
        />
        <NavigateButton
          destination={{
            name: t('appName'),
            lat: contact.lat,
            lng: contact.lng,
          }}
        />
      </View>
      {MapPreview && !hasConsent && (
        <Button
          title={t('franchise.contact.mapConsent')}
          icon="map-outline"
          variant="link"
          onPress={reviewConsent}
          testID="contact-show-map"
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: spacing.md },
  map: {
    height: 180,
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
}));
