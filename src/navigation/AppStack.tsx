import {NavigationContainer} from '@react-navigation/native';
import type {LinkingOptions} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {
  ComponentProps,
  ComponentType,
  ReactElement,
  ReactNode,
} from 'react';
import Backdrop from '../components/Backdrop';
import CommitteeFrame from '../components/committee/CommitteeFrame';
import RaceWatch from '../components/committee/RaceWatch';
import Wall from '../components/committee/Wall';
import DialogHost from '../components/DialogHost';
import {committeeScreens} from '../screens/committee/routes';
import SignInScreen from '../screens/committee/SignInScreen';
import {organiserScreens} from '../screens/organiser/routes';
import {
  participantScreens,
  useParticipantScreens,
} from '../screens/participant/routes';
import {useStaffStore} from '../stores/staffStore';
import type {AppRoutes, ScreenTable} from './routes';

type AnyScreens = Partial<ScreenTable<keyof AppRoutes>>;

const Stack = createNativeStackNavigator<AppRoutes>();

const signInScreen: ScreenTable<'SignIn'> = {
  SignIn: {component: SignInScreen, title: 'Sign in', path: 'console/sign-in'},
};
const staffScreens = {...committeeScreens, ...organiserScreens};

const linking: LinkingOptions<AppRoutes> = {
  prefixes: ['sweepline://'],
  config: {
    screens: Object.fromEntries(
      Object.entries({
        ...participantScreens,
        ...signInScreen,
        ...staffScreens,
      }).flatMap(([name, {path}]) => (path ? [[name, path]] : [])),
    ),
  },
};

const renderScreens = (screens: AnyScreens): ReactElement[] =>
  Object.entries(screens).map(([name, {component, title}]) => (
    <Stack.Screen
      key={name}
      name={name as keyof AppRoutes}
      component={component as ComponentType}
      options={{title: `${title} · Sweepline`}}
    />
  ));

const renderOnBackdrop = ({children}: {children: ReactNode}): ReactElement => (
  <Backdrop>{children}</Backdrop>
);

const renderForStaff = ({children}: {children: ReactNode}): ReactElement => (
  <Backdrop>
    <CommitteeFrame>{children}</CommitteeFrame>
  </Backdrop>
);

const renderOnWall = ({
  state,
  children,
}: ComponentProps<typeof Wall>): ReactElement => (
  <Wall state={state}>{children}</Wall>
);

/** Holds the screens that the person may see now. The first of them opens. */
const AppStack = (): ReactElement => {
  const {restored, token, ended} = useStaffStore();
  const participant = useParticipantScreens();

  if (!restored || !participant) {
    return <Backdrop />;
  }

  const signedOutScreens = ended
    ? {...signInScreen, ...participant}
    : {...participant, ...signInScreen};

  return (
    <NavigationContainer linking={linking}>
      <Stack.Navigator
        layout={renderOnWall}
        screenOptions={{headerShown: false}}
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled">
        {token ? (
          <Stack.Group
            screenLayout={renderForStaff}
            screenOptions={{animation: 'none'}}>
            {renderScreens(staffScreens)}
          </Stack.Group>
        ) : (
          <Stack.Group screenLayout={renderOnBackdrop}>
            {renderScreens(signedOutScreens)}
          </Stack.Group>
        )}
      </Stack.Navigator>
      {token !== null && <RaceWatch />}
      <DialogHost />
    </NavigationContainer>
  );
};

export default AppStack;
