.queue-toolbar {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 12px;
  margin-bottom: 20px;

  input {
    width: 280px;
    margin: 0;
  }
}

.status-tabs,
.report,
.empty-queue,
.decisions dialog {
  border: 1px solid var(--border-color);
  border-radius: 16px;
  background: var(--card-bg);
}

.status-tabs {
  display: flex;
  padding: 3px;
  border-radius: 12px;

  a:any-link {
    padding: 10px 14px;
    border-radius: 9px;
    color: var(--body-quiet-color);
    font-weight: 600;
    text-decoration: none;
  }

  a[aria-current] {
    background: var(--primary);
    color: var(--primary-fg);
  }

  span {
    font-weight: 400;
  }
}

.empty-queue {
  padding: 64px 24px;
  color: var(--body-quiet-color);
  text-align: center;

  h2 {
    color: var(--body-fg);
  }
}

.report {
  display: flex;
  flex-wrap: wrap;
  overflow: hidden;
  margin-bottom: 16px;
}

.report-media {
  display: grid;
  flex: 1 1 240px;
  place-items: center;
  background: #000;

  video {
    width: 100%;
    height: 420px;
  }

  p {
    padding: 32px;
    color: var(--body-quiet-color);
    text-align: center;
  }
}

.report-body {
  display: flex;
  flex: 99 1 300px;
  flex-direction: column;
  gap: 16px;
  padding: 24px;
  overflow-wrap: anywhere;

  h2 {
    margin: 0;
    font-size: 22px;
  }

  h2 span,
  dt {
    color: var(--body-quiet-color);
    font-size: 14px;
    font-weight: 400;
  }

  blockquote {
    margin: 0;
    padding: 4px 14px;
    border-left: 3px solid var(--input-border-color);
    color: var(--body-fg);
    font-size: 16px;
    line-height: 1.5;
  }

  dl {
    display: grid;
    grid-template-columns: max-content 1fr;
    gap: 8px 20px;
    margin: 0;
  }

  dt,
  dd {
    margin: 0;
    font-size: 14px;
  }
}

.badge {
  display: inline-block;
  padding: 4px 10px;
  border-radius: 8px;
  background: var(--border-color);
  font-size: 13px;
  font-weight: 700;
}

.decisions {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  margin-top: auto;

  button {
    min-height: 44px;
    padding: 0 18px;
    border: 0;
    border-radius: 12px;
    background: var(--border-color);
    color: var(--body-fg);
    font: inherit;
    font-weight: 700;
    cursor: pointer;
  }

  button:hover {
    filter: brightness(1.25);
  }

  dialog {
    max-width: 380px;
    padding: 24px;
  }

  dialog::backdrop {
    background: rgb(0 0 0 / 70%);
  }

  dialog button + button {
    margin-left: 6px;
  }

  h3 {
    margin: 0;
    padding: 0;
    color: var(--body-fg);
    font-size: 18px;
  }

  p {
    margin: 8px 0 20px;
    color: var(--body-quiet-color);
    line-height: 1.5;
  }
}

.report .danger {
  background: var(--message-error-bg);
  color: var(--error-fg);
}

.report .warning {
  background: var(--message-warning-bg);
  color: var(--warning-fg);
}
