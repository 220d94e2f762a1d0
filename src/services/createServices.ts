import { ApiClient } from './api/ApiClient';
import { EventSocket } from './api/EventSocket';
import type { DeviceServices } from './types';

export interface Services extends DeviceServices {
  api: ApiClient;
  eventSocket: EventSocket;
}

export function createServices(
  device: DeviceServices,
  apiUrl: string,
): Services {
  const api = new ApiClient(apiUrl, device);
  return { ...device, api, eventSocket: new EventSocket(api) };
}
