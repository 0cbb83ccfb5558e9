import { useEffect, useReducer } from 'react';
import type { Bitmap } from '../../domain/labels/bitmap';
import type { SimulatedPrinter } from '../printer/simulatedPrinter';
import type { SimulatedTransport } from '../printer/simulatedTransport';
import { Choice, PanelSection, Toggle } from './controls';

const BLUETOOTH_STATES = ['on', 'off', 'unauthorized', 'unsupported'] as const;
const MTU_OPTIONS = [23, 185, 517];
const DISCONNECT_CHUNK = 5;
const PAPER_STYLE = { outline: '1px solid var(--border)' };

const TOGGLES = [
  ['isInRange', 'Can be found'],
  ['isCoverOpen', 'Cover open'],
  ['answersStatus', 'Answers status queries'],
] as const;

function drawBitmap(canvas: HTMLCanvasElement | null, bitmap: Bitmap): void {
  const context = canvas?.getContext('2d');
  if (!context) {
    return;
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, bitmap.width, bitmap.height);
  context.fillStyle = 'black';
  bitmap.data.forEach((byte, index) => {
    const left = (index % bitmap.bytesPerRow) * 8;
    const top = Math.floor(index / bitmap.bytesPerRow);
    [...byte.toString(2).padStart(8, '0')].forEach((bit, offset) => {
      if (bit === '1') {
        context.fillRect(left + offset, top, 1, 1);
      }
    });
  });
}

function PrinterControls({ printer }: { printer: SimulatedPrinter }) {
  const { options, labels, errors, isConnected } = printer;
  const label = labels[labels.length - 1];
  return (
    <>
      <strong>
        {options.name}: {isConnected ? 'connected' : 'idle'}
      </strong>
      {label && (
        <>
          <canvas
            aria-label="The last printed label"
            width={label.bitmap.width}
            height={label.bitmap.height}
            style={PAPER_STYLE}
            ref={canvas => drawBitmap(canvas, label.bitmap)}
          />
          <p>
            Job {labels.length}: {label.copies} × {label.bitmap.width} ×{' '}
            {label.bitmap.height} dots
          </p>
        </>
      )}
      {errors.length > 0 && (
        <p role="alert">
          Protocol errors: {errors.length}. Last: {errors[errors.length - 1]}
        </p>
      )}
      {TOGGLES.map(([name, title]) => (
        <Toggle
          key={name}
          label={title}
          value={options[name]}
          onChange={value => printer.configure({ [name]: value })}
        />
      ))}
      <Toggle
        label="Out of paper"
        value={options.remainingLabelCount === 0}
        onChange={isEmpty =>
          printer.configure({ remainingLabelCount: isEmpty ? 0 : Infinity })
        }
      />
      <Toggle
        label={`Disconnect at chunk ${DISCONNECT_CHUNK}`}
        value={options.disconnectAtChunk !== null}
        onChange={isSet =>
          printer.configure({
            disconnectAtChunk: isSet ? DISCONNECT_CHUNK : null,
          })
        }
      />
      {!isConnected && (
        <Choice
          label="MTU"
          value={options.mtu}
          options={MTU_OPTIONS}
          onChange={mtu => printer.configure({ mtu })}
        />
      )}
      <button onClick={() => printer.restart()}>Switch off and on</button>
    </>
  );
}

export function PrinterSection({
  transport,
}: {
  transport: SimulatedTransport;
}) {
  const [, render] = useReducer((count: number) => count + 1, 0);
  useEffect(() => transport.subscribe(render), [transport]);
  const hasConnection = transport.printers.some(printer => printer.isConnected);
  return (
    <PanelSection title="Label printers" isOpen={hasConnection}>
      <Choice
        label="Bluetooth"
        value={transport.getState()}
        options={BLUETOOTH_STATES}
        onChange={transport.setState}
      />
      {transport.printers.map(printer => (
        <PrinterControls key={printer.options.id} printer={printer} />
      ))}
    </PanelSection>
  );
}
