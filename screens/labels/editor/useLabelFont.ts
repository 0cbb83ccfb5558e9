import { useCallback, useEffect, useState } from 'react';
import type { LabelFont } from '../../../domain/labels/font';
import { useDevice } from '../../../hooks/useDevice';
import {
  getLabelFont,
  getLoadedLabelFont,
} from '../../../services/printing/labelFont';

interface LabelFontState {
  font: LabelFont | undefined;
  hasFailed: boolean;
  retry(): void;
}

export function useLabelFont(): LabelFontState {
  const device = useDevice();
  const [font, setFont] = useState(() => getLoadedLabelFont(device));
  const [hasFailed, setHasFailed] = useState(false);
  const loadFont = useCallback(() => {
    setHasFailed(false);
    getLabelFont(device).then(setFont, () => setHasFailed(true));
  }, [device]);
  useEffect(loadFont, [loadFont]);
  return { font, hasFailed, retry: loadFont };
}
