import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Device, listDevices, signOutDevice, signOutOtherDevices } from './generated';
import { PERSISTED } from './queryCache';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export function useDevices(): UseQueryResult<Device[]> {
  return useQuery({
    queryKey: ['session', 'devices'],
    queryFn: ({ signal }) => listDevices({ signal }),
    meta: PERSISTED,
  });
}

/** Signs out the device with `deviceId` or, without one, every device but this one. */
export function useRemoteSignOut(deviceId: string | undefined): ApiMutation<void> {
  return useApiMutation({
    request: () => (deviceId ? signOutDevice(deviceId) : signOutOtherDevices()),
    invalidates: ['session'],
  });
}
