import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import type { ReactNode } from 'react';
import { Row } from '../components/Layout';

/** Sets the screen's header from inside it: a title, and `HeaderButton`s on the right. */
export function useHeader({ title, actions }: { title?: string; actions?: ReactNode }) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      ...(title && { title }),
      headerRight: () => <Row gap="xxs">{actions}</Row>,
    });
  }, [navigation, title, actions]);
}
