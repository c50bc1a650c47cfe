/* The control panel. */
.panel {
  padding: 4px 20px;
  overflow-y: auto;
  border-left: 1px solid var(--hairline);
  background: var(--surface);

  section {
    display: flex;
    flex-direction: column;
    gap: 12px;
    padding: 16px 0;
  }

  section + section {
    border-top: 1px solid var(--hairline);
  }

  fieldset {
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
  }

  legend {
    padding: 0 0 7px;
    color: var(--text-muted);
    font: 11px Inter-SemiBold;
    letter-spacing: 0.05em;
    text-transform: uppercase;
  }

  input {
    font: inherit;
    accent-color: var(--accent);
  }

  ::file-selector-button {
    margin-right: 10px;
  }

  .destructive,
  [role='alert'] {
    color: var(--danger);
    overflow-wrap: anywhere;
  }
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 9px;
  background: var(--control);

  label {
    position: relative;
    flex: auto;
    border-radius: 7px;
    color: var(--text-muted);
    font: 13px/30px Inter-Medium;
    text-align: center;
  }

  label:has(:checked) {
    background: var(--control-selected);
    box-shadow: 0 1px 3px #0003;
    color: var(--text);
  }

  label:has(:focus-visible) {
    outline: 2px solid var(--accent);
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: pointer;
  }
}

.slider {
  display: grid;
  grid-template-columns: 1fr 68px;
  align-items: center;
  text-align: right;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;

  button {
    flex: auto;
  }
}
