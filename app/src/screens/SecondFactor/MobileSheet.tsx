import { mobileSchema } from '@groupware/core/auth';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { present } from '../../stores/overlays';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';

interface Props<Result> {
  title: string;
  send: (mobile: string) => Promise<Result>;
  close: (result?: Result) => void;
}

/** Asks for a number until `send` takes it, and resolves to what that gave. */
export const askForMobile = <Result,>(title: string, send: Props<Result>['send']) =>
  present<Result>((close) => <MobileSheet title={title} send={send} close={close} />);

function MobileSheet<Result>({ title, send, close }: Props<Result>) {
  const form = useServerForm({
    schema: mobileSchema,
    defaultValues: { mobile: '' },
    send: ({ mobile }) => send(mobile),
    onSaved: close,
  });
  return (
    <FormSheet form={form} title={title} label={t('security.send')} onClose={() => close()}>
      <TextField
        form={form}
        name="mobile"
        label={t('security.mobile')}
        hint={t('security.mobileHint')}
        inputMode="tel"
        autoComplete="tel"
        autoFocus
      />
    </FormSheet>
  );
}
