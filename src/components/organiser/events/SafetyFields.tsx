import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import type {EventInput} from '../../../../core/api/events';
import Card from '../../Card';
import FormField from '../../FormField';
import StepperField from './StepperField';

type SafetyFieldsProps = {control: Control<EventInput>};

const SafetyFields = ({control}: SafetyFieldsProps): ReactElement => (
  <Card title="Safety and tracking">
    <FormField
      control={control}
      name="raceControlPhone"
      label="Race-control number"
      hint="A participant whose SOS cannot get through is offered a call or a text to it. Include the country code."
      inputMode="tel"
      autoComplete="off"
    />
    <StepperField
      control={control}
      name="offRouteThresholdM"
      label="Off-route distance"
      hint="Three good fixes in a row beyond this raise an alert."
      unit="m"
      stops={[10, 25, 50, 75, 100, 150, 200, 300, 500, 1000, 2000, 5000]}
    />
    <StepperField
      control={control}
      name="pingIntervalS"
      label="Position interval"
      hint="A longer one saves battery. It doubles below 20% charge."
      unit="s"
      stops={[5, 10, 15, 20, 30, 45, 60]}
    />
    <StepperField
      control={control}
      name="notMovingMin"
      label="Not-moving limit"
      hint="Staying in one place on the course for this long raises an alert."
      unit="min"
      stops={[3, 5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 240]}
    />
  </Card>
);

export default SafetyFields;
