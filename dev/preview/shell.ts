/** Loads this page again in a phone-sized frame, which confines sheets and dialogs. The framed page fills `#panel`. */
export function mountShell(): void {
  const frame = Object.assign(document.createElement('iframe'), {
    className: 'phone',
    title: 'Lanyuan',
    src: location.href,
  });
  const panel = Object.assign(document.createElement('aside'), { id: 'panel' });
  document.body.className = 'shell';
  document.body.replaceChildren(frame, panel);
}
