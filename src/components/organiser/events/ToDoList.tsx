import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {tones} from '../../../theme';
import Card from '../../Card';
import Chip from '../../Chip';
import InfoRow from '../../InfoRow';
import Meter from '../../Meter';
import type {Step} from './preparation';

type ToDoListProps = {eventId: string; steps: Step[]};

const ToDoList = ({eventId, steps}: ToDoListProps): ReactElement => {
  const navigation = useNavigation();
  const doneCount = steps.filter(({done}) => done).length;
  const next = steps.find(({done}) => !done);
  return (
    <Card title={next ? 'Still to do' : 'All set up'}>
      <Meter
        label={`${doneCount} of ${steps.length} steps done`}
        value={doneCount}
        total={steps.length}
      />
      {steps.map(step => (
        <InfoRow
          key={step.screen}
          icon={step.done ? 'check-circle' : 'circle-o'}
          iconColor={step.done ? tones.good.ink : undefined}
          text={step.title}
          detail={step.detail}
          onPress={() => navigation.navigate(step.screen, {id: eventId})}>
          {step === next && <Chip tone="info" label="Next" />}
        </InfoRow>
      ))}
    </Card>
  );
};

export default ToDoList;
