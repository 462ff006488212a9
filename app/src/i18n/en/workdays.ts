export const workdays = {
  title: 'Holidays',
  workingDays: 'Working days',
  workingDaysHint: 'Leave and repeating to-dos count these days, apart from holidays.',
  new: 'New holiday',
  edit: 'Edit holiday',
  name: 'Name',
  date: 'Day',
  own: 'Company',
  remove: 'Remove holiday',
  removeQuestion: 'Remove %{name}?',
  removeHint: 'Leave that was already requested keeps its count of days.',
  removeConfirm: 'Remove',
  emptyHint: 'Add the company’s days off. Public holidays follow the workspace’s country.',
  credit:
    'Public holidays are from date-holidays, under CC BY-SA 4.0. Regional ones are not included.',
};
