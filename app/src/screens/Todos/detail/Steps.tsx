import type { Step, StepChanges, Todo } from '@groupware/core/todos';
import { newStepSchema, stepTitle } from '@groupware/core/todos';
import { optimistically, pendingChangeOf } from '../../../api/todoCache';
import { addStep, changeStep, removeStep } from '../../../api/todos';
import { IconButton } from '../../../components/Button';
import { Section, SectionTitle } from '../../../components/Card';
import { DraftStatus } from '../../../components/form/DraftStatus';
import { Input } from '../../../components/form/Input';
import { FormSheet } from '../../../components/form/Submit';
import { TextField } from '../../../components/form/TextFields';
import { Column, Row } from '../../../components/Layout';
import { Callout } from '../../../components/Callout';
import { present } from '../../../stores/overlays';
import { showMenu } from '../../../components/overlays/prompts';
import { showError } from '../../../stores/toast';
import { Text } from '../../../components/Text';
import { useEntryBox } from '../../../hooks/useEntryBox';
import { useServerForm } from '../../../hooks/useServerForm';
import { t } from '../../../i18n';
import { CheckCircle } from '../CheckCircle';
import { StepProgress } from '../StepProgress';
import { useStyles } from '../todos.styles';
import { styles } from './detail.styles';

export function Steps({ todo }: { todo: Todo }) {
  if (!todo.can.work && todo.steps.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionTitle>{t('todos.fields.steps')}</SectionTitle>
      <StepProgress steps={todo.steps} />
      <Section>
        {todo.steps.map((step) => (
          <StepRow key={step.id} todo={todo} step={step} />
        ))}
      </Section>
      {todo.can.work && <NewStep todo={todo} />}
    </Column>
  );
}

function NewStep({ todo }: { todo: Todo }) {
  const { text, setText, isEmpty, failure, draft, submit } = useEntryBox({
    rule: stepTitle().required(),
    send: (entry, key) => addStep(todo.id, entry.text, key),
    draft: `todo/${todo.id}/step`,
  });
  return (
    <>
      <Input
        aria-label={t('todos.steps.add')}
        placeholder={t('todos.steps.add')}
        icon="add"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        submitBehavior="submit"
        // The web build knows only the older name.
        blurOnSubmit={false}
        action={
          !isEmpty && (
            <IconButton
              icon="arrow-up-circle"
              color="accent"
              label={t('common.add')}
              onPress={submit}
            />
          )
        }
      />
      <DraftStatus draft={draft} />
      {failure !== null && <Callout tone="danger">{failure}</Callout>}
    </>
  );
}

interface StepProps {
  todo: Todo;
  step: Step;
}

function StepRow({ todo, step }: StepProps) {
  const { struck } = useStyles();
  const { title, done } = step;
  const place = todo.steps.indexOf(step);
  const showing = (steps: Step[], send: () => Promise<unknown>) =>
    optimistically({ [todo.id]: { steps } }, send).catch(showError);
  const others = () =>
    (pendingChangeOf(todo.id)?.steps ?? todo.steps).filter(({ id }) => id !== step.id);

  function change(changes: Pick<StepChanges, 'done' | 'position'>) {
    const steps = others();
    steps.splice(changes.position ?? place, 0, { ...step, done: changes.done ?? done });
    return showing(steps, () => changeStep(todo.id, step.id, changes));
  }

  const openMenu = () =>
    showMenu(title, [
      {
        label: t('common.rename'),
        icon: 'create-outline',
        run: () => present((close) => <RenameSheet todo={todo} step={step} close={close} />),
      },
      place > 0 && {
        label: t('todos.steps.up'),
        icon: 'arrow-up',
        run: () => change({ position: place - 1 }),
      },
      place < todo.steps.length - 1 && {
        label: t('todos.steps.down'),
        icon: 'arrow-down',
        run: () => change({ position: place + 1 }),
      },
      {
        label: t('common.delete'),
        icon: 'trash-outline',
        destructive: true,
        run: () => showing(others(), () => removeStep(todo.id, step.id)),
      },
    ]);

  return (
    <Row gap="xxs">
      <CheckCircle
        label={title}
        checked={done}
        disabled={!todo.can.work}
        onPress={() => change({ done: !done })}
      />
      <Text color={done ? 'muted' : 'text'} grow style={[styles.stepTitle, done && struck]}>
        {title}
      </Text>
      <IconButton
        icon="ellipsis-horizontal"
        color="outline"
        label={t('todos.card.actions', { title })}
        disabled={!todo.can.work}
        onPress={openMenu}
      />
    </Row>
  );
}

function RenameSheet({ todo, step, close }: StepProps & { close: () => void }) {
  const form = useServerForm({
    schema: newStepSchema,
    defaultValues: { title: step.title },
    send: (changes) => changeStep(todo.id, step.id, changes),
    onSaved: () => close(),
  });
  return (
    <FormSheet form={form} title={t('common.rename')} onClose={close}>
      <TextField form={form} name="title" label={t('todos.steps.title')} autoFocus />
    </FormSheet>
  );
}
