import {isGeneratorType} from 'domain/assets/types';
import type {SiteSummary} from 'domain/sites/types';
import {ASSET_APPEARANCE, type Appearance} from 'src/theme/appearance';

const EMPTY_SITE_APPEARANCE: Appearance = {icon: 'place', tone: 'neutral'};

export function getSiteAppearance({assetTypes}: SiteSummary): Appearance {
  const mainType =
    assetTypes.find(isGeneratorType) ?? assetTypes.find(type => type !== 'meter') ?? assetTypes.at(0);
  return mainType ? ASSET_APPEARANCE[mainType] : EMPTY_SITE_APPEARANCE;
}
