.system-picker {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: none;
  height: calc(100% - var(--safe-area-top) - 10px);
  max-height: none;
  margin: auto 0 0;
  padding: 0;
  border: 0;
  border-radius: 14px 14px 0 0;
  background: #1c1c1e;
  color: #fff;
  font:
    17px -apple-system,
    Inter_400Regular,
    system-ui,
    sans-serif;
}

.system-picker::backdrop {
  background: rgb(0 0 0 / 60%);
}

.system-picker button,
.system-picker label {
  padding: 0;
  border: 0;
  background: none;
  color: #409cff;
  font: inherit;
  cursor: pointer;
}

.system-picker button:disabled {
  color: #636366;
  cursor: default;
}

.system-picker header {
  display: grid;
  grid-template-columns: 80px 1fr 80px;
  height: 56px;
  padding: 0 16px;
}

.system-picker header button:first-child {
  text-align: start;
}

.system-picker header button:last-child {
  font-weight: 600;
  text-align: end;
}

.system-picker h1 {
  margin: auto;
  font-size: 17px;
  font-weight: 600;
}

.system-picker-grid {
  display: grid;
  flex: 1;
  grid-auto-rows: 33vw;
  grid-template-columns: repeat(3, 1fr);
  gap: 2px;
  overflow-y: auto;
}

.system-picker .system-picker-grid button {
  position: relative;
  overflow: hidden;
  background: #2c2c2e;
}

.system-picker-grid img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.system-picker-grid span {
  position: absolute;
  bottom: 5px;
  left: 7px;
  color: #fff;
  font-size: 12px;
  font-weight: 600;
  text-shadow: 0 0 4px #000;
}

.system-picker-grid [aria-checked='true'] img {
  opacity: 0.65;
}

.system-picker-grid [aria-checked='true']::after {
  content: '✓';
  position: absolute;
  right: 5px;
  bottom: 5px;
  width: 21px;
  border: 1.5px solid #fff;
  border-radius: 50%;
  background: #0a84ff;
  color: #fff;
  font-size: 13px;
  line-height: 21px;
}

.system-picker footer {
  display: flex;
  justify-content: space-between;
  padding: 14px 16px calc(14px + var(--safe-area-bottom));
  color: #aeaeb2;
  font-size: 15px;
}

.system-picker input {
  position: absolute;
  width: 1px;
  opacity: 0;
}
