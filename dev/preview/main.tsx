import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createServices } from '../../src/services/createServices';
import { createBrowserServices } from './standIns/createBrowserServices';

// The preview server forwards /api to the Exergo server.
const services = createServices(
  createBrowserServices(),
  `${location.origin}/api`,
);

createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
