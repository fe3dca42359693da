import type {ReactElement} from 'react';
import logo from '../../../src/assets/logo.svg';
import {WIDE_FROM} from '../../../src/theme';
import Scaled from '../Scaled';
import type {Size} from '../Scaled';
import {consoleFrame, mapPath} from './consoleFrame';

type ConsolePaneProps = {eventId: string};

const PREFERRED_CONSOLE_SIZE = {width: 1280, height: 660};
const MIN_READABLE_SCALE = 0.7;

/** Shrinks the console into its wide layout, where that leaves it readable. */
const scaleFor = ({width, height}: Size): number =>
  width / WIDE_FROM <= MIN_READABLE_SCALE
    ? 1
    : Math.max(
        MIN_READABLE_SCALE,
        Math.min(
          1,
          width / PREFERRED_CONSOLE_SIZE.width,
          height / PREFERRED_CONSOLE_SIZE.height,
        ),
      );

const ConsolePane = ({eventId}: ConsolePaneProps): ReactElement => (
  <section className="pane console" data-pane="console">
    <header>
      <img src={logo} alt="" width={24} height={24} />
      <h1>Sweepline</h1>
      <span>The committee’s console</span>
      <a
        href={mapPath(eventId)}
        target="_blank"
        aria-label="Open alone: the console">
        Open alone
      </a>
    </header>
    <Scaled scaleFor={scaleFor}>
      <iframe ref={consoleFrame} title="Console" src={mapPath(eventId)} />
    </Scaled>
  </section>
);

export default ConsolePane;
