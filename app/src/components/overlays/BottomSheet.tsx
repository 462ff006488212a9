import { use, useEffect, useId, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { leaveEscapeToInputMethod, rememberFocus } from '../../helpers/keyboard';
import { t } from '../../i18n';
import { space } from '../../styles/tokens';
import { IconButton } from '../Button';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { OverlayHost, OwnOverlay } from './OverlayHost';
import { useStyles } from './overlays.styles';
import { useOverlays } from '../../stores/overlays';
import { SlideIn } from './SlideIn';

/** Above the tallest sheet, so that a toast does not cover its Close button. */
const TOAST_ROOM = 64;

export interface BottomSheetProps extends PropsWithChildren {
  title: string;
  onClose: () => unknown;
  /** Buttons that stay in view under the body. */
  footer?: ReactNode;
  /** The body is a list that scrolls by itself. */
  bodyIsList?: boolean;
}

/** A bottom sheet. Open one with `present`. */
export function BottomSheet({ title, onClose, footer, bodyIsList, children }: BottomSheetProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const id = useId();
  const isCovered = useOverlays(({ hosts }) => hosts.slice(0, -1).includes(id));
  const overlay = use(OwnOverlay);
  useEffect(leaveEscapeToInputMethod, []);
  // The modal does this too late for a sheet that focuses a field as it opens.
  const [returnFocus] = useState(rememberFocus);
  useEffect(() => returnFocus, [returnFocus]);
  const close = () => onClose();
  return (
    <Modal
      transparent
      visible={!overlay?.isLeaving}
      // Only iOS waits for this. The web also calls it whenever a sheet unmounts.
      onDismiss={overlay?.isLeaving ? overlay.remove : undefined}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // On a phone the sheet on top is this one's child, and would be hidden with it.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={close}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { paddingTop: top + TOAST_ROOM }]}
      >
        <Touchable
          role="none"
          accessible={false}
          tabIndex={-1}
          onPress={close}
          style={StyleSheet.absoluteFill}
        />
        <SlideIn
          style={[styles.sheet, bodyIsList && styles.tall, { paddingBottom: bottom + space.lg }]}
        >
          <Row style={styles.heading}>
            <Text role="heading" variant="heading" grow numberOfLines={2}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={close} />
          </Row>
          {bodyIsList ? (
            <Column grow>{children}</Column>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </SlideIn>
      </KeyboardAvoidingView>
      <OverlayHost id={id} />
    </Modal>
  );
}
