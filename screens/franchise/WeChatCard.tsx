import { makeStyles } from '@rneui/themed';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RemoteImage } from '../../components/RemoteImage';
import { showToast } from '../../components/toast';
import { useDevice } from '../../hooks/useDevice';
import { useRequestPermission } from '../../hooks/useRequestPermission';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../theme';

export function WeChatCard({ qrPath }: { qrPath: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { apiUrl, permissions, photoLibrary } = useDevice();
  const requestPhotoAccess = useRequestPermission('photoLibrary');
  const [isSaving, setIsSaving] = useState(false);

  const saveQr = async (): Promise<void> => {
    setIsSaving(true);
    try {
      const status = await requestPhotoAccess();
      if (status === 'granted') {
        await photoLibrary.saveImage(apiUrl + qrPath);
        showToast({ message: t('franchise.contact.qrSaved') });
      } else if (status !== 'cancelled') {
        showToast({
          tone: 'error',
          message: t('franchise.contact.photosDenied'),
          action: {
            label: t('common.openSettings'),
            onPress: permissions.openSettings,
          },
        });
      }
    } catch {
      showToast({ tone: 'error', message: t('franchise.contact.qrFailed') });
    } finally {
      setIsSaving(false);
    }
  };

  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <RemoteImage
          path={qrPath}
          label={t('franchise.contact.wechatQr')}
          resizeMode="contain"
          style={styles.qr}
        />
        <View style={[layout.fill, layout.tightStack]}>
          <AppText variant="heading" role="heading">
            {t('franchise.contact.wechat')}
          </AppText>
          <AppText variant="caption" color="muted">
            {t('franchise.contact.wechatHint')}
          </AppText>
        </View>
      </View>
      <Button
        title={t('franchise.contact.saveQr')}
        icon="download-outline"
        variant="secondary"
        compact
        loading={isSaving}
        onPress={saveQr}
        testID="contact-save-qr"
      />
    </Card>
  );
}

const useStyles = makeStyles({
  card: { gap: spacing.md },
  qr: { width: 124, height: 124, borderRadius: radii.control },
});
