import {Component} from 'react';
import type {ReactNode} from 'react';
import Backdrop from './Backdrop';
import Button from './Button';
import Callout from './Callout';
import Page from './Page';

type CrashGuardProps = {children: ReactNode};
type CrashGuardState = {crashed: boolean};

/** An uncaught error in a screen would end the process that also tracks. */
export default class CrashGuard extends Component<
  CrashGuardProps,
  CrashGuardState
> {
  state: CrashGuardState = {crashed: false};

  static getDerivedStateFromError(): CrashGuardState {
    return {crashed: true};
  }

  render(): ReactNode {
    if (!this.state.crashed) {
      return this.props.children;
    }
    return (
      <Backdrop>
        <Page layout="centred">
          <Callout
            tone="danger"
            title="This screen stopped working"
            detail="Phones that were tracking carry on."
          />
          <Button
            kind="main"
            label="Reopen"
            onPress={() => this.setState({crashed: false})}
          />
        </Page>
      </Backdrop>
    );
  }
}
