import type {Position} from '../geo/Position';
import type {NavigationApp} from '../settings/settingsSchema';

/** toFixed avoids exponent notation near 0. Links carry coordinates only, never dataset text. */
function formatCoordinates({lat, lon}: Position): string {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}

/** Has no origin, so the position stays on the device. Google's URL opens its app when installed, else the browser. */
export function getDirectionsUrl(navigationApp: NavigationApp, destination: Position): string {
  const coordinates = formatCoordinates(destination);
  return navigationApp === 'apple'
    ? `maps://?daddr=${coordinates}`
    : `https://www.google.com/maps/dir/?api=1&destination=${coordinates}`;
}

export function getMapUrl(position: Position): string {
  return `https://www.google.com/maps/search/?api=1&query=${formatCoordinates(position)}`;
}
