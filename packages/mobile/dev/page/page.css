/* Colours and layout of the dev page. */
:root {
  color-scheme: light dark;
  --stage: light-dark(#e9ebf0, #131417);
  --stage-highlight: light-dark(#f9fafc, #2a2d35);
  --surface: light-dark(#fff, #1c1c1e);
  --control: light-dark(#efeff4, #2c2c2e);
  --control-selected: light-dark(#fff, #545458);
  --hairline: light-dark(#dedee4, #38383a);
  --text: light-dark(#1c1c1e, #f5f5f7);
  --text-muted: light-dark(#5f5f67, #a8a8b0);
  --accent: light-dark(#0064d2, #5aacff);
  --danger: light-dark(#c4261c, #ff7b72);
}

body {
  background: var(--stage);
  color: var(--text);
  font:
    13px/1.35 Inter-Regular,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

h1,
p {
  margin: 0;
}

p {
  color: var(--text-muted);
}

button,
::file-selector-button {
  min-height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 8px;
  background: var(--control);
  color: var(--accent);
  font: 13px Inter-Medium;
  white-space: nowrap;
  cursor: pointer;
}

button:active,
button:disabled {
  opacity: 0.55;
}

.page {
  display: grid;
  grid-template: 100% / minmax(0, 1fr) 348px;
  height: 100%;
}

.stage {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 20px 28px;
  background: radial-gradient(var(--stage-highlight), var(--stage) 75%);
}

.heading {
  display: flex;
  align-items: center;
  gap: 12px;

  img {
    width: 40px;
    height: 40px;
    border-radius: 10px;
  }

  h1 {
    font: 17px/1.3 Inter-SemiBold;
  }
}

.readouts {
  display: flex;
  align-self: center;
  padding: 10px 0;
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--surface);

  label {
    width: min(112px, 21vw);
    color: var(--text-muted);
    font-size: 12px;
    text-align: center;
  }

  output {
    display: block;
    color: var(--text);
    font: 20px/1.3 Inter-SemiBold;
  }
}

/* An upright phone takes the full height, between the heading and readouts. */
@media (width >= 1100px) {
  .stage:has(.portrait) {
    display: grid;
    grid-template-columns: 1fr minmax(0, 422px) 1fr;

    .heading {
      align-items: start;
    }

    .readouts {
      flex-direction: column;
      gap: 16px;
      justify-self: start;
      padding: 16px 0;
    }
  }
}

@media (width < 800px) {
  .page {
    grid-template: 90% max-content / 100%;
    overflow-y: auto;
  }
}
