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

/** Saves each change at once. It is shown from the press until the listener delivers it, and undone if it fails. */
export function usePageSettings(siteId: string, page: PublicPage | null): PageSettings {
  const {mutate, variables, isPending, isSuccess} = useCommand('savePublicPage');
  const [pageBeforeSave, setPageBeforeSave] = useState(page);
  const isChangeUndelivered = isPending || (isSuccess && page === pageBeforeSave);
  const {enabled, metrics} = (isChangeUndelivered ? variables : page) ?? DEFAULT_PUBLIC_PAGE_SETTINGS;
  return {
    settings: {enabled, metrics},
    isSaving: isPending,
    saveChange(change) {
      setPageBeforeSave(page);
      mutate(
        {siteId, enabled, metrics, ...change},
        {onError: error => showToast(`Not saved. ${error.message}`, 'error')},
      );
    },
  };
}
