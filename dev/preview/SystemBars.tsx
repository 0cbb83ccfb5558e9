import { createPortal } from 'react-dom';

/** A status bar and home indicator over the simulated safe-area insets. */
export function SystemBars() {
  return createPortal(
    <div aria-hidden>
      <div className="status-bar">
        <span>9:41</span>
        <svg width="52" height="12" fill="currentColor">
          <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3zM50 4h2v4h-2z" />
          <rect x="26" width="23" height="12" rx="3.5" />
        </svg>
      </div>
      <div className="home-indicator" />
    </div>,
    document.body,
  );
}
