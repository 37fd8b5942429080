import {useQuery, useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import {useCallback} from 'react';

import type {Coordinates, TimezoneOption} from 'domain/sites/types';
import {HOUR_MS} from 'domain/time';
import {sendCommand} from 'src/networking/commands';
import {createId} from 'src/utils/ids';

import {useOrganisation} from './useOrganisation';

/** Every time zone that the server knows. It is fetched once `isEnabled` is true. */
export function useTimezones(isEnabled: boolean): UseQueryResult<TimezoneOption[]> {
  const {backend} = useOrganisation();
  return useQuery({
    queryKey: ['timezones'],
    enabled: isEnabled,
    staleTime: HOUR_MS,
    async queryFn() {
      const call = {commandId: createId(), orgId: backend.orgId, input: {}};
      return (await sendCommand(backend, {...call, name: 'listTimezones'})).timezones;
    },
  });
}

/** Returns a function that resolves to the zone at a position, asking the server once for each. */
export function useTimezoneLookup(): (position: Coordinates) => Promise<string> {
  const {backend} = useOrganisation();
  const queryClient = useQueryClient();
  return useCallback(
    position =>
      queryClient.fetchQuery({
        queryKey: ['timezoneAtPosition', position],
        staleTime: Infinity,
        networkMode: 'always',
        retry: false,
        async queryFn() {
          const call = {commandId: createId(), orgId: backend.orgId, input: position};
          return (await sendCommand(backend, {...call, name: 'suggestTimezone'})).timezone;
        },
      }),
    [backend, queryClient],
  );
}
