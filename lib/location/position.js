import { updateStored } from '../cache/useStored';
import { askToConfirm } from '../feedback/askToConfirm';
import { i18n } from '../i18n/i18n';
import { locateDevice, locateDeviceQuietly, locationPermission } from './locateDevice';

// About 300 m. Less than that is the phone's own jitter, not worth reloading every list for.
const MOVED_DEGREES = 0.003;

const toAbout100m = (degrees) => Math.round(degrees * 1000) / 1000;
const hasMoved = (from, to) => !from || Math.hypot(from.lat - to.lat, from.lng - to.lng) > MOVED_DEGREES;

async function recordPosition({ lat, lng }) {
  const position = { lat: toAbout100m(lat), lng: toAbout100m(lng) };
  await updateStored('position', (last) => (hasMoved(last, position) ? position : last));
  return position;
}

const explainWhy = () =>
  askToConfirm({
    title: i18n.t('discovery.position.title'),
    message: i18n.t('discovery.position.message'),
    confirmLabel: i18n.t('discovery.position.confirm'),
    cancelLabel: i18n.t('common.notNow'),
  });

/** Says why before the system asks. Resolves to the rounded position, or to null if the person would rather not. */
export async function askForPosition() {
  const { granted, canAskAgain } = await locationPermission();
  return granted || !canAskAgain || (await explainWhy()) ? recordPosition(await locateDevice()) : null;
}

/** Brings the stored position up to date without asking anything, and forgets it once permission is withdrawn. */
export async function followDevice() {
  if ((await locationPermission()).granted) await recordPosition(await locateDeviceQuietly());
  else await updateStored('position', () => null);
}
