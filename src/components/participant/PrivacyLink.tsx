import type {ReactElement} from 'react';
import {usePorts} from '../../contexts/PortsContext';
import OutsideLink from './OutsideLink';

const PrivacyLink = (): ReactElement => {
  const url = `${usePorts().serverUrl}/privacy`;
  return (
    <OutsideLink
      kind="link"
      label="Privacy policy"
      url={url}
      otherwise={`It is at ${url}`}
    />
  );
};

export default PrivacyLink;
