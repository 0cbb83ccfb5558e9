import { useState } from 'react';
import cupCodes from '../cup-codes.json';
import type { CameraStandIn } from '../standIns/camera';
import { useObservable } from '../standIns/observable';
import { PanelSection, TextEntry, Toggle } from './controls';

/** A real camera reports a code in every frame for as long as it is in view. */
const FRAME_COUNT = 30;

export function CameraSection({ camera }: { camera: CameraStandIn }) {
  const { isActive, isTorchOn, shouldFail } = useObservable(camera);
  const [text, setText] = useState('');
  return (
    <PanelSection title="Camera">
      <p>
        {isActive
          ? `Scanning, torch ${isTorchOn ? 'on' : 'off'}. Each code is reported ${FRAME_COUNT} times.`
          : 'The camera is off. Open Verify to start it.'}
      </p>
      {cupCodes.map(({ code, description }) => (
        <button
          key={code}
          disabled={!isActive}
          onClick={() => camera.emitScan(code, FRAME_COUNT)}
        >
          {code}
          <p>{description}</p>
        </button>
      ))}
      <TextEntry label="Other QR text" value={text} onChange={setText} />
      <button
        disabled={!isActive || text === ''}
        onClick={() => camera.emitScan(text, FRAME_COUNT)}
      >
        Scan this text
      </button>
      <Toggle
        label="Camera fails"
        value={shouldFail}
        onChange={isOn => camera.updateState({ shouldFail: isOn })}
      />
    </PanelSection>
  );
}
