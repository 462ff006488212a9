import { shape, textThat } from '@groupware/core/validation';
import { parseServerUrl, useConnection } from '../../api/connection';
import { connectTo } from '../../api/serverAddress';
import { FormSheet } from '../../components/form/Submit';
import { TextField, VERBATIM } from '../../components/form/TextFields';
import { present } from '../../stores/overlays';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';

const schema = shape({
  address: textThat((typed) => parseServerUrl(typed) !== null, t('signIn.serverInvalid')).defined(),
});

export const askForServer = () => present((close) => <ServerSheet close={close} />);

/** Makes an action ask for the server's address first, while there is none. */
export const withServer = (action: () => void) => () => {
  const isSet = () => useConnection.getState().serverUrl !== '';
  if (isSet()) action();
  else void askForServer().then(() => isSet() && action());
};

function ServerSheet({ close }: { close: () => void }) {
  const form = useServerForm({
    schema,
    defaultValues: { address: useConnection((connection) => connection.serverUrl) },
    send: ({ address }) => connectTo(parseServerUrl(address) ?? ''),
    onSaved: close,
  });
  return (
    <FormSheet form={form} title={t('signIn.server')} onClose={close}>
      <TextField
        form={form}
        name="address"
        label={t('signIn.server')}
        hint={t('signIn.serverHint')}
        inputMode="url"
        autoFocus
        {...VERBATIM}
      />
    </FormSheet>
  );
}
