import type { SignedIn } from '@groupware/core/auth';
import { noteCodesSaved } from '../../api/security';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { copyText } from '../../components/CopyRow';
import { Column } from '../../components/Layout';
import { Callout } from '../../components/Callout';
import { present } from '../../stores/overlays';
import { confirm } from '../../components/overlays/prompts';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

/** Shows what a sign-in tells only once. The session has begun, so leaving the app loses no more. */
export async function showSignInNews({ recoveryCodes, notice }: SignedIn) {
  if (recoveryCodes) await showRecoveryCodes(recoveryCodes);
  if (notice) await showResetWarning(notice);
}

export function showRecoveryCodes(codes: string[]) {
  const lines = codes.join('\n');
  const confirmLeaving = () =>
    confirm({
      title: t('security.leaveCodesTitle'),
      message: t('security.leaveCodesMessage'),
      confirmLabel: t('common.close'),
    });
  return present((close) => (
    <BottomSheet
      title={t('security.recoveryTitle')}
      onClose={async () => (await confirmLeaving()) && close()}
      footer={
        <Column gap="sm">
          <Button
            kind="secondary"
            icon="copy-outline"
            label={t('security.copyCodes')}
            onPress={() => copyText(lines)}
          />
          <Button
            label={t('security.savedCodes')}
            onPress={() => {
              // If this is lost, the app only offers a fresh set once more.
              noteCodesSaved().catch(() => undefined);
              close();
            }}
          />
        </Column>
      }
    >
      <Text color="muted">{t('security.recoveryIntro')}</Text>
      <Card>
        <Text testID="recovery-codes" variant="small" selectable centered>
          {lines}
        </Text>
      </Card>
    </BottomSheet>
  ));
}

const showResetWarning = (notice: string) =>
  present((close) => (
    <BottomSheet
      title={t('security.noticeTitle')}
      onClose={close}
      footer={<Button label={t('common.continue')} onPress={close} />}
    >
      <Callout tone="warning">{notice}</Callout>
      <Text color="muted">{t('security.noticeHint')}</Text>
    </BottomSheet>
  ));
