import type { Page } from '@playwright/test';
import { addDays, getCurrentDate } from '../../src/core/format/calendar-date';
import { createFormatter } from '../../src/core/format/formatter';
import { SECTIONS } from '../../src/features/shop/domain/sections';
import { convertShopToForm } from '../../src/features/shop/domain/shop-form';
import { getButton, getField, getRadio } from '../harness';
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

const getPendingChangeParams = ({ cases }: Samples) => ({
  submissionId: cases.inRepair.submission.id,
});
const getBookedParams = ({ cases }: Samples) => ({ submissionId: cases.booked.submission.id });
const getThreadParams = (samples: Samples) => ({
  ...getBookedParams(samples),
  title: 'Camille Martin',
  isOpen: true,
});

function overrideShopStatus(status: string): Scene['override'] {
  return {
    call: '/shop',
    fields: { status, statusNote: 'Votre attestation d’assurance a expiré le 31 décembre.' },
  };
}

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

const DAYS_OFF = [30, 60, 61, 62].map((dayCount) => addDays(getCurrentDate(), dayCount));

async function openDaysOffForm(page: Page): Promise<void> {
  await getButton(page, 'Add days off').click();
  await getButton(page, createFormatter('en').formatLongDate(getCurrentDate())).click();
  await getButton(page, /^Last day/).waitFor();
}

// prettier-ignore
export const REPAIRER_SCENES: Scene[] = assignUser('repairer', [
  { route: 'RepairerTabs', user: 'newRepairer', call: '/shop' },
  ...SECTIONS.map(createOnboardingScene),

  { route: 'Inbox', call: '/shop/cases', empty: EMPTY_LIST },
  { route: 'Jobs', call: '/shop/cases', empty: EMPTY_LIST },
  { route: 'Jobs', variant: 'past', interact: (page) => getRadio(page, 'Past').click() },
  { route: 'Jobs', variant: 'accepted', interact: (page) => getRadio(page, 'Accepted').click() },
  { route: 'Thread', variant: 'repairer', params: getThreadParams },
  { route: 'Thread', variant: 'photos', params: getThreadParams, interact: pressButton('Add photos') },
  { route: 'Thread', variant: 'closed', params: (samples) => ({ ...getThreadParams(samples), isOpen: false }) },
  { route: 'Threads', call: '/shop/threads', empty: EMPTY_LIST },
  { route: 'Dashboard', call: '/shop/dashboard', empty: EMPTY_DASHBOARD },
  { route: 'Shop' },
  { route: 'Shop', variant: 'pending', user: 'pendingRepairer' },
  { route: 'Shop', variant: 'rejected', override: overrideShopStatus('rejected') },
  { route: 'Shop', variant: 'suspended', override: overrideShopStatus('suspended') },

  { route: 'ShopCase', params: getAwaitingParams, call: '/submissions/*' },
  ...(['accepted', 'declined', 'booked', 'inRepair', 'completed'] as const).map((variant): Scene => ({ route: 'ShopCase', variant, params: ({ cases }) => ({ submissionId: cases[variant].submission.id }) })),
  { route: 'ShopCase', variant: 'finishable', params: getJobParams },
  { route: 'ShopCase', variant: 'release', params: getBookedParams, interact: pressButton('Release the slot') },
  { route: 'ShopCase', variant: 'withdrawal', params: getPendingChangeParams, interact: pressButton('Withdraw the extra work') },
  { route: 'Acceptance', params: getAwaitingParams, call: '/submissions/*' },
  { route: 'Acceptance', variant: 'adjusted', params: getAwaitingParams, interact: (page) => getField(page, 'Price incl. tax (€)').fill('900') },
  { route: 'Decline', params: getAwaitingParams, call: '/submissions/*' },
  { route: 'Decline', variant: 'underestimated', params: getAwaitingParams, interact: (page) => getRadio(page, 'The damage is underestimated').click() },
  { route: 'PriceChange', params: getJobParams, call: '/submissions/*' },
  { route: 'Completion', params: getJobParams, call: '/submissions/*' },

  { route: 'RepairerAccount' },
  { route: 'RepairerAccount', variant: 'sign-out', interact: pressButton('Sign out') },
  { route: 'ShopProfile', call: '/shop' },
  { route: 'ShopProfile', variant: 'rates', params: () => ({ section: 'rates' }) },
  { route: 'Calendar', call: '/shop/calendar', empty: { ranges: [], daysOff: [] } },
  { route: 'Calendar', variant: 'days-off', override: { call: '/shop/calendar', fields: { daysOff: DAYS_OFF } }, interact: openDaysOffForm },
  { route: 'WeeklyTemplate', call: '/shop/calendar', empty: { ranges: [] } },
  { route: 'WeeklyTemplate', variant: 'day', interact: pressButton(/^Monday/) },
  { route: 'Offers', call: '/shop/offers', empty: EMPTY_LIST },
  { route: 'Offers', variant: 'ending', interact: pressButton('End') },
  { route: 'OfferEditor', params: ({ offer }) => ({ offer }) },
  { route: 'OfferEditor', variant: 'invalid', params: () => ({}), interact: pressButton(/^(Save|Publish)/) },
]);

// prettier-ignore
export const CURATOR_SCENES: Scene[] = assignUser('curator', [
  { route: 'ApprovalQueue', call: '/curation/repairers', empty: EMPTY_LIST },
  { route: 'ApprovalQueue', variant: 'approved', interact: (page) => getRadio(page, 'Approved').click() },
  { route: 'CuratedShop', params: getPendingParams, call: '/curation/repairers/*' },
  { route: 'CuratedShop', variant: 'approval', params: getPendingParams, interact: pressButton('Approve') },
  { route: 'CuratedShop', variant: 'rejection', params: getPendingParams, interact: pressButton('Reject') },
  { route: 'CuratedShop', variant: 'suspension', params: ({ shop }) => ({ repairerId: shop.id }), interact: pressButton('Suspend') },
  { route: 'Articles', call: '/curation/articles', empty: EMPTY_LIST },
  { route: 'ArticleEditor', params: ({ articles }) => ({ article: articles.en }) },
  { route: 'ArticleEditor', variant: 'preview', params: ({ articles }) => ({ article: articles.en }), interact: (page) => getRadio(page, 'Preview').click() },
]);
