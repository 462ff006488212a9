import { StackActions, useNavigation } from '@react-navigation/native';

/** Gives the function that shows a message in its room, from there or from a screen above it. */
export function useShowMessage(roomId: string) {
  const navigation = useNavigation();
  return (message: string) =>
    navigation.dispatch(StackActions.popTo('Room', { id: roomId, message }));
}
