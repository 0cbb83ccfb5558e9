import type { StandIns } from '../standIns';
import { useObservable } from '../standIns/observable';
import { PanelSection, Toggle } from './controls';

function restartApp(): void {
  location.assign('/');
}

export function StorageSection({ storage }: Pick<StandIns, 'storage'>) {
  const { shouldFailWrites } = useObservable(storage);

  function reinstallApp(): void {
    // The app saves its slices once more as the page unloads.
    storage.updateState({ shouldFailWrites: true });
    localStorage.clear();
    restartApp();
  }

  return (
    <PanelSection title="App and storage">
      <Toggle
        label="Storage full"
        value={shouldFailWrites}
        onChange={isOn => storage.updateState({ shouldFailWrites: isOn })}
      />
      <button onClick={restartApp}>Restart the app</button>
      <button onClick={reinstallApp}>Erase its data and restart</button>
    </PanelSection>
  );
}
