import {StackActions, useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StaffEvent} from '../../../core/api/events';
import IconButton from '../IconButton';
import Page from '../Page';
import {useWide} from '../useWide';
import EventLoader from './EventLoader';
import EventSidebar from './EventSidebar';
import {getSections} from './sections';
import type {SectionName} from './sections';

type EventFrameProps = {
  id: string;
  section: SectionName;
  /** Names a screen that is reached from the section, and goes back to it. */
  subpage?: string;
  layout?: 'list';
  children(event: StaffEvent): ReactNode;
};

/** The layout of an event's screens: a back button when narrow, a sidebar when wide. */
const EventFrame = ({
  id,
  section,
  subpage,
  layout,
  children,
}: EventFrameProps): ReactElement => {
  const navigation = useNavigation();
  const wide = useWide();
  const getSectionLabel = (event: StaffEvent): string | undefined =>
    getSections(event).find(({name}) => name === section)?.label;

  // After a deep link or reload the stack has no previous screen, so `goBack` would do nothing.
  const handleBack = (): void =>
    navigation.dispatch(
      section === 'Event'
        ? StackActions.popTo('Events')
        : StackActions.popTo(subpage ? section : 'Event', {id}),
    );

  return (
    <EventLoader
      id={id}
      isAllowed={event => getSectionLabel(event) !== undefined}>
      {event => (
        <View style={styles.frame}>
          {wide && <EventSidebar event={event} current={section} />}
          <Page
            wide={wide}
            layout={layout}
            title={subpage ?? getSectionLabel(event)}
            left={
              (!wide || subpage !== undefined) && (
                <IconButton
                  icon="arrow-left"
                  label="Back"
                  onPress={handleBack}
                />
              )
            }>
            <Fragment key={id}>{children(event)}</Fragment>
          </Page>
        </View>
      )}
    </EventLoader>
  );
};

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 1500,
  },
});

export default EventFrame;
