import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {usePorts} from '../../../contexts/PortsContext';
import {numberToDial} from '../../../live/phoneNumbers';
import type {IconName} from '../../Icon';
import IconButton from '../../IconButton';
import InfoRow from '../../InfoRow';

type ContactRowProps = {
  icon: IconName;
  title: string;
  callLabel: string;
  contact: string;
  isErased?: boolean;
};

const ContactRow = ({
  icon,
  title,
  callLabel,
  contact,
  isErased,
}: ContactRowProps): ReactElement => {
  const {openLink} = usePorts();
  const number = numberToDial(contact);
  const call = useMutation({mutationFn: () => openLink(`tel:${number}`)});
  return (
    <InfoRow
      icon={icon}
      text={contact || (isErased ? 'Erased' : 'None given')}
      detail={
        call.isError
          ? 'This device cannot call. Dial the number on a phone.'
          : title
      }>
      {number && (
        <IconButton
          filled
          icon="phone"
          label={callLabel}
          onPress={call.mutate}
        />
      )}
    </InfoRow>
  );
};

export default ContactRow;
