.preview-page {
  --page: #f6f1ea;
  --card: #fff;
  --control: #f6f1ea;
  --highlight: #fff0d9;
  --text: #3e3e3e;
  --secondary-text: #585858;
  --accent: #9a4a00;
  --error: #b3261e;

  display: flex;
  flex: 1;
  align-items: flex-start;
  justify-content: safe center;
  gap: 40px;
  padding: 16px 24px;
  overflow: auto;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

@media (prefers-color-scheme: dark) {
  .preview-page {
    --page: #1c1c1e;
    --card: #2c2c2e;
    --control: #3a3a3c;
    --highlight: #4a3418;
    --text: #fff;
    --secondary-text: #c0c0c0;
    --accent: #f7ba53;
    --error: #ff7a7a;
  }
}

.phone {
  position: relative;
  flex: none;
  overflow: hidden;
  border: 10px solid #0e0e0f;
  background: var(--card);
  box-shadow:
    0 0 0 2px #58585c,
    0 16px 40px #3d241240;
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.phone .status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  padding: 0 36px;
  font-weight: 600;
  pointer-events: none;
}

.phone .home-indicator {
  position: absolute;
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
}

.panel {
  flex: 0 1 700px;
}
.panel :is(h1, h2, p) {
  margin: 0;
}
.panel h1 {
  font-size: 22px;
}
.panel h2 {
  font-size: 16px;
}
.panel h2:not(:first-child) {
  margin-top: 8px;
}
.panel .hint {
  color: var(--secondary-text);
  font-size: 12px;
  font-weight: 400;
}
.panel [role='alert'] {
  width: 100%;
  color: var(--error);
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  column-gap: 16px;
}

.panel section {
  display: grid;
  gap: 8px;
  margin-top: 16px;
  padding: 16px;
  border-radius: 18px;
  background: var(--card);
  box-shadow: 0 1px 4px #3d241214;
}

.panel :is(h2, label, .sms) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.panel label {
  min-height: 34px;
}
.panel input {
  width: 20px;
  height: 20px;
  accent-color: var(--accent);
}
.panel code {
  color: var(--accent);
  font-size: 18px;
  font-weight: 700;
  user-select: all;
}

.panel :is(button, select) {
  padding: 8px 12px;
  border: 0;
  border-radius: 12px;
  background: var(--control);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.panel select {
  width: 160px;
}
.panel button:hover {
  filter: brightness(0.96);
}
.panel button:is(:active, :disabled) {
  opacity: 0.6;
}

.panel .primary {
  padding: 12px;
  background: linear-gradient(#f7ba53, #f7a053);
  color: #3e3e3e;
  font-weight: 700;
}

.panel .list-item {
  display: grid;
  padding-block: 6px;
  text-align: start;
}
.panel .notification {
  background: var(--highlight);
}
.panel .button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.panel .button-row button {
  flex: auto;
}
