export const ActivityAction = {
  REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
};

export const startActivityAsync = jest.fn(async () => ({ resultCode: 0 }));
