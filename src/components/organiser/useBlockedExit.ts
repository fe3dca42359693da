import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import type {NavigationAction} from '@react-navigation/native';
import {useState} from 'react';

type BlockedExit = {proceed(): void; cancel(): void};

/** While `isDirty`, blocks navigation that would remove the screen, and returns it for confirmation. */
export const useBlockedExit = (isDirty: boolean): BlockedExit | null => {
  const navigation = useNavigation();
  const route = useRoute();
  const [action, setAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({data}) => {
    // A covered screen shows no dialog.
    if (!navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    }
    setAction(data.action);
  });

  return (
    action && {
      proceed: () => navigation.dispatch(action),
      cancel: () => setAction(null),
    }
  );
};
