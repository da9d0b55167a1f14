@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('/assets/inter.woff2') format('woff2');
}

:root {
  --canvas: #f4f7fb;
  --surface: #ffffff;
  --inset: #e9eff6;
  --border: #dae2ee;
  --text: #0f1725;
  --secondary: #55657c;
  --primary: #2f5bea;
  --on-primary: #ffffff;
  --accent: #2950d4;
  --accent-tint: #e6edff;
  --success: #047857;
  --success-tint: #ddf5ea;
  --warning: #a64b06;
  --danger: #be123c;
  --danger-tint: #ffe7eb;
  --violet: #6d3fd1;
}

@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #0b1220;
    --surface: #151f31;
    --inset: #1e2a40;
    --border: #27354d;
    --text: #edf3fb;
    --secondary: #9daec6;
    --primary: #3d66f0;
    --accent: #93aeff;
    --accent-tint: #1b2b57;
    --success: #5edba8;
    --success-tint: #11342c;
    --warning: #f7be6b;
    --danger: #ff9aab;
    --danger-tint: #3f1624;
    --violet: #c0a6ff;
  }
}

/* Base */

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--canvas);
  color: var(--text);
  font:
    0.9375rem/1.35 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
small {
  display: block;
  color: var(--secondary);
  font-size: 0.8125rem;
  line-height: 1.4;
}
code {
  font:
    0.8125rem/1.5 ui-monospace,
    monospace;
  padding: 10px 14px;
  border-radius: 13px;
  background: var(--inset);
  user-select: all;
}
code > span {
  display: inline-block;
}
a {
  color: var(--accent);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.secondary {
  color: var(--secondary);
}

/* Layout */

.page {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  max-width: 752px;
  margin: 0 auto;
  padding: 16px 16px 48px;
}
.page > h1 {
  margin: 8px 0 4px;
}
.page.narrow {
  max-width: 420px;
  padding: max(40px, 14vh) 24px 48px;
}
.narrow > p {
  font-size: 1rem;
  line-height: 1.5;
  margin-bottom: 12px;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  flex-wrap: wrap;
  gap: 2px 12px;
}
.grow {
  flex: 1;
  min-width: 0;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.list {
  padding: 0;
  list-style: none;
}
.list > li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
}
.list > li + li {
  border-top: 1px solid var(--border);
}
.section-label {
  margin: 12px 4px -4px;
  color: var(--secondary);
  font-size: 0.75rem;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.empty {
  justify-items: center;
  padding: 32px 24px;
  text-align: center;
  gap: 8px;
}

.masthead {
  padding-bottom: 0;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.0625rem;
  font-weight: 700;
}
.tabs {
  display: flex;
  padding: 3px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
}
.tabs a {
  flex: 1;
  padding: 12px 8px;
  border-radius: 999px;
  color: var(--secondary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.tabs a[aria-current] {
  background: var(--primary);
  color: var(--on-primary);
}

/* Controls */

.button {
  display: grid;
  place-items: center;
  min-height: 50px;
  padding: 8px 20px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
form > .button {
  width: 100%;
}
.button:hover {
  filter: brightness(0.96);
}
.button:active {
  filter: brightness(0.9);
}
.button.small {
  min-height: 44px;
  padding: 8px 16px;
  font-size: 0.875rem;
  white-space: nowrap;
}
.button.primary {
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
}
.button.danger {
  border: 0;
  background: var(--danger-tint);
  color: var(--danger);
}
.button.plain {
  border: 0;
  background: none;
  color: var(--accent);
  font-size: 0.9375rem;
}

.field {
  display: grid;
  gap: 6px;
}
.field label {
  padding-left: 4px;
  font-size: 0.8125rem;
  font-weight: 600;
}
.field input {
  width: 100%;
  min-height: 50px;
  padding: 0 20px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}
.field input:focus-visible {
  outline-offset: -1px;
}
.field input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.field-error {
  padding-left: 4px;
  color: var(--danger);
  font-size: 0.8125rem;
}

/* Indicators */

.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: currentColor;
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 13px;
  background: var(--accent-tint);
  color: var(--accent);
}
@media (max-width: 359px) {
  .list .tile {
    display: none;
  }
}
.tile.neutral {
  background: var(--inset);
  color: var(--secondary);
}
.tile.success {
  background: var(--success-tint);
  color: var(--success);
}
.tag {
  margin-left: 8px;
  padding: 3px 9px;
  border-radius: 999px;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 600;
}
.banner {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 13px;
  background: var(--inset);
  color: var(--secondary);
  font-size: 0.8125rem;
}
.banner.danger {
  background: var(--danger-tint);
  color: var(--danger);
}
.figure {
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: -0.02em;
  color: var(--text);
}
.figure,
.amount {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.amount {
  text-align: right;
}

progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--inset);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--inset);
}
progress::-webkit-progress-value {
  border-radius: 4px;
  background: var(--primary);
}
progress::-moz-progress-bar {
  border-radius: 4px;
  background: var(--primary);
}

.chart {
  width: 100%;
  height: 120px;
  border-bottom: 1px solid var(--border);
}
.legend {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(120px, 1fr));
  gap: 12px;
  padding: 0;
  list-style: none;
}
.legend small::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 6px;
  border-radius: 50%;
  background: var(--source);
}
.chart rect {
  fill: var(--source);
}
.source-hosted {
  --source: var(--primary);
}
.source-local {
  --source: var(--success);
}
.source-ollama {
  --source: var(--violet);
}
.source-openrouter {
  --source: var(--warning);
}
