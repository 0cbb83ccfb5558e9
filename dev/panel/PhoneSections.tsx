import type { PermissionName } from '../../services/device/permissions';
import { MAP_APP_SCHEMES } from '../standIns/links';
import { useObservable } from '../standIns/observable';
import type { SimulatedStatus } from '../standIns/permissions';
import type { PhoneStandIns } from '../standIns/phone';
import { CameraSection } from './CameraSection';
import { Choice, PanelSection, Toggle } from './controls';

interface SectionProps {
  phone: PhoneStandIns;
}

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['camera', 'Camera'],
  ['bluetooth', 'Bluetooth'],
  ['photoLibrary', 'Photo library'],
  ['notifications', 'Notifications'],
];

const STATUSES: SimulatedStatus[] = [
  'granted',
  'undetermined',
  'denied',
  'blocked',
  'unavailable',
];

export function PhoneSections({ phone }: SectionProps) {
  return (
    <>
      <PermissionsSection phone={phone} />
      <CameraSection camera={phone.camera} />
      <MapSection phone={phone} />
      <SharingSection phone={phone} />
      <NotificationsSection phone={phone} />
    </>
  );
}

function PermissionsSection({ phone: { permissions } }: SectionProps) {
  const statuses = useObservable(permissions.statuses);
  const { settingsOpenCount } = useObservable(permissions);
  return (
    <PanelSection title="Permissions">
      {PERMISSION_LABELS.map(([name, label]) => (
        <Choice
          key={name}
          label={label}
          value={statuses[name]}
          options={STATUSES}
          onChange={status => permissions.setStatus(name, status)}
        />
      ))}
      <p>Times the system settings were opened: {settingsOpenCount}</p>
    </PanelSection>
  );
}

function MapSection({ phone: { map, links } }: SectionProps) {
  const { hasToken, shouldFail } = useObservable(map);
  const { installedSchemes, openedUrls } = useObservable(links);

  function setInstalled(scheme: string, isInstalled: boolean): void {
    const otherSchemes = installedSchemes.filter(other => other !== scheme);
    links.updateState({
      installedSchemes: isInstalled ? [...otherSchemes, scheme] : otherSchemes,
    });
  }

  return (
    <PanelSection title="Map and links">
      <Toggle
        label="Map token set"
        value={hasToken}
        onChange={isOn => map.updateState({ hasToken: isOn })}
      />
      <Toggle
        label="Map fails to load"
        value={shouldFail}
        onChange={isOn => map.updateState({ shouldFail: isOn })}
      />
      {MAP_APP_SCHEMES.map(scheme => (
        <Toggle
          key={scheme}
          label={`An app handles ${scheme}:`}
          value={installedSchemes.includes(scheme)}
          onChange={isOn => setInstalled(scheme, isOn)}
        />
      ))}
      <p>Last opened: {openedUrls.at(-1) ?? 'nothing'}</p>
    </PanelSection>
  );
}

function SharingSection({ phone: { photoLibrary, sharing } }: SectionProps) {
  const photos = useObservable(photoLibrary);
  const { clipboardText, sharedFiles, shouldFail } = useObservable(sharing);
  const savedUrl = photos.savedUrls.at(-1);
  const file = sharedFiles.at(-1);
  return (
    <PanelSection title="Photos, sharing and clipboard">
      <Toggle
        label="Saving a photo fails"
        value={photos.shouldFail}
        onChange={isOn => photoLibrary.updateState({ shouldFail: isOn })}
      />
      <Toggle
        label="Sharing fails"
        value={shouldFail}
        onChange={isOn => sharing.updateState({ shouldFail: isOn })}
      />
      {savedUrl && <img src={savedUrl} alt="Last saved" width={120} />}
      {file && (
        <a
          download={file.fileName}
          href={`data:${file.mimeType},${encodeURIComponent(file.text)}`}
        >
          {file.fileName}
        </a>
      )}
      <p>Clipboard: {clipboardText || 'empty'}</p>
    </PanelSection>
  );
}

function NotificationsSection({ phone: { notifications } }: SectionProps) {
  const { shown } = useObservable(notifications);
  return (
    <PanelSection
      title={`Notification tray (${shown.length})`}
      isOpen={shown.length > 0}
    >
      {shown.length === 0 && (
        <p>Notifications appear here. Click one to tap it.</p>
      )}
      {shown.map(({ id, title, body }) => (
        <button key={id} onClick={() => notifications.pressNotification(id)}>
          {title}
          <p>{body}</p>
        </button>
      ))}
    </PanelSection>
  );
}
