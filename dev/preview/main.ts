/** The dev entry point: the real app in a browser, with stand-ins for the phone. */
import './app.css';
import './shell.css';

const isPanelEnabled =
  window.frameElement === null &&
  new URLSearchParams(location.search).get('panel') !== 'off' &&
  matchMedia('(min-width: 1200px) and (pointer: fine)').matches;

if (isPanelEnabled) {
  import('./shell').then(({ mountShell }) => mountShell());
} else {
  // A phone has its fonts before the first frame.
  const fonts = Array.from(document.fonts, font => font.load());
  Promise.all([import('./app'), Promise.allSettled(fonts)]).then(
    ([{ mountApp }]) => mountApp(),
  );
}
