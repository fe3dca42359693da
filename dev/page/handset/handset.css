.phone {
  grid-area: phone;
}

.handset {
  display: flex;
  flex-direction: column;
  width: 376px;
  max-height: 860px;
  overflow: hidden;
  border: 8px solid var(--title);
  border-radius: 36px;
  background: var(--white);
  font-size: 16px;
  line-height: 22px;

  .pill {
    flex: none;
    min-height: 44px;
    margin-top: auto;
    padding: 0 32px;
    border-radius: var(--pill-radius);
    font-family: var(--bold);
  }
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 32px;
  padding: 0 20px;
  border-radius: 0;
  outline-offset: -2px;
  background: var(--white);
  font-size: 14px;

  > span:first-of-type {
    margin-right: auto;
  }
}

.screen {
  position: relative;
  flex: 1;
  overflow: hidden;

  > * {
    position: absolute;
    inset: 0;
  }
}

.wallpaper {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  padding: 24px 12px;
  background: linear-gradient(to bottom right, var(--navy), var(--hero));
  color: var(--white);

  time {
    font: 72px / 96px var(--semibold);
  }

  &.home button {
    display: grid;
    justify-items: center;
    gap: 8px;
    margin: auto;
    background: none;
    color: inherit;
  }
}

.notices {
  display: grid;
  gap: 8px;
  width: 100%;
  overflow-y: auto;
  text-align: center;

  button {
    display: grid;
    grid-template-columns: auto 1fr;
    column-gap: 12px;
    width: 100%;
    padding: 12px;
    border-radius: var(--row-radius);
    background: var(--white);
    box-shadow: var(--shadow);
    text-align: left;
    overflow-wrap: anywhere;
  }

  img {
    grid-row: span 2;
  }

  &.banner {
    bottom: auto;
    overflow: visible;
    pointer-events: none;

    li {
      padding: 4px 8px;
      pointer-events: auto;
      animation: banner 7s both;
    }
  }
}

@keyframes banner {
  0%,
  100% {
    visibility: hidden;
    translate: 0 -110%;
  }

  4%,
  96% {
    visibility: inherit;
    translate: 0;
  }
}

.scrim {
  display: grid;
  align-content: center;
  padding: 24px;
  background: var(--scrim);
}

.prompt {
  display: grid;
  gap: 8px;
  padding: 24px;
  border-radius: var(--pill-radius);
  background: var(--white);
  text-align: center;
  overflow-wrap: anywhere;

  h3 {
    margin-bottom: 8px;
    font: 20px / 26px var(--semibold);
  }

  button {
    min-height: 48px;
    font-family: var(--semibold);
  }
}

.system-settings {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 16px 20px 24px;
  overflow-y: auto;
  background: var(--white);

  h3 {
    font: 24px / 30px var(--semibold);
  }

  fieldset {
    margin: 0;
    padding: 0;
    border: 0;
  }

  legend {
    padding: 0;
    color: var(--navy);
    font-family: var(--semibold);
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 48px;
    border-bottom: 1px solid var(--ringTrack);
  }

  input {
    width: 22px;
    height: 22px;
  }
}

.controls {
  flex: none;
  margin-top: 10px;
  padding: 8px 8px 4px;

  .switches {
    display: flex;
    gap: 4px;

    button {
      flex: auto;
      display: grid;
      justify-items: center;
      padding: 6px 2px 2px;
      font-size: 13px;
      white-space: nowrap;
    }
  }

  label {
    display: flex;
    align-items: center;
    gap: 8px;
    padding: 0 4px;
  }

  input {
    flex: 1;
    height: calc(var(--target) - 8px);
    margin: 0;
  }
}
