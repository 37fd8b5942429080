import {describeChannel, findUnitSuffix} from './parsing';
import {MAX_CHANNEL_UNIT_LENGTH, type ChannelDescriptor} from './types';

const DEFAULT_FIELD = 'value';
/** A run of characters up to an unescaped comma, and a tag split at its first unescaped equals sign. */
const PART_PATTERN = /(?:\\.|[^,])+/g;
const TAG_PATTERN = /^((?:\\.|[^=\\])+)=(.+)$/;

/** The measurement and tags of a line. */
export interface SeriesKey {
  measurement: string;
  tags: Map<string, string>;
}

function unescapeName(text: string): string {
  return text.replace(/\\([,= \\])/g, '$1');
}

/** Returns null when the measurement is missing or a tag is not `key=value`. */
export function parseSeriesKey(text: string): SeriesKey | null {
  const [measurement, ...tagTexts] = text.match(PART_PATTERN) ?? [];
  const tags = new Map<string, string>();
  for (const tagText of tagTexts) {
    const match = TAG_PATTERN.exec(tagText);
    if (match === null) {
      return null;
    }
    tags.set(unescapeName(match[1]), unescapeName(match[2]));
  }
  return measurement === undefined || text.startsWith(',')
    ? null
    : {measurement: unescapeName(measurement), tags};
}

function toUnit(text: string | undefined): string | null {
  return text !== undefined && text.length <= MAX_CHANNEL_UNIT_LENGTH ? text : null;
}

/** Home Assistant's measurement is the entity's unit, or its id when it has none. */
function describeEntity(entityId: string, measurement: string): ChannelDescriptor {
  const unit = measurement === entityId ? null : toUnit(measurement);
  return {id: unit === null ? entityId : `${entityId} ${unit}`, name: entityId, unit, isSentOnChange: true};
}

/** Returns null for an attribute of a Home Assistant entity, which describes it and measures nothing. */
export function describeField(
  {measurement, tags}: SeriesKey,
  escapedField: string,
): ChannelDescriptor | null {
  const field = unescapeName(escapedField);
  if (tags.has('domain') && tags.has('entity_id')) {
    const entityId = `${tags.get('domain')}.${tags.get('entity_id')}`;
    return field === DEFAULT_FIELD ? describeEntity(entityId, measurement) : null;
  }
  const quantity = field === DEFAULT_FIELD ? measurement : `${measurement}.${field}`;
  const tagTexts = [...tags]
    // evcc tags a charger's values with the car that is plugged in, and the charger stays one channel.
    .filter(([key]) => key !== 'vehicle' || !tags.has('loadpoint'))
    .map(([key, value]) => `${key}=${value}`)
    .sort();
  const name = tagTexts.length > 0 ? `${quantity} (${tagTexts.join(', ')})` : quantity;
  return describeChannel(name, toUnit(tags.get('unit')) ?? findUnitSuffix(quantity));
}
