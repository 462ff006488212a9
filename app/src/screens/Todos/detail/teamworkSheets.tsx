import type { Day } from '@groupware/core/time';
import { addDays } from '@groupware/core/time';
import type { Todo } from '@groupware/core/todos';
import {
  daysAheadHere,
  dueDayHere,
  handBackSchema,
  newExtensionSchema,
  progressSchema,
} from '@groupware/core/todos';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { addProgress, askForTime, handBack } from '../../../api/todos';
import { DateTimeField } from '../../../components/form/ChoiceFields';
import { FormSheet } from '../../../components/form/Submit';
import { TextField } from '../../../components/form/TextFields';
import { present } from '../../../stores/overlays';
import { showToast } from '../../../stores/toast';
import { useServerForm } from '../../../hooks/useServerForm';
import { t } from '../../../i18n';
import { currentDay } from '../../../i18n/format';
import { PlanCallout } from '../warnings/PlanCallout';
import { planOn } from '../warnings/plans';

interface Props {
  todo: Todo;
  close: (saved?: boolean) => void;
}

/** Each resolves to true once it is sent. */
const opener = (Form: (props: Props) => ReactNode) => (todo: Todo) =>
  present<boolean>((close) => <Form todo={todo} close={close} />);

export const openProgress = opener(ProgressSheet);
export const openHandBack = opener(HandBackSheet);

export const openAskForTime = (todo: Todo, suggested?: Day) =>
  present<boolean>((close) => <AskForTimeSheet todo={todo} suggested={suggested} close={close} />);

function ProgressSheet({ todo, close }: Props) {
  const form = useServerForm({
    schema: progressSchema,
    defaultValues: { done: null, next: null, blockedBy: null },
    send: (update, key) => addProgress(todo.id, update, key),
    onSaved: () => close(true),
    draft: `todo/${todo.id}/progress`,
  });
  return (
    <FormSheet
      form={form}
      title={t('todos.teamwork.postUpdate')}
      label={t('todos.teamwork.post')}
      onClose={close}
    >
      {(['done', 'next', 'blockedBy'] as const).map((name) => (
        <TextField
          key={name}
          form={form}
          name={name}
          label={t(`todos.teamwork.progress.${name}`)}
          hint={name === 'blockedBy' ? t('todos.teamwork.blockerHint') : undefined}
          nullable
        />
      ))}
    </FormSheet>
  );
}

function AskForTimeSheet({ todo, suggested, close }: Props & { suggested?: Day }) {
  const today = currentDay();
  const dueHere = dueDayHere(todo) ?? today;
  const form = useServerForm({
    schema: newExtensionSchema,
    defaultValues: { due: suggested ?? addDays(dueHere > today ? dueHere : today, 1), reason: '' },
    send: ({ due, reason }, key) =>
      askForTime(todo.id, { due: addDays(due, -daysAheadHere(todo)), reason }, key),
    onSaved: () => close(true),
    draft: `todo/${todo.id}/extension`,
  });
  const asked = useWatch({ control: form.control, name: 'due' });
  return (
    <FormSheet
      form={form}
      title={t('todos.teamwork.askForTime')}
      label={t('todos.teamwork.ask')}
      onClose={close}
    >
      <DateTimeField form={form} name="due" mode="date" label={t('todos.teamwork.newDay')} />
      <PlanCallout
        plans={[planOn(asked, todo)]}
        after={dueHere}
        onPick={(day) => form.setValue('due', day)}
      />
      <TextField form={form} name="reason" label={t('todos.teamwork.reason')} multiline />
    </FormSheet>
  );
}

function HandBackSheet({ todo, close }: Props) {
  const title = t('todos.teamwork.handBack');
  const form = useServerForm({
    schema: handBackSchema,
    defaultValues: { reason: '' },
    send: ({ reason }, key) => handBack(todo.id, reason, key),
    onSaved() {
      const { name } = todo.creator;
      showToast(t(`todos.teamwork.${todo.list ? 'leftToTake' : 'handedBack'}`, { name }));
      close(true);
    },
    draft: `todo/${todo.id}/hand-back`,
  });
  return (
    <FormSheet form={form} title={title} label={title} onClose={close}>
      <TextField form={form} name="reason" label={t('todos.teamwork.reason')} multiline autoFocus />
    </FormSheet>
  );
}
