import { messageEditSchema } from '@groupware/core/chat';
import type { Message } from '@groupware/core/chat';
import { editMessage } from '../../api/chat';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { present } from '../../stores/overlays';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';

export const openMessageEditor = (message: Message) =>
  present((close) => <EditMessageSheet message={message} close={close} />);

function EditMessageSheet({ message, close }: { message: Message; close: () => void }) {
  const form = useServerForm({
    schema: messageEditSchema,
    defaultValues: { text: message.text },
    send: ({ text }) => editMessage(message.id, text),
    onSaved: () => close(),
  });
  return (
    <FormSheet form={form} title={t('chat.editMessage')} onClose={close}>
      <TextField form={form} name="text" label={t('chat.text')} multiline autoFocus />
    </FormSheet>
  );
}
