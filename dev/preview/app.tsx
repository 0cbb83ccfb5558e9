import axios from 'axios';
import { useMemo } from 'react';
import { createRoot } from 'react-dom/client';
import App from '../../App';
import labelFontUrl from '../../assets/labels/NotoSansSC-Medium.ttf?url';
import { createSocketPushService } from '../../services/push/socketPushService';
import { Panel } from '../panel/Panel';
import {
  createStandInDevice,
  createStandIns,
  type StandIns,
} from '../standIns';
import { FrameArticleView } from '../standIns/FrameArticleView';
import { useObservable } from '../standIns/observable';
import { simulateFontScale } from './fontScale';
import type { PreviewOptions } from './handle';
import { SystemBars } from './SystemBars';

interface PreviewProps {
  standIns: StandIns;
  apiUrl: string;
  hasSystemBars: boolean;
}

function createBrowserDevice(standIns: StandIns, apiUrl: string) {
  return createStandInDevice(standIns, {
    apiUrl,
    getLanguageTags: () => [...navigator.languages],
    createUuid: () => crypto.randomUUID(),
    loadLabelFont: async () => (await fetch(labelFontUrl)).arrayBuffer(),
    ArticleView: FrameArticleView,
  });
}

function Preview({ standIns, apiUrl, hasSystemBars }: PreviewProps) {
  const { hasToken } = useObservable(standIns.map);
  const device = useMemo(
    () => createBrowserDevice(standIns, apiUrl),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- hasToken decides device.MapPreview
    [standIns, apiUrl, hasToken],
  );
  return (
    <>
      <App device={device} />
      {hasSystemBars && <SystemBars />}
    </>
  );
}

export function mountApp(): void {
  const panelElement = window.parent.document.getElementById('panel');
  const {
    apiUrl = 'http://localhost:8000',
    fontScale = 1,
    hasSystemBars = panelElement !== null,
    isManualStart = false,
  }: PreviewOptions = window.previewOptions ?? {};

  const standIns = createStandIns({
    storageBackend: localStorage,
    upstreamPush: createSocketPushService(apiUrl),
  });
  axios.defaults.adapter = standIns.network.wrapAdapter(
    axios.getAdapter('xhr'),
  );
  document.documentElement.lang = navigator.language;
  document.body.classList.toggle('has-system-bars', hasSystemBars);
  simulateFontScale(fontScale);

  function startApp(): void {
    createRoot(document.getElementById('root')!).render(
      <Preview
        standIns={standIns}
        apiUrl={apiUrl}
        hasSystemBars={hasSystemBars}
      />,
    );
  }

  window.preview = { standIns, startApp };
  if (!isManualStart) {
    startApp();
  }
  if (panelElement) {
    // A reload of the frame alone leaves the previous panel behind.
    const container = document.createElement('div');
    panelElement.replaceChildren(container);
    createRoot(container).render(<Panel standIns={standIns} apiUrl={apiUrl} />);
  }
}
