import {boolean, object, string, type ObjectSchema} from 'yup';

import {documentIdSchema} from 'domain/commands/definition';
import {INPUT_UNITS, listInputUnits} from 'domain/readings/inputUnits';
import {METRICS, type Metric} from 'domain/readings/metrics';

import type {ChannelMapping} from './types';

const METRIC_MESSAGE = 'Choose what it measures.';
const UNIT_MESSAGE = 'Choose the unit that the logger sends.';

export const channelMappingSchema: ObjectSchema<ChannelMapping> = object({
  assetId: documentIdSchema.required('Choose an asset.'),
  metric: string().required(METRIC_MESSAGE).oneOf(METRICS, METRIC_MESSAGE),
  unit: string()
    .required(UNIT_MESSAGE)
    .oneOf(INPUT_UNITS, UNIT_MESSAGE)
    .test('fitsMetric', UNIT_MESSAGE, (unit, {parent}) => {
      const metric: Metric = parent.metric;
      return !METRICS.includes(metric) || listInputUnits(metric).includes(unit);
    }),
  isInverted: boolean().required(),
  isSentOnChange: boolean().required(),
});
