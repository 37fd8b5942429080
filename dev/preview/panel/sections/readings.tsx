import {useCallback, useState, type ReactElement} from 'react';

import {METRICS, type Metric} from 'domain/readings/metrics';

import {ActionRow, Select} from '../controls';
import type {PanelSection, SectionProps} from '../section';
import {usePolledValue} from '../usePolledValue';

const METRIC_OPTIONS = METRICS.map(metric => ({
  value: metric,
  label: metric,
}));

function ReadingControls({phone, control}: SectionProps): ReactElement {
  const listSources = useCallback(async () => {
    const userId = phone.backend.auth.currentUser?.uid;
    return userId === undefined ? [] : control.listDataSources(userId);
  }, [phone, control]);
  const sources = usePolledValue(listSources, []);
  const [assetId, setAssetId] = useState('');
  const [metric, setMetric] = useState<Metric>('power_kw');
  const [valueText, setValueText] = useState('5');

  const source = sources.find(candidate => candidate.assetId === assetId) ?? sources.at(0);
  if (source === undefined) {
    return <p>Sign in, and add an asset with a data source ID.</p>;
  }
  const getValue = (): number => {
    if (valueText === '') {
      throw new Error('Enter a number.');
    }
    return Number(valueText);
  };
  const sendReading = async (): Promise<string> => {
    const {rejectedReadings} = await control.sendReading(source, metric, getValue());
    if (rejectedReadings.length > 0) {
      throw new Error(rejectedReadings[0].reason);
    }
    return 'Accepted.';
  };

  return (
    <>
      <Select
        label="Asset"
        value={source.assetId}
        options={sources.map(({assetId: value, label}) => ({value, label}))}
        onChange={setAssetId}
      />
      <div className="row">
        <Select<Metric> label="Metric" value={metric} options={METRIC_OPTIONS} onChange={setMetric} />
        <label className="field narrow">
          Value
          <input
            type="number"
            step="any"
            value={valueText}
            onChange={event => setValueText(event.target.value)}
          />
        </label>
      </div>
      <ActionRow
        actions={[
          {label: 'Send once', run: sendReading},
          {
            label: 'Keep sending',
            run: () => control.setOverride(source, {[metric]: getValue()}).then(() => 'Held at this value.'),
          },
          {label: 'Silence', run: () => control.setOverride(source, {}).then(() => 'It sends nothing now.')},
          {
            label: 'Back to normal',
            run: () => control.setOverride(source, null).then(() => 'Override removed.'),
          },
        ]}
      />
    </>
  );
}

export const section: PanelSection = {title: 'Readings', icon: 'bolt', Content: ReadingControls};
