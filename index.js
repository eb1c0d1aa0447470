import { registerRootComponent } from 'expo';
import App from './src/app/App';
import { deviceServices } from './src/services/deviceServices';
import { createNotifier, subscribeToReminderTaps } from './src/services/notifier';
import { createVastAdServices } from './src/services/vast/createVastAdServices';

const services = {
  ...deviceServices,
  ...createVastAdServices(process.env.EXPO_PUBLIC_AD_TAG_URL),
  notifier: createNotifier(deviceServices.storage),
  subscribeToReminderTaps,
};

registerRootComponent(function Atomanac() {
  return <App services={services} />;
});
