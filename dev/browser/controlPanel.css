.control-panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-height: 0;
  padding: 20px;
  border-radius: 24px;
  color-scheme: light dark;
  accent-color: light-dark(#18763f, #7bd69b);
  background: light-dark(#fff, #1b231f);
  color: light-dark(#17241d, #eef4f0);
  font:
    14px/1.4 Figtree_400Regular,
    system-ui;
}

.control-panel :is(h2, h3) {
  margin: 0;
  font:
    15px Figtree_700Bold,
    system-ui;
}

.control-panel h2 {
  font-size: 18px;
}

.control-panel label {
  display: flex;
  align-items: center;
  gap: 6px;
  white-space: nowrap;
}

.control-panel :is(button, select) {
  flex-shrink: 0;
  height: 36px;
  padding: 0 8px;
  border: 0;
  border-radius: 10px;
  background: light-dark(#e6eee9, #28332d);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.control-panel select {
  width: 152px;
  margin-left: auto;
}

.control-panel button {
  background: light-dark(#ddf1e3, #1d3a29);
  color: light-dark(#18763f, #7bd69b);
  font-family: Figtree_600SemiBold, system-ui;
}

.control-panel .clock-steps {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.control-panel ol {
  margin: 0;
  padding-left: 28px;
  overflow-y: auto;
  font-variant-numeric: tabular-nums;
}
