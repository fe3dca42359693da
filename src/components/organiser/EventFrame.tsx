import {StackActions, useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StaffEvent} from '../../../core/api/events';
import IconButton from '../IconButton';
import Page from '../Page';
import {useWide} from '../useWide';
import EventGate from './EventGate';
import EventSidebar from './EventSidebar';
import {sectionsOf} from './sections';
import type {SectionName} from './sections';

type EventFrameProps = {
  id: string;
  section: SectionName;
  /** Names a screen that is reached from the section, and goes back to it. */
  subpage?: string;
  layout?: 'list';
  children(event: StaffEvent): ReactNode;
};

/** Around each of an event's screens: a way back on a phone, and a sidebar on a laptop. */
const EventFrame = ({
  id,
  section,
  subpage,
  layout,
  children,
}: EventFrameProps): ReactElement => {
  const navigation = useNavigation();
  const wide = useWide();
  const labelIn = (event: StaffEvent): string | undefined =>
    sectionsOf(event).find(({name}) => name === section)?.label;

  // A link or a reload leaves nothing below in the stack, so the screen above is named.
  const handleBack = (): void =>
    navigation.dispatch(
      section === 'Event'
        ? StackActions.popTo('Events')
        : StackActions.popTo(subpage ? section : 'Event', {id}),
    );

  return (
    <EventGate id={id} admits={event => labelIn(event) !== undefined}>
      {event => (
        <View style={styles.frame}>
          {wide && <EventSidebar event={event} current={section} />}
          <Page
            wide={wide}
            layout={layout}
            title={
              subpage ?? (section === 'Event' ? event.name : labelIn(event))
            }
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
    </EventGate>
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
