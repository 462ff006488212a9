import { HeaderHeightContext } from '@react-navigation/elements';
import { use } from 'react';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useIsOffline } from '../api/connection';
import { useUpgradeAdvice } from '../api/serverVersion';
import { useBottomInset } from '../hooks/useBottomInset';
import { t } from '../i18n';
import { foot } from '../styles/tokens';
import { Banner } from './Banner';
import { CreateButton } from './Button';
import type { Pressed } from './Button';
import { useStyles } from './Page.styles';

/** Wraps every screen, through the navigator: it makes room for the keyboard, and bounds the width. */
export function ScreenFrame({ fullWidth, children }: PropsWithChildren<{ fullWidth?: boolean }>) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView
      testID="screen"
      behavior="padding"
      keyboardVerticalOffset={use(HeaderHeightContext)}
      style={styles.page}
    >
      <View style={[styles.column, !fullWidth && styles.readable]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** Says what stands between the app and its server, if anything does. */
export function ConnectionBanner() {
  const upgradeAdvice = useUpgradeAdvice();
  const message = useIsOffline() ? t('common.offlineBanner') : upgradeAdvice;
  return message ? <Banner message={message} /> : null;
}

/** The scrolling body of a screen that is not a list. */
export function Page({ create, children }: PropsWithChildren<{ create?: Pressed }>) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + foot.room;
  return (
    <>
      {create && <CreateButton {...create} />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </>
  );
}
