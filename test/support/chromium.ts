import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_APP = '/Applications/Chromium.app/Contents/MacOS/Chromium';

function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const found = process.env.CHROMIUM_PATH ?? [...onPath, MAC_APP].find(existsSync);
  if (!found) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

const DISABLED_FEATURES = [
  // The address bar's hidden pop-ups cost a second of processor time for each window.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,PreloadTopChromeWebUI',
  // This list replaces Playwright's, so it too must keep Chromium off the network and predictable.
  'NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch,MediaRouter,AimEnabled',
  'LensOverlay,Translate,HttpsUpgrades,HttpsFirstBalancedModeAutoEnable,PaintHolding',
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose',
];

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    `--disable-features=${DISABLED_FEATURES.join()}`,
  ],
};
