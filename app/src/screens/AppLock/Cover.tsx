import type { PropsWithChildren } from 'react';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { brandPalette } from '../../styles/palettes';

/** Lies over everything, open sheets included. */
export function Cover({ children }: PropsWithChildren) {
  const sheet = (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: brandPalette.page }]}>
      {children}
    </View>
  );
  // iOS presents no modal beside another.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{sheet}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      {sheet}
    </Modal>
  );
}
