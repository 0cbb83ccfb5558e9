@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone has overlay scroll indicators and draws no focus ring. */
body:not(.shell) * {
  scrollbar-width: none;
  outline: none;
}

.has-system-bars {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
.has-system-bars > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 30px;
  font: 15px Inter-SemiBold;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
