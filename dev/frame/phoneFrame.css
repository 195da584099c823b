.frame-page {
  display: grid;
  flex: 1;
  grid-template: 100vh / 414px minmax(0, 360px);
  gap: clamp(0px, 100vw - 800px, 56px);
  align-items: center;
  justify-content: center;
  overflow: hidden;
  background: radial-gradient(circle at 40% 30%, #18222d, #08090b 70%);
  color: #f2f2f2;
  font:
    13px Inter_400Regular,
    system-ui,
    sans-serif;
}

.phone {
  position: relative;
  align-self: unsafe center;
  overflow: hidden;
  border: 12px solid #000;
  border-radius: 60px;
  box-shadow:
    0 0 0 2px #3a3d42,
    0 30px 80px #000;
}

.phone iframe {
  display: block;
  width: 390px;
  height: 844px;
  border: 0;
  clip-path: inset(0 round 48px);
}

/* The camera cutout and the home indicator. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  border-radius: 99px;
  transform: translateX(-50%);
  pointer-events: none;
}

.phone::before {
  top: 10px;
  width: 110px;
  height: 31px;
  background: #000;
}

.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #fff;
}

.phone-status-bar {
  position: absolute;
  inset: 4px 0 auto;
  display: flex;
  justify-content: space-between;
  font:
    16px Inter_600SemiBold,
    system-ui,
    sans-serif;
  pointer-events: none;
}

.phone-status-bar > span {
  display: flex;
  gap: 6px;
  align-items: center;
  justify-content: center;
  width: 140px;
  height: 43px;
}

.control-panel {
  display: grid;
  gap: 10px;
  box-sizing: border-box;
  max-height: 100vh;
  padding: 16px 8px;
  overflow-y: auto;
}

.control-panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 14px;
  border: 1px solid #2a2d31;
  border-radius: 14px;
  background: #15171a;
}

.control-panel h2,
.control-panel p {
  margin: 0;
  color: #a3a3a3;
}

.control-panel h2 {
  font-size: 11px;
  font-weight: normal;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.control-panel code {
  color: #f2f2f2;
  font: inherit;
  cursor: text;
  user-select: all;
}

.control-panel button,
.control-panel select {
  min-width: 0;
  padding: 8px;
  border: 0;
  border-radius: 8px;
  background: #2a2d31;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.control-panel button:active {
  opacity: 0.7;
}

.login-row {
  display: flex;
  justify-content: space-between;
}

.control-row {
  display: grid;
  grid-template-columns: 96px minmax(0, 1fr);
  align-items: center;
}

.action-row,
.option-group {
  display: flex;
  gap: 8px;
}

.action-row > *,
.option-group > * {
  flex: 1 1 auto;
}

.action-row button {
  flex-shrink: 0;
}

.option-group {
  gap: 2px;
}

.control-panel .option-group button {
  padding: 7px 0;
  font-size: 12px;
}

.control-panel [aria-checked='true'] {
  background: #4facfe;
  color: #04121f;
}
