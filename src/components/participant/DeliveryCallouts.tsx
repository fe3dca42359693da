import type {ReactElement} from 'react';
import {countText, numberText} from '../../../core/format';
import {useTracker, useTrackerState} from '../../contexts/TrackerContext';
import {MAX_QUEUED_POINTS} from '../../tasks/pointQueue';
import type {Session} from '../../tasks/session';
import {hasUnsentStop, isTracking} from '../../tasks/trackerState';
import Button from '../Button';
import Callout from '../Callout';

type DeliveryCalloutsProps = {session: Session};

/** Warnings about service, storage, upload and queue failures. */
const DeliveryCallouts = ({session}: DeliveryCalloutsProps): ReactElement => {
  const tracker = useTracker();
  const {serviceRefused, storageFailing, uploadFailing, dropped} =
    useTrackerState();
  const retryButton = (
    <Button
      kind="secondary"
      icon="refresh"
      label="Try now"
      onPress={tracker.refresh}
    />
  );

  return (
    <>
      {isTracking(session) && serviceRefused && (
        <Callout
          tone="danger"
          title="Tracking may stop in your pocket"
          detail="The phone will not let Sweepline run in the background. Keep the screen on until this goes.">
          {retryButton}
        </Callout>
      )}
      {storageFailing && (
        <Callout
          tone="danger"
          title="This phone cannot save"
          detail="Free some storage. If the app closes before then, tracking may stop, and what has not been sent is lost."
        />
      )}
      {uploadFailing && hasUnsentStop(session) && (
        <Callout
          tone="warn"
          title="The committee does not know that you stopped"
          detail="Find signal and open the app. It sends the rest of your race by itself.">
          {retryButton}
        </Callout>
      )}
      {dropped > 0 && (
        <Callout
          tone="warn"
          title={`${countText(dropped, 'old point')} dropped`}
          detail={`Without signal, the phone keeps the newest ${numberText(MAX_QUEUED_POINTS)}. Your trail will have a gap.`}
        />
      )}
    </>
  );
};

export default DeliveryCallouts;
