export const todoTransfer = {
  title: 'Import and export',
  importTitle: 'Bring your to-dos',
  listImportTitle: 'Add a file’s to-dos to this list',
  importHint:
    'From Todoist, TickTick, Google Tasks, Outlook, a calendar app, or any CSV or Excel sheet with a title column. You see a preview before anything is added.',
  add: { one: 'Add 1 to-do', other: 'Add %{count} to-dos' },
  added: { zero: 'Nothing was added', one: 'Added 1 to-do', other: 'Added %{count} to-dos' },
  nothingToAdd: 'This file has nothing to add.',
  alreadyHere: {
    one: '1 to-do from this file is already here, or in the trash.',
    other: '%{count} to-dos from this file are already here, or in the trash.',
  },
  willAdd: 'Will be added (%{total})',
  more: 'And %{total} more',
  steps: { one: '1 step', other: '%{count} steps' },
  repeats: 'Repeats',
  exportTitle: 'Export my open and done to-dos',
  listExportTitle: 'Export the whole list',
  full: 'Include teamwork',
  fullHint: 'To-dos that I gave others, assignees and comments',
  formats: { csv: 'Export as CSV', ics: 'Export as iCalendar' },
  formatHints: { csv: 'For Excel, Numbers and Sheets', ics: 'For calendar and to-do apps' },
};
