import type { NetworkStandIn } from '../standIns/network';
import { useObservable } from '../standIns/observable';
import { Choice, PanelSection, Toggle } from './controls';

export function NetworkSection({ network }: { network: NetworkStandIn }) {
  const state = useObservable(network);
  return (
    <PanelSection title="Network" isOpen>
      <Toggle
        label="Airplane mode"
        value={!state.isConnected}
        onChange={isOn => network.updateState({ isConnected: !isOn })}
      />
      <Toggle
        label="Server unreachable"
        value={!state.isServerReachable}
        onChange={isOn => network.updateState({ isServerReachable: !isOn })}
      />
      <Toggle
        label="Drop responses"
        value={state.shouldDropResponses}
        onChange={shouldDropResponses =>
          network.updateState({ shouldDropResponses })
        }
      />
      <Choice
        label="Latency (ms)"
        value={state.latencyMs}
        options={[0, 500, 3000]}
        onChange={latencyMs => network.updateState({ latencyMs })}
      />
    </PanelSection>
  );
}
