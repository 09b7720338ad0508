import { onlineManager } from '@tanstack/react-query';
import { AxiosError, type AxiosResponse, getAdapter, type InternalAxiosRequestConfig } from 'axios';

import { client } from '@/api/generated/client.gen';
import type { SocketClient } from '@/api/socketClient';

import { deviceStore } from '../deviceStore';

async function sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  if (!deviceStore.getState().isOnline)
    throw new AxiosError('The simulated phone is offline', AxiosError.ERR_NETWORK, config);
  return getAdapter('xhr')(config);
}

/** Fails requests and closes the returned socket while the simulated phone is offline. */
export function connectPreviewNetwork(socket: SocketClient): SocketClient {
  client.setConfig({ adapter: sendRequest });

  let shouldConnect = false;
  const applyNetworkState = (): void => {
    const { isOnline } = deviceStore.getState();
    onlineManager.setOnline(isOnline);
    if (isOnline && shouldConnect) socket.connect();
    else socket.disconnect();
  };
  const setShouldConnect = (value: boolean): void => {
    shouldConnect = value;
    applyNetworkState();
  };

  applyNetworkState();
  deviceStore.subscribe((state, previous) => {
    if (state.isOnline !== previous.isOnline) applyNetworkState();
  });
  return {
    ...socket,
    connect: () => setShouldConnect(true),
    disconnect: () => setShouldConnect(false),
  };
}
