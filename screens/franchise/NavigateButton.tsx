import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { MenuRow } from '../../components/MenuRow';
import { Sheet } from '../../components/sheets/Sheet';
import { showToast } from '../../components/toast';
import {
  buildMapLinks,
  type Destination,
  type MapLink,
} from '../../domain/mapLinks';
import { useDevice } from '../../hooks/useDevice';

/** Offers the map apps that are installed, and a map in the browser. */
export function NavigateButton({
  destination,
}: {
  destination: Destination;
}): ReactElement {
  const { t } = useTranslation();
  const { links, platform } = useDevice();
  const [offeredLinks, setOfferedLinks] = useState<MapLink[]>();

  const offerLinks = async (): Promise<void> => {
    const mapLinks = buildMapLinks(destination, platform);
    const canOpen = await Promise.all(
      mapLinks.map(({ url }) => links.canOpenUrl(url).catch(() => false)),
    );
    setOfferedLinks(
      mapLinks.filter(({ app }, index) => canOpen[index] || app === 'browser'),
    );
  };
  const openLink = (url: string): void => {
    setOfferedLinks(undefined);
    links.openUrl(url).catch(() =>
      showToast({
        tone: 'error',
        message: t('franchise.contact.navigateFailed'),
      }),
    );
  };

  return (
    <>
      <Button
        title={t('franchise.contact.navigate')}
        icon="navigate-outline"
        compact
        grow
        onPress={offerLinks}
        testID="contact-navigate"
      />
      <Sheet
        visible={offeredLinks !== undefined}
        title={t('franchise.contact.navigateWith')}
        onClose={() => setOfferedLinks(undefined)}
        testID="map-apps"
      >
        <View>
          {offeredLinks?.map(({ app, url }) => (
            <MenuRow
              key={app}
              icon={
                app === 'browser' ? 'globe-outline' : 'navigate-circle-outline'
              }
              title={t(`franchise.contact.mapApps.${app}`)}
              onPress={() => openLink(url)}
              testID={`map-app-${app}`}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
