.preview-page {
  display: flex;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
  padding: 0 24px;
}

.preview-page .phone-frame {
  flex: none;
  margin: auto 0;
}

.dev-panel {
  width: 480px;
  padding: 8px 0 24px;
  overflow-y: auto;
  color: #16181d;
  font:
    13px/1.4 system-ui,
    sans-serif;

  h2 {
    margin: 18px 0 6px;
    font-size: 13px;
  }

  p,
  ul {
    margin: 0;
    padding: 0;
  }

  ul {
    max-height: 200px;
    overflow-y: auto;
    scrollbar-width: thin;
  }

  ul:has(details[open]) {
    max-height: none;
  }

  li,
  .row {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    gap: 4px 6px;
    padding: 3px 0;
  }

  li {
    border-top: 1px solid #e6e9ee;
  }

  li > :first-child,
  input[type='text'] {
    flex: 1;
    overflow-wrap: anywhere;
  }

  iframe {
    width: 100%;
    height: 420px;
    border: 0;
  }

  .label {
    width: 88px;
    text-transform: capitalize;
  }

  small,
  .hint {
    color: #5b6472;
  }

  [role='alert'] {
    flex-basis: 100%;
    color: #b91c1c;
  }
}

@media (width < 800px) {
  .dev-panel {
    display: none;
  }
}
