import { fold } from '@groupware/core/text';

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
};
export type ColumnName = keyof typeof HEADINGS;

/** Letters and digits alone, so that case, accents, spaces and punctuation make no difference. */
export const keyword = (text: string) => fold(text.slice(0, 100)).replace(/[^\p{L}\p{N}]/gu, '');

/** The keywords of a list such as "Due, Due date". */
export const keywords = (list: string) => list.split(',').map(keyword);

const KEYWORDS = Object.entries(HEADINGS).map(([name, list]) => [name, keywords(list)] as const);

/** Where in a header each known column stands. A hint such as "(dd/mm/yyyy)" is passed over. */
export function findColumns(header: string[]): Partial<Record<ColumnName, number>> {
  const names = header.map((heading) => keyword(heading.slice(0, 100).replace(/\(.*\)/, '')));
  const places = KEYWORDS.flatMap(([name, choices]) => {
    const heading = choices.find((choice) => names.includes(choice));
    return heading ? [[name, names.indexOf(heading)] as const] : [];
  });
  return Object.fromEntries(places);
}
