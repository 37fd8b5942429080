import {useCallback, useEffect, useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';

import {useIsOnline} from 'src/hooks/useIsOnline';
import {useTimezoneLookup} from 'src/hooks/useTimezones';

import {toPosition, type SiteFormHandle} from './viewModel';

const TYPING_DELAY_MS = 400;

export interface TimezoneSuggestion {
  /** The zone at the edited position, when the form has another. */
  alternativeTimezone: string | null;
  /** Sets the zone, which from then on does not follow the position. */
  selectTimezone(timezone: string): void;
  /** Resolves once the zone matches the position, for a save that comes before the lookup's reply. */
  updateSuggestion(): Promise<void>;
}

/** A new site's zone follows its position. A stored site's zone defines its days, so it changes only by choice. */
export function useTimezoneSuggestion(
  {control, getValues, setValue, formState}: SiteFormHandle,
  isNewSite: boolean,
): TimezoneSuggestion {
  const lookUpTimezone = useTimezoneLookup();
  const isOnline = useIsOnline();
  const [lat, lng, timezone] = useWatch({control, name: ['lat', 'lng', 'timezone']});
  const [suggestedTimezone, setSuggestedTimezone] = useState<string | null>(null);
  const followsPosition = useRef(isNewSite);
  const isPositionEdited = Boolean(formState.dirtyFields.lat || formState.dirtyFields.lng);

  const updateSuggestion = useCallback(async () => {
    const position = toPosition(getValues('lat'), getValues('lng'));
    if (position === null) {
      return;
    }
    // After a failed lookup the user chooses the zone; that of an earlier position must not be saved.
    const result = await lookUpTimezone(position).catch(() => null);
    if (position.lat === getValues('lat') && position.lng === getValues('lng')) {
      setSuggestedTimezone(result);
      if (followsPosition.current) {
        setValue('timezone', result ?? '', {shouldDirty: true, shouldValidate: result !== null});
      }
    }
  }, [getValues, setValue, lookUpTimezone]);

  useEffect(() => {
    if (!isPositionEdited || !isOnline) {
      return undefined;
    }
    const timer = setTimeout(updateSuggestion, TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [lat, lng, isPositionEdited, isOnline, updateSuggestion]);

  return {
    alternativeTimezone: isPositionEdited && suggestedTimezone !== timezone ? suggestedTimezone : null,
    selectTimezone(selectedTimezone) {
      followsPosition.current = false;
      setValue('timezone', selectedTimezone, {shouldDirty: true, shouldValidate: true});
    },
    updateSuggestion: async () => (followsPosition.current ? updateSuggestion() : undefined),
  };
}
