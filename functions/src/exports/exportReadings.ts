import {randomUUID} from 'node:crypto';

import type {CommandInput, CommandResult} from 'domain/commands';
import {CommandError} from 'domain/commands/commandError';
import {buildFlowTree, findCountedNodes, listNodes, type FlowNode} from 'domain/energy/flowTree';
import {getPeriodRange} from 'domain/reports/periods';
import {buildMediaKey} from 'domain/media/keys';
import {HOUR_MS} from 'domain/time';
import type {MemberCommandContext} from 'functions/src/commands/handler';
import {putTemporaryFile} from 'functions/src/media/removeFileJob';
import {readRollupSite} from 'functions/src/rollups/readRollupInput';

import {writeDailyTotals} from './dailyTotals';
import type {ExportSource} from './exportSources';
import {writeReadings} from './readingRows';

/** Longer than a signed URL lasts. */
const EXPORT_RETENTION_MS = HOUR_MS;

function hasDataSource({asset}: FlowNode): boolean {
  return asset.sourceId !== '';
}

function buildFileName(name: string, {content, firstDate, lastDate}: CommandInput<'exportReadings'>): string {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${[...words, content === 'daily' ? 'daily-totals' : 'readings', firstDate, 'to', lastDate].join('-')}.csv`;
}

export async function exportReadings(
  context: MemberCommandContext,
  input: CommandInput<'exportReadings'>,
): Promise<CommandResult<'exportReadings'>> {
  const {firestore, orgId, clock, mediaStore} = context;
  const {siteId, assetId, content} = input;
  const stored = await readRollupSite(context, {orgId, siteId});
  const siteNodes = listNodes(buildFlowTree(stored?.assets ?? []));
  const assetNode = siteNodes.find(({asset}) => asset.id === assetId);
  if (stored === null || (assetId !== null && assetNode === undefined)) {
    throw new CommandError('not-found', `This ${stored === null ? 'site' : 'asset'} has been deleted.`);
  }
  const {site, assets} = stored;
  const toSource = ({asset, flow}: FlowNode): ExportSource => {
    const isNameShared = assets.some(({id, name}) => name === asset.name && id !== asset.id);
    const label = isNameShared ? `${asset.name} (${asset.sourceId || asset.id})` : asset.name;
    return {asset, flow, label, utcOffsets: site.utcOffsets};
  };

  // A parent without a data source has totals of its own, but its readings are those of its components.
  const readingNodes = assetNode
    ? findCountedNodes([assetNode], hasDataSource)
    : siteNodes.filter(hasDataSource);
  const writer =
    content === 'daily'
      ? await writeDailyTotals(
          context,
          site,
          (assetNode ? [assetNode] : siteNodes).map(toSource),
          input,
          !assetNode,
        )
      : await writeReadings(firestore, readingNodes.map(toSource), getPeriodRange(site.utcOffsets, input));
  if (writer.rowCount === 0) {
    throw new CommandError('failed-precondition', 'There are no readings in this period.');
  }
  const key = buildMediaKey({area: 'exports', orgId, segments: [`${randomUUID()}.csv`]});
  await putTemporaryFile(
    context,
    key,
    {contentType: 'text/csv', bytes: writer.toBytes()},
    clock.now() + EXPORT_RETENTION_MS,
  );
  return {url: await mediaStore.getUrl(key), fileName: buildFileName((assetNode?.asset ?? site).name, input)};
}
