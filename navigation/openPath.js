import { getActionFromState } from '@react-navigation/native';
import { appNavigator } from './appNavigator';
import { links } from './links';

/** Opens a path as a link would, over the current screen. At launch, it waits for the first one. */
export async function openPath(path) {
  if (!appNavigator.isReady()) await new Promise((resolve) => appNavigator.addListener('ready', resolve));
  appNavigator.dispatch(getActionFromState(links.getStateFromPath(path, links.config), links.config));
}
