import type { Room } from '@groupware/core/chat';
import { excerpt } from '@groupware/core/text';
import type { ListSection, ListSummary, NewList } from '@groupware/core/todos';
import {
  LIST_LIMITS,
  listCopySchema,
  newListSchema,
  newSectionSchema,
} from '@groupware/core/todos';
import { failedWith } from '../../../api/errors';
import { addSection, copyList, createList, fetchSharedList } from '../../../api/sharedLists';
import { Callout } from '../../../components/Callout';
import { DateTimeField } from '../../../components/form/ChoiceFields';
import { PeopleField } from '../../../components/form/PeopleFields';
import { FormSheet } from '../../../components/form/Submit';
import { TextField } from '../../../components/form/TextFields';
import { useIdentity } from '../../../context/session';
import { useServerForm } from '../../../hooks/useServerForm';
import { t } from '../../../i18n';
import { currentDay } from '../../../i18n/format';
import { navigationRef } from '../../../routing/links';
import { present } from '../../../stores/overlays';

interface Closing<Result> {
  close: (result?: Result) => void;
}

const asName = (words: string) => excerpt(words, LIST_LIMITS.name - 1);

const openMade = (list?: ListSummary) =>
  list && navigationRef.navigate('TodoList', { id: list.id });

/** Asks for a new list, which follows the room if one is given, and opens it. */
export const startList = async (room?: Room) =>
  openMade(await present<ListSummary>((close) => <NewListSheet room={room} close={close} />));

/** If a colleague has just started the room's list, that one is the list that was wanted. */
const createOrJoin = (list: NewList, key: string) =>
  createList(list, key).catch((error: unknown) => {
    if (!failedWith(error, 'conflict') || typeof error.body.listId !== 'string') throw error;
    return fetchSharedList(error.body.listId);
  });

function NewListSheet({ room, close }: Closing<ListSummary> & { room?: Room }) {
  const { user } = useIdentity();
  const form = useServerForm({
    schema: newListSchema,
    defaultValues: room
      ? { name: asName(room.title), roomId: room.id }
      : { name: '', memberIds: [] },
    send: createOrJoin,
    onSaved: close,
    draft: room ? undefined : 'todo-list',
  });
  return (
    <FormSheet
      form={form}
      title={t('todoLists.start.title')}
      label={t('todoLists.start.submit')}
      onClose={close}
    >
      <TextField form={form} name="name" label={t('todoLists.name')} autoFocus={!room} />
      {room ? (
        <Callout>{t('todoLists.start.roomHint', { name: room.title })}</Callout>
      ) : (
        <PeopleField
          form={form}
          name="memberIds"
          label={t('todoLists.members.title')}
          hint={t('todoLists.start.membersHint')}
          excluded={[user.id]}
        />
      )}
    </FormSheet>
  );
}

/** Asks for a copy's name and first day, and opens it. */
export const startCopy = async (list: ListSummary) =>
  openMade(await present<ListSummary>((close) => <CopySheet list={list} close={close} />));

function CopySheet({ list, close }: Closing<ListSummary> & { list: ListSummary }) {
  const form = useServerForm({
    schema: listCopySchema,
    defaultValues: {
      name: asName(t('todoLists.copy.name', { name: list.name })),
      startOn: currentDay(),
    },
    send: (copy, key) => copyList(list.id, copy, key),
    onSaved: close,
  });
  const keepsRoom = list.roomId !== null && !list.archived;
  const hints = [t('todoLists.copy.hint'), keepsRoom && t('todoLists.copy.roomHint')];
  return (
    <FormSheet
      form={form}
      title={t('todoLists.copy.title')}
      label={t('todoLists.copy.submit')}
      onClose={close}
    >
      <TextField form={form} name="name" label={t('todoLists.name')} selectTextOnFocus />
      <DateTimeField
        form={form}
        name="startOn"
        mode="date"
        label={t('todoLists.copy.startOn')}
        hint={t('todoLists.copy.startHint')}
      />
      <Callout>{hints.filter(Boolean).join(' ')}</Callout>
    </FormSheet>
  );
}

interface Naming<Result> {
  title: string;
  name: string;
  save: (name: string, idempotencyKey: string) => Promise<Result>;
}

/** Asks for the name of a list or a section. Resolves to what `save` gave. */
const askForName = <Result,>(naming: Naming<Result>) =>
  present<Result>((close) => <NameSheet {...naming} close={close} />);

export const rename = (name: string, save: (name: string) => Promise<unknown>) =>
  askForName({ title: t('common.rename'), name, save });

export const askForSection = (listId: string) =>
  askForName<ListSection>({
    title: t('todoLists.sections.add'),
    name: '',
    save: (name, key) => addSection(listId, name, key),
  });

function NameSheet<Result>({ title, name, save, close }: Naming<Result> & Closing<Result>) {
  const form = useServerForm({
    schema: newSectionSchema,
    defaultValues: { name },
    send: (values, key) => save(values.name, key),
    onSaved: close,
  });
  return (
    <FormSheet form={form} title={title} onClose={close}>
      <TextField form={form} name="name" label={t('todoLists.name')} autoFocus />
    </FormSheet>
  );
}
