import { useQuery } from '@tanstack/react-query';
import { fetchSharedList, sharedListsQuery } from '../../../api/sharedLists';
import { SelectField } from '../../../components/form/ChoiceFields';
import { Field, useField } from '../../../components/form/Field';
import type { FieldProps } from '../../../components/form/Field';
import { PickerBox } from '../../../components/form/PickerBox';
import { chooseOne } from '../../../components/overlays/prompts';
import { useIdentity } from '../../../context/session';
import { useNames } from '../../../hooks/useNames';
import type { ServerForm } from '../../../hooks/useServerForm';
import { t } from '../../../i18n';
import { pickAssignee } from '../pickAssignee';
import { listOptions, sectionOptions } from '../sharedLists/wording';
import type { TodoFormValues } from './editing';

/** A new to-do's list and section. Draws nothing for someone who has no list. */
export function ListFields({ form }: { form: ServerForm<TodoFormValues> }) {
  const myId = useIdentity().user.id;
  const { data: lists = [] } = useQuery(sharedListsQuery);
  const label = t('todos.fields.listId');
  const field = useField<string, TodoFormValues>({ form, name: 'listId', label });
  const listId = field.value ?? null;
  const list = lists.find(({ id }) => id === listId);

  async function choose() {
    const chosen = await chooseOne(label, listOptions(lists), listId);
    if (!chosen || chosen.value === listId) return;
    field.setValue(chosen.value);
    form.setValue('sectionId', null);
    // Only a to-do in a list can be unassigned, and only a member can have it there.
    const assigneeId = form.getValues('assigneeId');
    if (!chosen.value) return form.setValue('assigneeId', assigneeId ?? myId);
    const memberIds = (await fetchSharedList(chosen.value).catch(() => undefined))?.memberIds;
    if (assigneeId && memberIds?.includes(assigneeId) === false) form.setValue('assigneeId', null);
  }

  if (lists.length === 0 && !listId) return null;
  return (
    <>
      <Field {...field.frame} hint={list && t('todoLists.relist.seenBy')}>
        <PickerBox
          label={label}
          value={listId ? list?.name : t('todoLists.relist.none')}
          icon="list-outline"
          onPress={choose}
        />
      </Field>
      {list && list.sections.length > 0 && (
        <SelectField
          form={form}
          name="sectionId"
          label={t('todos.fields.sectionId')}
          options={sectionOptions(list.sections)}
        />
      )}
    </>
  );
}

export function AssigneeField(props: FieldProps<TodoFormValues> & { listId: string | null }) {
  const { value, setValue, frame } = useField<string, TodoFormValues>(props);
  const [assignee = null] = useNames(value ? [value] : []);
  async function pick() {
    const picked = await pickAssignee(props.listId, assignee);
    if (picked !== undefined) setValue(picked && picked.id);
  }
  return (
    <Field {...frame}>
      <PickerBox
        label={props.label}
        value={assignee?.name ?? t('todos.unassigned')}
        icon="person-outline"
        onPress={pick}
      />
    </Field>
  );
}
