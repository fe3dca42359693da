import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {CommitteeRoutes} from '../screens/committee/routes';
import type {OrganiserRoutes} from '../screens/organiser/routes';
import type {ParticipantRoutes} from '../screens/participant/routes';

export type AppRoutes = ParticipantRoutes &
  CommitteeRoutes &
  OrganiserRoutes & {SignIn: undefined};

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<
  AppRoutes,
  Name
>;

/** A screen with a `path` can be opened by a link. `title` names the browser's tab. */
export type ScreenTable<Names extends keyof AppRoutes> = {
  [Name in Names]: {
    component: ComponentType<ScreenProps<Name>>;
    title: string;
    path?: string;
  };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppRoutes {}
  }
}
