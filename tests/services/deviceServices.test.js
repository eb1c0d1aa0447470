import { Linking, Share } from 'react-native';
import { deviceServices } from '../../src/services/deviceServices';
import { launchApp, relaunchApp } from '../support/launchApp';
import { getButton, playDay } from '../support/userActions';

test('shareText opens the share sheet with the text as its message', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await deviceServices.shareText('Day 740');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'Day 740' });
});

test('openSystemSettings opens the app’s page in the system settings', async () => {
  await deviceServices.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a day saved through the AsyncStorage API survives a relaunch', async () => {
  const services = await launchApp({ storage: deviceServices.storage });
  await playDay();

  await relaunchApp(services);

  expect(getButton('Streak: 1 day')).toBeOnTheScreen();
});
