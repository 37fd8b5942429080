import type {ComponentType} from 'react';

import {
  AlertsIllustration,
  NotebooksIllustration,
  PortfolioIllustration,
  ReportsIllustration,
  VisitsIllustration,
} from './components/illustrations';

export interface TourCardContent {
  topic: string;
  title: string;
  body: string;
  Illustration: ComponentType;
}

export const TOUR_CARDS: TourCardContent[] = [
  {
    topic: 'Portfolio',
    title: 'Every site at a glance',
    body: 'See what your portfolio is generating and using right now, then tap through to a single machine and its parts.',
    Illustration: PortfolioIllustration,
  },
  {
    topic: 'Alerts',
    title: 'Know when output slips',
    body: 'Fieldwatt works out what each asset should be producing, and tells you when it falls short, faults or goes quiet.',
    Illustration: AlertsIllustration,
  },
  {
    topic: 'Visits',
    title: 'Every visit on record',
    body: 'Engineers check in by QR code or location and log their work with photos and video, even with no signal.',
    Illustration: VisitsIllustration,
  },
  {
    topic: 'Notebooks',
    title: 'A notebook per device',
    body: 'Serial numbers, firmware, wiring and quirks stay with the asset, along with a history of every change.',
    Illustration: NotebooksIllustration,
  },
  {
    topic: 'Reports',
    title: 'Reports, ready to share',
    body: 'Turn any period into a PDF of energy, performance and service history for owners, investors and funders.',
    Illustration: ReportsIllustration,
  },
];
