import { NavigationContext } from '@react-navigation/native';
import { renderHook, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { getCurrentPositionAsync } from 'expo-location';
import { scheduled } from 'expo-notifications';
import { Platform } from 'react-native';
import { useHeader } from '../../src/hooks/useHeader';
import { launch, newCompany, press } from '../support/app';
import { modals } from '../support/Modal';
import { onAndroid, onIos } from '../support/platforms';

jest.mock('expo-constants', () => ({ expoConfig: require('../../app.json').expo }));

test('an approximate location is explained before it costs the day’s clock-in', async () => {
  const { admin } = await newCompany();
  await admin.patch('/workspace', { workSites: [{ lat: 51.5, lng: -0.12, radius: 200 }] });
  getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 51.51, longitude: -0.12, accuracy: 2000 },
  });
  await launch(admin, '/attendance');
  await press('Clock in');
  await screen.findByText(/known only to within 2,000 m/);
  expect(await admin.list('/attendance')).toEqual([]);
  await press('Clock in anyway');
  await screen.findByText('Clocked in within 2,000 m of 51.5100, -0.1200');
  expect(await admin.list('/attendance')).toMatchObject([{ outsideSite: true, accuracy: 2000 }]);
});

onIos(() => {
  test('the photo picker is launched only once the menu has left the screen', async () => {
    let leavingAtLaunch;
    launchImageLibraryAsync.mockImplementationOnce(async () => {
      leavingAtLaunch = modals.leaving;
      return { canceled: true, assets: null };
    });
    await launch((await newCompany()).admin, '/drive');
    await press('Upload a file');
    await press('Choose a photo');
    await waitFor(() => expect(leavingAtLaunch).toBe(0));
  });

  test('a header without buttons has nothing on its right', () => {
    const navigation = { setOptions: jest.fn() };
    renderHook(() => useHeader({ title: 'Plain', actions: false }), {
      wrapper: (props) => <NavigationContext value={navigation} {...props} />,
    });
    expect(navigation.setOptions).toHaveBeenCalledWith({ title: 'Plain', headerRight: undefined });
  });
});

onAndroid(() => {
  test('the first reminder offers exact alarms, is set again afterwards, and the next asks nothing', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    const { admin } = await newCompany();
    await admin.post('/todos', {
      title: 'Renew the lease',
      due: '2099-01-05',
      dueTime: '09:00',
      remindBeforeMin: 0,
    });
    await launch(admin, '/more');
    await screen.findByText(/up to an hour late/);
    await waitFor(() => expect(scheduled.size).toBe(1));
    const [inexact] = scheduled.values();

    await press('Open settings');
    await waitFor(() => expect([...scheduled.values()][0] ?? inexact).not.toBe(inexact));
    expect(startActivityAsync.mock.calls).toEqual([
      ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data: 'package:org.groupware.app' }],
    ]);

    screen.unmount();
    await launch(admin, '/more');
    await press(/^Reminders on time/);
    await waitFor(() => expect(startActivityAsync).toHaveBeenCalledTimes(2));
    expect(screen.queryByText(/up to an hour late/)).toBeNull();
  });
});
