import type {ReactElement} from 'react';

import {SectionLabel, SegmentedControl, type Option} from 'src/components/common';
import {useAppearance} from 'src/hooks/useAppearance';
import type {ThemePreference} from 'src/theme';

const OPTIONS: Option<ThemePreference>[] = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

export function AppearanceSection(): ReactElement {
  const {preference, setPreference} = useAppearance();
  return (
    <>
      <SectionLabel>Appearance</SectionLabel>
      <SegmentedControl label="Appearance" options={OPTIONS} value={preference} onChange={setPreference} />
    </>
  );
}
