/** The privacy statement. It says in the user's words what docs/data-and-privacy.md lists. */
import { usesSampleData } from '@/state/forecasts';
import { privacyUrl } from '@/state/legal';
import { Card } from '../components/Card';
import { Text } from '../components/Text';
import { Screen } from '../page/Screen';
import { WebPageRow } from './LegalCard';
import { Statements } from './Statements';

const ON_THE_DEVICE = {
  'What is stored': [
    'Your spots, stands, entered winds, score weights, alert rules, settings, the last forecast and whether you have premium are stored on this device.',
    'They are part of your own device backup, so that a new phone does not lose them.',
  ],
  Location: [
    'Location is optional, and is used only while the app is open, to place a pin and to work the compass. The app keeps no track of where you have been.',
    'Alerts are scheduled on the device, with no push service. Widgets never get coordinates.',
  ],
};

const OFF_THE_DEVICE = {
  'What leaves the device': [
    usesSampleData
      ? 'Weather: this build shows sample weather and asks no server for it.'
      : "Weather: to load a forecast, the app sends its provider the spot's position rounded to about a kilometre, and never a stand's.",
    'Sync: if you turn it on, on an iPhone or iPad, your spots, stands, score weights and alert rules go to your own iCloud.',
    'Export: the file holds your spots and stands with their exact positions, and goes only where you share it.',
    'Purchases: the App Store or Google Play takes the payment, and is asked what you own when the app opens. The app never sees your payment details.',
  ],
  'Deleting your data': [
    'Deleting a spot deletes its stands, alert rules and forecast. Removing the app removes all of its data from the device. Your backups, exported files and what was synced to iCloud stay until you delete them.',
  ],
};

export const PrivacyScreen = () => (
  <Screen
    title="Privacy Policy"
    parent="/settings"
    aside={
      <>
        <Statements sections={OFF_THE_DEVICE} />
        {privacyUrl && (
          <Card>
            <WebPageRow title="Published policy and contact" url={privacyUrl} />
          </Card>
        )}
      </>
    }
  >
    <Card testID="privacy">
      <Text kind="strong">
        Stand Wind has no account, no ads, no tracking and no analytics. Its makers collect no data.
      </Text>
    </Card>
    <Statements sections={ON_THE_DEVICE} />
  </Screen>
);
