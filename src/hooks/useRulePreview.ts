import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import type {RulePreview} from 'domain/alerts/previewRule';
import type {CommandInput} from 'domain/commands';
import {sendCommand} from 'src/networking/commands';
import {createId} from 'src/utils/ids';

import {useOrganisation} from './useOrganisation';

const DEBOUNCE_MS = 600;

/** Replays the rule on the server once `input` has stopped changing. */
export function useRulePreview(input: CommandInput<'previewAlertRule'>): UseQueryResult<RulePreview> {
  const {backend} = useOrganisation();
  const inputJson = JSON.stringify(input);
  const [settledJson, setSettledJson] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledJson(inputJson), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [inputJson]);

  return useQuery({
    queryKey: ['rulePreview', inputJson],
    enabled: settledJson === inputJson,
    queryFn: () =>
      sendCommand(backend, {name: 'previewAlertRule', orgId: backend.orgId, commandId: createId(), input}),
  });
}
