import {format, parseISO} from 'date-fns';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';
import {colors, fonts, MIN_TARGET, radii, space} from '../../theme';
import Button from '../Button';
import Dialog from '../Dialog';
import Icon from '../Icon';

type CalendarDialogProps = {
  title: string;
  /** Days are written as 2027-10-30. Empty while none is chosen. */
  day: string;
  onChoose(day: string): void;
  onClose(): void;
};

const arrows = {
  IconPrev: <Icon name="chevron-left" />,
  IconNext: <Icon name="chevron-right" />,
};

const CalendarDialog = ({
  title,
  day,
  onChoose,
  onClose,
}: CalendarDialogProps): ReactElement => {
  // The picker turns back to the chosen month whenever it is handed a new Date.
  const [chosen] = useState(day ? parseISO(day) : undefined);
  return (
    <Dialog
      title={title}
      onClose={onClose}
      buttons={<Button kind="secondary" label="Cancel" onPress={onClose} />}>
      <DateTimePicker
        mode="single"
        date={chosen}
        firstDayOfWeek={1}
        components={arrows}
        style={styles.calendar}
        styles={partStyles}
        onChange={({date}) => {
          onChoose(format(date as Date, 'yyyy-MM-dd'));
          onClose();
        }}
      />
    </Dialog>
  );
};

const plain = {fontFamily: fonts.regular, fontSize: 16, color: colors.body};
const heading = {fontFamily: fonts.bold, fontSize: 18, color: colors.navy};
const filled = {backgroundColor: colors.navy};
const onFilled = {fontFamily: fonts.bold, color: colors.white};
const target = {
  minWidth: MIN_TARGET,
  minHeight: MIN_TARGET,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.card,
} as const;

const partStyles = StyleSheet.create({
  button_prev: target,
  button_next: target,
  month_selector: target,
  month_selector_label: heading,
  year_selector: target,
  year_selector_label: heading,
  weekday_label: {...plain, fontSize: 14, color: colors.muted},
  day: target,
  day_label: plain,
  today: {borderWidth: 1, borderColor: colors.navy},
  selected: filled,
  selected_label: onFilled,
  month: target,
  month_label: plain,
  selected_month: filled,
  selected_month_label: onFilled,
  year: target,
  year_label: plain,
  selected_year: filled,
  selected_year_label: onFilled,
});

// Seven days a thumb wide need the dialog's margins on a small phone.
const styles = StyleSheet.create({calendar: {marginHorizontal: -space.s}});

export default CalendarDialog;
