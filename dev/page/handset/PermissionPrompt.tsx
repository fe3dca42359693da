import type {ReactElement} from 'react';
import Icon from '../../../src/components/Icon';
import type {IconName} from '../../../src/components/Icon';
import type {Question} from './handsetState';

type PermissionPromptProps = {
  question: Question;
  answer(granted: boolean): void;
};

type Wording = {icon: IconName; title: string; yes: string; no: string};

const WORDINGS: Record<Question, Wording> = {
  while_using: {
    icon: 'map-marker',
    title: 'Allow Sweepline to use this phone’s location?',
    yes: 'While using the app',
    no: 'Don’t allow',
  },
  always: {
    icon: 'map-marker',
    title: 'Allow Sweepline to use your location when the app is closed?',
    yes: 'Allow all the time',
    no: 'Keep “While using the app”',
  },
  notifications: {
    icon: 'bell',
    title: 'Allow Sweepline to send you notifications?',
    yes: 'Allow',
    no: 'Don’t allow',
  },
};

const PermissionPrompt = ({
  question,
  answer,
}: PermissionPromptProps): ReactElement => {
  const {icon, title, yes, no} = WORDINGS[question];
  return (
    <div className="scrim">
      <div role="dialog" aria-label={title} className="prompt">
        <Icon name={icon} size={28} />
        <h3>{title}</h3>
        <button className="primary" onClick={() => answer(true)}>
          {yes}
        </button>
        <button onClick={() => answer(false)}>{no}</button>
      </div>
    </div>
  );
};

export default PermissionPrompt;
