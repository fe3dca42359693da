import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import type {ReadinessKind} from '../../../core/readinessProblems';
import {useTracker, useTrackerState} from '../../contexts/TrackerContext';
import type {SettingsPage} from '../../platform/trackerPorts';
import {problemsOf} from '../../tasks/trackerState';
import Button from '../Button';
import Callout from '../Callout';
import InfoRow from '../InfoRow';

type ReadinessFixesProps = {
  /** Shows the problems that block START, in place of those that do not. */
  blocking?: boolean;
};

type Remedy = {advice: string; onIos?: string; page?: SettingsPage};

const remedies: Record<ReadinessKind, Remedy> = {
  permission: {
    advice:
      'Tracking has to work from your pocket. In settings, choose Permissions, Location, “Allow all the time”.',
    onIos:
      'Tracking has to work from your pocket. In settings, choose Location, “Always”.',
    page: 'app',
  },
  location_off: {
    advice: 'Switch on “Use location”.',
    onIos: 'Switch on Location Services, under Privacy & Security.',
    page: 'location',
  },
  approximate: {
    advice:
      'Rescuers need to know where you are. Choose Permissions, Location, and switch on “Use precise location”.',
    onIos:
      'Rescuers need to know where you are. Choose Location, and switch on “Precise Location”.',
    page: 'app',
  },
  notifications: {
    advice:
      'Allow them, or you will not hear the committee’s messages, or be told that you left the route or that tracking stopped.',
    page: 'notifications',
  },
  battery_saver: {
    advice:
      'It can cut GPS while the screen is off. Switch it off, and its schedule too.',
    onIos:
      'It holds back apps in the background. Under Battery, switch off Low Power Mode.',
    page: 'battery_saver',
  },
  battery_optimised: {
    advice:
      'The phone may put Sweepline to sleep mid-race. Set it to “Unrestricted” or “Don’t optimise”.',
    page: 'battery_optimisation',
  },
  low_battery: {
    advice: 'Charge it if you can. Below 20%, positions go half as often.',
  },
};

/** The checks that the committee sees on its readiness board, each with its fix. */
const ReadinessFixes = ({
  blocking = false,
}: ReadinessFixesProps): ReactElement => {
  const tracker = useTracker();
  const state = useTrackerState();
  const opening = useMutation({mutationFn: tracker.openSettings});
  const asking = useMutation({mutationFn: tracker.acceptDisclosure});
  const {readiness} = state;

  return (
    <>
      {problemsOf(state)
        .filter(({blocksStart}) => blocksStart === blocking)
        .map(({kind, label}) => {
          const {advice, onIos = advice, page} = remedies[kind];
          return (
            <Callout
              key={kind}
              tone={blocking ? 'danger' : 'warn'}
              title={label}
              detail={readiness?.os === 'ios' ? onIos : advice}>
              {page && (
                <Button
                  kind={blocking ? 'primary' : 'secondary'}
                  label="Open settings"
                  spokenLabel={`Open settings: ${label}`}
                  onPress={() => opening.mutate(page)}
                />
              )}
              {/* After "Allow once" the grant lapses, and the system will ask again. */}
              {kind === 'permission' && readiness?.location === 'denied' && (
                <Button
                  kind="secondary"
                  label="Ask again"
                  busy={asking.isPending}
                  disabled={asking.isSuccess || asking.isError}
                  onPress={asking.mutate}
                />
              )}
            </Callout>
          );
        })}
      {/* Some makers add an app killer whose state cannot be read. */}
      {!blocking && readiness?.os === 'android' && !state.session?.stint && (
        <InfoRow
          icon="mobile"
          text="Samsung, Xiaomi, Huawei or OnePlus?"
          detail="Let Sweepline run in the maker’s own battery manager too."
          onPress={() => opening.mutate('power_manager')}
        />
      )}
      {opening.isError && (
        <Callout
          tone="danger"
          title="That did not open"
          detail="Open the phone’s Settings app yourself, and look for Sweepline."
        />
      )}
    </>
  );
};

export default ReadinessFixes;
