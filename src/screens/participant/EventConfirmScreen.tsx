import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Failure from '../../components/Failure';
import HeroCard from '../../components/HeroCard';
import Page from '../../components/Page';
import EventRows from '../../components/participant/EventRows';
import {useTracker, useTrackerState} from '../../contexts/TrackerContext';

const EventConfirmScreen = (): ReactElement | null => {
  const tracker = useTracker();
  const {session} = useTrackerState();
  const releaseCodeMutation = useMutation({mutationFn: tracker.disownEntry});

  if (!session) {
    return null;
  }

  return (
    <Page
      title="Is this you?"
      layout="centred"
      footer={
        <>
          <Failure error={releaseCodeMutation.error} />
          <Button
            kind="main"
            label="This is me"
            disabled={releaseCodeMutation.isPending}
            onPress={tracker.confirmEntry}
          />
          <Button
            kind="secondary"
            label="Not me"
            busy={releaseCodeMutation.isPending}
            onPress={releaseCodeMutation.mutate}
          />
        </>
      }>
      <AppText variant="greeting" centred maxFontSizeMultiplier={1.2}>
        {session.entry.name}
      </AppText>
      <HeroCard figure={session.entry.bib} caption="Bib number" />
      <EventRows entry={session.entry} />
    </Page>
  );
};

export default EventConfirmScreen;
