.panel {
  box-sizing: border-box;
  width: 296px;
  max-height: calc(100vh - 48px);
  padding: 10px 16px 14px;
  overflow-y: auto;
  border-radius: 12px;
  background: #fff;
  color: #2b2b2b;
  font:
    13px/18px Lato-Regular,
    sans-serif;
}

.panel h1,
.panel h2 {
  margin: 0;
  font:
    14px/20px Lato-Bold,
    sans-serif;
}

.panel h2 {
  margin-bottom: 2px;
  font-size: 12px;
}

.panel section {
  margin-top: 8px;
  padding-top: 8px;
  border-top: 1px solid #f0f0f0;
}

.panel p,
.panel small {
  margin: 0;
  color: #666;
}

.panel label {
  display: flex;
  align-items: center;
  gap: 4px;
  accent-color: #b05400;
  cursor: pointer;
}

.panel button,
.panel a {
  padding: 4px 8px;
  border: 0;
  border-radius: 6px;
  background: #fff5ed;
  color: #b05400;
  font:
    12px/18px Lato-Bold,
    sans-serif;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.panel button:disabled {
  background: #f0f0f0;
  color: #666;
  cursor: default;
}

.panel input[type='text'] {
  padding: 3px 8px;
  border: 1px solid #909090;
  border-radius: 6px;
  font: inherit;
}

.panel input:focus-visible {
  outline: 2px solid #ff9a3e;
}

.panel .panel-error {
  color: #d1292a;
}

.panel-row {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 30px;
}

.panel-row > :first-child,
.panel-message {
  flex: 1;
  min-width: 0;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.panel-code {
  font:
    18px Lato-Black,
    sans-serif;
  letter-spacing: 1px;
  user-select: all;
}

.panel-overlay {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 100000;
  display: flex;
  flex-direction: column;
  align-items: center;
  transform: translateX(-50%);
}

.panel-overlay .panel {
  margin-top: 4px;
  box-shadow: 0 4px 24px rgb(0 0 0 / 30%);
}

.panel-toggle {
  padding: 0 12px;
  border: 0;
  border-radius: 0 0 8px 8px;
  background: rgb(43 43 43 / 35%);
  color: #fff;
  font:
    10px/12px Lato-Bold,
    sans-serif;
  cursor: pointer;
}

.panel-toggle:has(strong) {
  background: #2b2b2b;
}

.panel-toggle strong {
  font:
    14px/24px Lato-Bold,
    sans-serif;
}
