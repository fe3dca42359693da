import {useNavigation} from '@react-navigation/native';

export const useOpenParticipant = (): ((participantId: string) => void) => {
  const navigation = useNavigation();
  return participantId =>
    navigation.navigate('ParticipantDetail', {participantId});
};
