import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createServices } from './src/services/createServices';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { getApiUrl } from './src/services/device/getApiUrl';

const apiUrl = getApiUrl();
const services = createServices(createDeviceServices(apiUrl), apiUrl);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
