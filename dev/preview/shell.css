.shell {
  --accent: light-dark(#6b2456, #e9b3d6);
  --border: light-dark(#e8e2de, #322d33);
  --muted: light-dark(#6b6269, #aaa1a8);
  --surface: light-dark(#ffffff, #1d1a1e);

  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  color-scheme: light dark;
  background: light-dark(#ece7e3, #0b0a0c);
  color: light-dark(#211c20, #f3eff2);
  font:
    13px/1.45 Inter-Regular,
    sans-serif;
}

.phone,
#panel {
  height: min(844px, 100vh - 44px);
}

.phone {
  width: 390px;
  border: 10px solid #2a262a;
  border-radius: 52px;
  box-shadow: 0 24px 60px #0003;
}

#panel {
  width: 330px;
  overflow-y: auto;
  scrollbar-width: thin;
  accent-color: var(--accent);

  h1 {
    margin: 0;
    font: 17px Manrope-Bold;
  }

  p {
    margin: 0;
    color: var(--muted);
    overflow-wrap: anywhere;
  }

  details {
    margin-top: 8px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--surface);
  }

  summary {
    padding: 10px 12px;
    font: 14px Manrope-Bold;
    cursor: pointer;
  }

  .section-body {
    display: grid;
    gap: 8px;
    padding: 0 12px 12px;
  }

  .control {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }

  button,
  select,
  input:not([type='checkbox']) {
    min-width: 0;
    padding: 6px 10px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: var(--surface);
    color: inherit;
    font: inherit;
  }

  button:enabled {
    color: var(--accent);
    cursor: pointer;
  }

  button:disabled {
    opacity: 0.5;
  }

  img,
  canvas {
    max-width: 100%;
  }
}
