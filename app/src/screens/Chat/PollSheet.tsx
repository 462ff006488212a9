import { isClosed, MAX_POLL_OPTIONS, newPollSchema } from '@groupware/core/chat';
import { DAY, HOUR, toInstant } from '@groupware/core/time';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, IconButton } from '../../components/Button';
import { ChipsField, SwitchField } from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { present } from '../../stores/overlays';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/format';
import { outbox } from './outbox';
import type { Unsent } from './outbox';

const MIN_OPTIONS = 2;

/** A poll that is being mended keeps its closing time, unless that has passed. */
const closingTimes = (closesAt: string | null = null) => [
  ...(closesAt && !isClosed({ closesAt }, Date.now())
    ? [{ value: closesAt, label: formatInstant(closesAt) }]
    : []),
  { value: null, label: t('chat.closing.never') },
  { value: toInstant(Date.now() + HOUR), label: t('chat.closing.hour') },
  { value: toInstant(Date.now() + DAY), label: t('chat.closing.day') },
  { value: toInstant(Date.now() + 7 * DAY), label: t('chat.closing.week') },
];

/** With `queued`, the new poll takes the place of that one in the outbox. */
export const openPollForm = (roomId: string, queued?: Unsent) =>
  present((close) => <PollSheet roomId={roomId} queued={queued} close={close} />);

function PollSheet({
  roomId,
  queued,
  close,
}: {
  roomId: string;
  queued?: Unsent;
  close: () => void;
}) {
  const [closings] = useState(() => closingTimes(queued?.poll?.closesAt));
  const form = useServerForm({
    schema: newPollSchema,
    defaultValues: {
      question: '',
      options: ['', ''],
      multi: false,
      ...queued?.poll,
      closesAt: closings[0]?.value,
    },
    send(poll) {
      if (queued) outbox.discard(queued);
      return Promise.resolve(outbox.add({ roomId, text: '', poll }));
    },
    onSaved: () => close(),
  });
  const options = useWatch({ control: form.control, name: 'options' });
  const setOptions = (labels: string[]) => form.setValue('options', labels, { shouldDirty: true });

  return (
    <FormSheet form={form} title={t('chat.newPoll')} label={t('chat.sendPoll')} onClose={close}>
      <TextField form={form} name="question" label={t('chat.question')} autoFocus />
      {options.map((_, index) => (
        <TextField
          key={index}
          form={form}
          name={`options.${index}`}
          label={t('chat.option', { number: index + 1 })}
          action={
            options.length > MIN_OPTIONS && (
              <IconButton
                icon="close"
                label={t('chat.removeOption', { number: index + 1 })}
                onPress={() => setOptions(options.filter((_label, other) => other !== index))}
              />
            )
          }
        />
      ))}
      {options.length < MAX_POLL_OPTIONS && (
        <Button
          kind="plain"
          icon="add"
          label={t('chat.addOption')}
          onPress={() => setOptions([...options, ''])}
        />
      )}
      <SwitchField form={form} name="multi" label={t('chat.multi')} />
      <ChipsField form={form} name="closesAt" label={t('chat.closes')} options={closings} />
    </FormSheet>
  );
}
