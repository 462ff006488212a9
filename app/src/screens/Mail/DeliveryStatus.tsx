import type { MailMessage } from '@groupware/core/mail';
import { resendMail } from '../../api/mail';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

/** What has become of a mail to outside addresses, for its sender. */
export function DeliveryStatus({ mail }: { mail: MailMessage }) {
  const { id, pending, undelivered, unconfirmed, problems } = mail;
  const resend = useAction(resendMail, { refreshes: ['mail'] });

  /** A line for each reason, with the addresses that it holds for. */
  function explain(missed: string[], heading: 'mail.undeliveredTo' | 'mail.unconfirmedFor') {
    const reasonOf = (missing: string) =>
      problems.find(({ address }) => address === missing)?.reason ?? '';
    return [...new Set(missed.map(reasonOf))]
      .map((reason) => {
        const addresses = missed.filter((address) => reasonOf(address) === reason).join(', ');
        return `${t(heading, { addresses })} ${reason}`.trim();
      })
      .join('\n');
  }

  return (
    <>
      {undelivered.length > 0 && (
        <Callout tone="danger">{explain(undelivered, 'mail.undeliveredTo')}</Callout>
      )}
      {unconfirmed.length > 0 && (
        <Callout tone="warning">{explain(unconfirmed, 'mail.unconfirmedFor')}</Callout>
      )}
      {pending.length > 0 ? (
        <Callout>{t('mail.sendingTo', { addresses: pending.join(', ') })}</Callout>
      ) : (
        undelivered.length + unconfirmed.length > 0 && (
          <Button
            kind="secondary"
            label={t('mail.sendAgain')}
            busy={resend.busy}
            onPress={() => resend.run(id)}
          />
        )
      )}
    </>
  );
}
