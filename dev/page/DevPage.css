.dev-page {
  --target: 32px;
  flex: 1;
  display: grid;
  grid-template:
    'console phone' minmax(380px, 1fr)
    'desk phone' clamp(118px, 16vh, 160px) / minmax(0, 1fr) clamp(
      320px,
      23vw,
      400px
    );
  gap: 10px 14px;
  padding: 4px 12px 12px;
  overflow: auto;
  background: var(--hero);
  color: var(--body);
  font: 14px / 19px var(--regular);

  &.alone {
    grid-template: 'phone' minmax(620px, 1fr) / minmax(0, 400px);
    justify-content: center;
  }

  > .choices {
    display: none;
  }
}

* {
  box-sizing: border-box;
  scrollbar-width: thin;
}

h1,
h2,
h3,
p,
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

h1,
h2,
h3 {
  font: 16px / 22px var(--bold);
}

strong {
  font-family: var(--semibold);
  font-weight: normal;
}

input {
  accent-color: var(--navy);
}

button {
  min-height: var(--target);
  padding: 0 8px;
  border: 0;
  border-radius: var(--tab-radius);
  background: var(--row);
  color: var(--body);
  font: inherit;
  cursor: pointer;

  &:hover {
    filter: brightness(0.95);
  }

  &:active {
    opacity: 0.65;
  }

  &:disabled {
    opacity: 0.45;
    cursor: default;
  }

  &.primary,
  &[aria-pressed='true'] {
    background: var(--navy);
    color: var(--white);
  }
}

.pane {
  display: flex;
  flex-direction: column;

  > header {
    display: flex;
    align-items: center;
    gap: 8px;
    min-height: 36px;
    color: var(--white);
  }

  > header a {
    margin-left: auto;
    color: var(--aqua);
    line-height: var(--target);
    white-space: nowrap;
  }
}

.card {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
  min-height: 0;
  padding: 8px 10px 10px;
  border-radius: var(--card-radius);
  background: var(--white);
}

.choices {
  display: flex;
  padding: 3px;
  border-radius: var(--tab-radius);
  background: var(--track);

  button {
    flex: auto;
    font-family: var(--semibold);
  }

  button[aria-pressed='false'] {
    background: var(--track);
  }
}

.scaled {
  position: relative;
  flex: 1;
  overflow: clip;

  > div {
    position: absolute;
    display: flex;
    justify-content: center;
    transform-origin: 0 0;
  }
}

iframe {
  width: 100%;
  height: 100%;
  border: 0;
  background: var(--white);
}

@media (pointer: coarse) {
  .dev-page {
    --target: 44px;
  }
}

/* The panes lie on top of each other, so that the hidden ones keep running. */
@media (width < 760px) {
  .dev-page:not(.alone) {
    grid-template: auto minmax(570px, 1fr) / minmax(0, 1fr);
    gap: 4px;
    padding: 8px;

    > .choices {
      display: flex;
    }

    > [data-pane] {
      grid-area: 2 / 1;
      visibility: hidden;
    }

    &[data-shown='phone'] > [data-pane='phone'],
    &[data-shown='console'] > [data-pane='console'],
    &[data-shown='desk'] > [data-pane='desk'] {
      visibility: visible;
    }
  }
}
