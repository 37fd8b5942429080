import {useState} from 'react';

import {
  DEFAULT_PUBLIC_PAGE_SETTINGS,
  type PublicPage,
  type PublicPageSettings,
} from 'domain/publicPages/types';
import {showToast} from 'src/components/common';
import {useCommand} from 'src/hooks/useCommand';

interface PageSettings {
  settings: PublicPageSettings;
  isSaving: boolean;
  saveChange: (change: Partial<PublicPageSettings>) => void;
}

/** Saves each change at once. It is shown from the press, and undone if it fails. */
export function usePageSettings(siteId: string, page: PublicPage | null): PageSettings {
  const {mutate, variables, isPending} = useCommand('savePublicPage');
  const [lastSave, setLastSave] = useState({...DEFAULT_PUBLIC_PAGE_SETTINGS, settingsRevision: 0});
  // The listener can lag behind the replies. A change to its outdated settings would publish a hidden metric.
  const isPageCurrent = page !== null && (page.settingsRevision ?? 0) >= lastSave.settingsRevision;
  const storedSettings = isPageCurrent ? page : lastSave;
  const {enabled, metrics} = isPending ? variables : storedSettings;
  return {
    settings: {enabled, metrics},
    isSaving: isPending,
    saveChange(change) {
      const settings = {enabled, metrics, ...change};
      mutate(
        {siteId, ...settings},
        {
          onSuccess: ({settingsRevision}) => setLastSave({...settings, settingsRevision}),
          onError: error => showToast(`Not saved. ${error.message}`, 'error'),
        },
      );
    },
  };
}
