import { IMPORT_LIMITS } from '@groupware/core/todos/transfer';
import { refused } from '../../../platform/errors';
import { columnFinder, firstHeading } from '../../../platform/sheets/headings';
import type { Layout } from '../../../platform/sheets/table';

/** The headings that each value may stand under, best first. Our own export uses the first. */
export const HEADINGS = {
  title:
    'Title, Subject, Task name, Task title, Task, Content, To-do, Summary, Name, Action item, Item, Tasks, To-dos, Titel, Betreff, Aufgabe, Titre, Objet, Tâche, Título, Asunto, Tarea, Тема, Задача, 제목, 할 일, 件名, タイトル, 标题, 主题, 任务',
  notes:
    'Notes, Note, Description, Details, Body, Comments, Comment, Notizen, Beschreibung, Notas, Descripción, Заметки, Описание, 메모, 설명, メモ, 备注',
  status:
    'Status, State, Done, Completed, Complete, Is completed, Erledigt, Statut, Estado, Статус, 상태, 状態, 状态',
  due: 'Due, Due date, Date due, Due on, Due by, Due at, Date, Deadline, Target date, End date, Fällig am, Fällig, Datum, Échéance, Vencimiento, Fecha de vencimiento, Срок, 마감일, 기한, 期限, 截止日期',
  dueTime: 'Due time, Time, Uhrzeit, Heure, Hora',
  timeZone: 'Time zone',
  priority:
    'Priority, Importance, Priorität, Priorité, Prioridad, Приоритет, 우선순위, 優先度, 优先级',
  labels:
    'Labels, Label, Tags, Tag, Categories, Category, Kategorien, Catégories, Categorías, Категории, 범주, 分類, 类别',
  steps: 'Steps, Checklist, Subtasks',
  repeat: 'Repeat, Repeats, Recurrence, RRULE',
  repeatFrom: 'Repeat from',
  nonWorkingDay: 'Non-working day',
  anchor: 'Repeat start',
  remindBeforeMin: 'Remind minutes before',
  doneAt: 'Done at, Date completed, Completed at, Completed date, Completed on, Erledigt am',
  id: 'Groupware id',
  assignee:
    'Assignee, Assigned to, Owner, Responsible, Who, Zuständig, Responsable, 담당자, 担当者',
  assigneeEmail: 'Assignee e-mail',
  section: 'Section, Section/Column, Bucket, Bucket name, Phase, Abschnitt',
  comments: 'Comments',
};
export type ColumnName = keyof typeof HEADINGS;

/** One row's text in a column. */
export type Cell = (name: ColumnName) => string;

export const headingOf = (name: ColumnName) => firstHeading(HEADINGS[name]);

export const findColumns = columnFinder(HEADINGS);

export const layout: Layout = {
  findColumns,
  keyColumn: 'title',
  noHeader: () =>
    refused(
      'no_title_column',
      'This is neither iCalendar nor a table with a title column. Name the column that holds the to-dos “Title”, in a row above them.',
    ),
  maxRows: IMPORT_LIMITS.rows,
};
