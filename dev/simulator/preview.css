.preview {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
  background: #cfd8dc;
  font:
    14px system-ui,
    sans-serif;
}
.phone {
  position: relative;
  display: flex;
  flex: 1;
  min-height: 0;
  overflow: clip;
  user-select: none;
}
/* A hidden screen keeps its layout on a phone. With `display: none`, its lists would lose their scroll position. */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
.panel-toggle {
  height: 20px;
  padding: 0;
  border: 0;
  background: #023047;
  color: #8dc9e5;
  font-size: 12px;
  cursor: pointer;
}
.panel {
  display: none;
  grid-template-columns: auto minmax(0, 1fr);
  align-content: start;
  align-items: center;
  gap: 10px;
  padding: 16px;
  overflow: auto;
  background: #fafaf8;
}
.panel h2,
.panel p {
  grid-column: 1 / -1;
  margin: 0;
}
.panel [type='checkbox'] {
  justify-self: start;
}
.permission-backdrop {
  position: absolute;
  inset: 0;
  z-index: 9999;
  display: grid;
  place-items: center;
  background: #0008;
}
.permission-prompt {
  display: grid;
  gap: 8px;
  width: 260px;
  padding: 24px;
  border-radius: 24px;
  background: white;
  text-align: center;
}
.permission-prompt h2 {
  margin: 0 0 8px;
  font-size: 18px;
}
.permission-prompt button {
  height: 56px;
  border: 0;
  border-radius: 12px;
  background: #d8e2ff;
  font: inherit;
  cursor: pointer;
}
.shared-content {
  position: fixed;
  top: 24px;
  right: 8px;
  z-index: 10000;
  max-width: 300px;
  max-height: 40vh;
  overflow: hidden;
  padding: 12px;
  border-radius: 8px;
  background: #000d;
  color: white;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  pointer-events: none;
}

@media (width < 800px) {
  body > div:not(#root):has([aria-modal]) {
    position: fixed;
    inset: 20px 0 0;
    transform: translateY(0);
  }
  .panel-open .panel {
    display: grid;
    position: fixed;
    inset: 20px 0 0;
    z-index: 10000;
  }
}

@media (width >= 800px) {
  /* React Native for Web mounts each modal in its own child of the body. The transform confines it to the phone. */
  .phone,
  body > div:not(#root):has([aria-modal]) {
    position: fixed;
    top: 50%;
    left: calc(50% - 380px);
    width: 390px;
    height: min(844px, 100vh);
    overflow: clip;
    border-radius: 20px;
    transform: translateY(-50%);
  }
  .panel {
    display: grid;
    position: fixed;
    top: 50%;
    left: calc(50% + 34px);
    width: 314px;
    max-height: calc(100vh - 32px);
    border-radius: 10px;
    transform: translateY(-50%);
  }
  .panel-toggle {
    display: none;
  }
}

.maplibregl-marker {
  pointer-events: none;
}

.maplibregl-marker [role='button'] {
  cursor: pointer;
  pointer-events: auto;
}
