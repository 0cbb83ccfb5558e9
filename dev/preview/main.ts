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
  import('./app').then(({ mountApp }) => mountApp());
}
