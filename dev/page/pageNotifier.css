.push-tray {
  position: fixed;
  right: 12px;
  bottom: 88px;
  z-index: 10000;
  display: grid;
  gap: 8px;
  width: min(300px, 100vw - 24px);

  button {
    display: grid;
    padding: 8px 16px 12px;
    border: 0;
    border-radius: var(--row-radius);
    background: var(--hero);
    box-shadow: var(--shadow);
    color: var(--white);
    font: 16px var(--regular);
    text-align: left;
    overflow-wrap: anywhere;
    cursor: pointer;
  }

  small {
    color: var(--aqua);
  }

  strong {
    font: 18px var(--bold);
  }
}
