import { useEffect } from 'react';
import type { MapPreviewProps } from '../../services/device/map';
import { MapScene } from './MapScene';
import { createObservable, useObservable } from './observable';

export function createMapStandIn() {
  const state = createObservable({ hasToken: true, shouldFail: false });

  function MapPreview({ isDark, onError }: MapPreviewProps) {
    const { shouldFail } = useObservable(state);

    useEffect(() => {
      if (shouldFail) {
        onError();
      }
    }, [shouldFail, onError]);

    return <MapScene isDark={isDark} />;
  }

  /** Returns the value of `Device.MapPreview`, which is null without a token. */
  function getMapPreview() {
    return state.getState().hasToken ? MapPreview : null;
  }

  return { ...state, getMapPreview };
}
