import { registerRootComponent } from 'expo';
import BaselineCounter from './BaselineCounter';
import PhoneFrame from './browser/PhoneFrame';
import DevApp from './DevApp';
import { isBrowser, launchOptions } from './launchOptions';

const MAX_PHONE_WIDTH = 600;

function selectRootComponent() {
  if ('baseline' in launchOptions) return BaselineCounter;
  return isBrowser && window.innerWidth > MAX_PHONE_WIDTH ? PhoneFrame : DevApp;
}

registerRootComponent(selectRootComponent());
