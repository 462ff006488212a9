import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../styles/tokens';

/** Sets the screen's header from inside it: a title, and `HeaderButton`s on the right. */
export function useHeader({ title, actions }: { title?: string; actions?: ReactNode }) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      ...(title && { title }),
      // iOS 26 draws a pill around whatever is here, even an empty view.
      headerRight: actions ? () => <View style={styles.actions}>{actions}</View> : undefined,
    });
  }, [navigation, title, actions]);
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
});
