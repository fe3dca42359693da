.console {
  grid-area: console;

  .scaled {
    border-radius: var(--card-radius);
  }
}

.desk {
  grid-area: desk;
  display: grid;
  grid-template: minmax(0, 1fr) / 210px minmax(300px, 3fr) minmax(300px, 5fr);
  gap: 10px;
  overflow-x: auto;

  header {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 8px;
    white-space: nowrap;
  }

  span,
  time {
    color: var(--muted);
    font-size: 13px;
  }

  [role='alert'] {
    color: var(--danger);
  }

  ul {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 4px;
    overflow-y: auto;
    /* A mail that arrives must come into view. */
    overflow-anchor: none;
  }

  li button {
    display: flex;
    align-items: center;
    gap: 8px;
    width: 100%;
    outline-offset: -2px;
    white-space: nowrap;
  }

  .join-codes {
    grid-template-columns: repeat(3, 1fr);

    button {
      justify-content: center;
      color: var(--navy);
    }
  }

  .mails :is(strong, span) {
    overflow: hidden;
    text-overflow: ellipsis;
  }

  .mails span {
    flex: 1;
    text-align: right;
  }
}

.mail {
  width: min(600px, 100vw - 16px);
  max-width: none;
  padding: 16px;
  border: 0;
  border-radius: var(--card-radius);
  color: inherit;

  &::backdrop {
    background: var(--scrim);
  }

  iframe,
  pre {
    margin: 12px 0;
    border-radius: var(--tab-radius);
  }

  iframe {
    height: min(520px, 60vh);
  }

  pre {
    padding: 12px;
    background: var(--row);
    font: 16px / 22px var(--regular);
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }

  form {
    display: flex;
    justify-content: end;
    gap: 8px;
  }

  button {
    min-height: 44px;
    padding: 0 20px;
    border-radius: var(--pill-radius);
    font-family: var(--bold);
  }
}

@media (width < 760px) {
  .desk {
    grid-template: auto fit-content(35%) minmax(0, 1fr) / minmax(0, 1fr);
    padding-top: 6px;
  }
}
