import BrowserTimePicker from './BrowserTimePicker';

/** Visible stand-ins for the services that a browser lacks. */
export const browserServices = {
  shareText: async (text) => window.alert(`Share sheet\n\n${text}`),
  openSystemSettings: () => window.alert('On a phone, this opens the system settings.'),
  TimePicker: BrowserTimePicker,
};
