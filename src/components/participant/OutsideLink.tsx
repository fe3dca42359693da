import {useMutation} from '@tanstack/react-query';
import type {ComponentProps, ReactElement} from 'react';
import {usePorts} from '../../contexts/PortsContext';
import {colors} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';

type OutsideLinkProps = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  url: string;
  /** What to do by hand when the phone cannot open the link. */
  otherwise: string;
};

const OutsideLink = ({
  url,
  otherwise,
  ...button
}: OutsideLinkProps): ReactElement => {
  const {openLink} = usePorts();
  const opening = useMutation({mutationFn: () => openLink(url)});
  return (
    <>
      <Button {...button} onPress={opening.mutate} />
      {opening.isError && (
        <AppText role="alert" selectable color={colors.danger}>
          That did not open. {otherwise}
        </AppText>
      )}
    </>
  );
};

export default OutsideLink;
