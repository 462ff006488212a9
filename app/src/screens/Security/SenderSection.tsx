import type { SenderState } from '@groupware/core/auth';
import { refresh } from '../../api/queryClient';
import { sendTest, switchSender } from '../../api/security';
import { Section } from '../../components/Card';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { confirm } from '../../components/overlays/prompts';
import { showToast } from '../../stores/toast';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/format';
import { askForMobile } from '../SecondFactor';

export function SenderSection({ method, setUp, allowed, peopleEnrolled, lastError }: SenderState) {
  const title = t(`security.codesBy.${method}`);
  const testTitle = t(`security.test.${method}`);
  const enrolled = t('security.enrolledCount', { count: peopleEnrolled });
  const change = useAction((on: boolean) => switchSender(method, on), { refreshes: ['security'] });

  // A failure changes the screen too: it is the new last error.
  const send = (mobile?: string) =>
    sendTest(method, { mobile }).finally(() => void refresh('security'));
  const test = useAction(() => (method === 'sms' ? askForMobile(testTitle, send) : send()), {
    onDone: (sent) => sent && showToast(t('security.testSent', sent)),
  });

  async function setAllowed(on: boolean) {
    const message = `${enrolled} ${t('security.switchOffMessage')}`;
    const question = { title, message, confirmLabel: t('security.switchOff'), destructive: true };
    if (on || peopleEnrolled === 0 || (await confirm(question))) change.run(on);
  }

  if (!setUp) {
    return (
      <Section>
        <ListRow title={title} subtitle={t('security.obstacles.not_set_up')} color="muted" />
      </Section>
    );
  }
  return (
    <Section>
      <SwitchRow title={title} subtitle={enrolled} on={allowed} onChange={setAllowed} />
      <ListRow
        icon="paper-plane-outline"
        title={testTitle}
        onPress={() => test.busy || test.run()}
      />
      {lastError && (
        <ListRow
          icon="alert-circle-outline"
          color="danger"
          title={t('security.lastError', { when: formatInstant(lastError.at) })}
          subtitle={lastError.message}
        />
      )}
    </Section>
  );
}
