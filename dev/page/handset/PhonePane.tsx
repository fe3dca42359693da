import type {ReactElement} from 'react';
import Scaled from '../Scaled';
import type {Size} from '../Scaled';
import type {Handset} from './handset';
import PhoneControls from './PhoneControls';
import PhoneScreen from './PhoneScreen';
import PhoneStatusBar from './PhoneStatusBar';
import './handset.css';

type PhonePaneProps = {
  handset: Handset;
  /** Absent when there is no console beside the phone. */
  onFind?(): void;
};

/** Around a screen of 360 by 640 points. */
const SMALLEST_BODY = {width: 376, height: 688};

const scaleFor = ({width, height}: Size): number =>
  Math.min(1, width / SMALLEST_BODY.width, height / SMALLEST_BODY.height);

const PhonePane = ({handset, onFind}: PhonePaneProps): ReactElement => (
  <section className="pane phone" data-pane="phone">
    <header>
      <span>A participant’s phone</span>
      {onFind ? (
        <a href="/phone" target="_blank">
          Open another
        </a>
      ) : (
        <a href="/">Show the console</a>
      )}
    </header>
    <Scaled scaleFor={scaleFor}>
      <div className="handset">
        <PhoneStatusBar handset={handset} />
        <PhoneScreen handset={handset} />
      </div>
    </Scaled>
    <PhoneControls handset={handset} onFind={onFind} />
  </section>
);

export default PhonePane;
