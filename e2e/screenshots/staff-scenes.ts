import { SECTIONS } from '../../src/features/shop/domain/sections';
import { convertShopToForm } from '../../src/features/shop/domain/shop-form';
import { getRadio } from '../harness';
import type { Samples } from './samples';
import { assignUser, EMPTY_LIST, pressButton, type Scene } from './scene';

const EMPTY_DASHBOARD = {
  completedCount: 0,
  acceptedCount: 0,
  answeredCount: 0,
  bookedRequestCount: 0,
  quotedRequestCount: 0,
  ratingCount: 0,
  starCounts: [0, 0, 0, 0, 0],
  averageTicketCents: undefined,
  ratingAvg: undefined,
};

const getAwaitingParams = ({ cases }: Samples) => ({ submissionId: cases.awaiting.submission.id });
const getJobParams = ({ jobInRepair }: Samples) => ({ submissionId: jobInRepair.id });
const getPendingParams = ({ pendingShop }: Samples) => ({ repairerId: pendingShop.id });

function createOnboardingScene(section: string): Scene {
  return {
    route: 'RepairerTabs',
    variant: `onboarding-${section}`,
    user: 'newRepairer',
    stores: ({ shop }) => ({
      onboarding: { section, values: convertShopToForm(shop, 'en') },
    }),
  };
}

// prettier-ignore
export const REPAIRER_SCENES: Scene[] = assignUser('repairer', [
  { route: 'RepairerTabs', user: 'newRepairer', call: '/shop' },
  ...SECTIONS.map(createOnboardingScene),

  { route: 'Inbox', call: '/shop/cases', empty: EMPTY_LIST },
  { route: 'Jobs', call: '/shop/cases', empty: EMPTY_LIST },
  { route: 'Jobs', variant: 'past', interact: (page) => getRadio(page, 'Past').click() },
  { route: 'Threads', call: '/shop/threads', empty: EMPTY_LIST },
  { route: 'Dashboard', call: '/shop/dashboard', empty: EMPTY_DASHBOARD },
  { route: 'Shop' },
  { route: 'Shop', variant: 'pending', user: 'pendingRepairer' },

  { route: 'ShopCase', params: getAwaitingParams, call: '/submissions/*' },
  ...(['booked', 'inRepair', 'completed'] as const).map((variant): Scene => ({ route: 'ShopCase', variant, params: ({ cases }) => ({ submissionId: cases[variant].submission.id }) })),
  { route: 'Acceptance', params: getAwaitingParams, call: '/submissions/*' },
  { route: 'Decline', params: getAwaitingParams, call: '/submissions/*' },
  { route: 'PriceChange', params: getJobParams, call: '/submissions/*' },
  { route: 'Completion', params: getJobParams, call: '/submissions/*' },

  { route: 'RepairerAccount' },
  { route: 'ShopProfile', call: '/shop' },
  { route: 'Calendar', call: '/shop/calendar', empty: { ranges: [], daysOff: [] } },
  { route: 'WeeklyTemplate', call: '/shop/calendar', empty: { ranges: [] } },
  { route: 'Offers', call: '/shop/offers', empty: EMPTY_LIST },
  { route: 'OfferEditor', params: ({ offer }) => ({ offer }) },
  { route: 'OfferEditor', variant: 'invalid', params: () => ({}), interact: pressButton(/^(Save|Publish)/) },
]);

// prettier-ignore
export const CURATOR_SCENES: Scene[] = assignUser('curator', [
  { route: 'ApprovalQueue', call: '/curation/repairers', empty: EMPTY_LIST },
  { route: 'CuratedShop', params: getPendingParams, call: '/curation/repairers/*' },
  { route: 'CuratedShop', variant: 'approval', params: getPendingParams, interact: pressButton('Approve') },
  { route: 'Articles', call: '/curation/articles', empty: EMPTY_LIST },
  { route: 'ArticleEditor', params: ({ articles }) => ({ article: articles.en }) },
]);
