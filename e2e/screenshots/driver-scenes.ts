import type { Page } from '@playwright/test';
import { convertRequestToDraft } from '../../src/features/estimate/domain/draft';
import { getButton } from '../harness';
import type { Samples } from './samples';
import { assignUser, EMPTY_LIST, pressButton, type Scene } from './scene';

const CASE_VARIANTS = [
  'awaiting',
  'accepted',
  'declined',
  'unassigned',
  'inRepair',
  'completed',
  'cancelled',
  'expired',
] as const;

const getRequestParams = ({ request }: Samples) => ({ requestId: request.id });
const getRepairerParams = ({ shop }: Samples) => ({ repairerId: shop.id });
const getAcceptedParams = ({ cases }: Samples) => ({ requestId: cases.accepted.request.id });
const getGuestParams = ({ guestCase }: Samples) => ({ requestId: guestCase.request.id });
const getBookedParams = ({ cases }: Samples) => ({ requestId: cases.booked.request.id });
const getClaimParams = ({ quote }: Samples) => ({
  repairCents: quote.totalCents,
  isGlassOnly: false,
});
const getDraftStores = ({ request }: Pick<Samples, 'request'>) => ({
  draft: { draft: convertRequestToDraft(request) },
});

function getItemStores(changes: object): Scene['stores'] {
  return ({ request }) => {
    const draft = convertRequestToDraft(request);
    return { draft: { draft: { ...draft, items: [{ ...draft.items[0], ...changes }] } } };
  };
}

function getConfirmationParams(
  variant: 'awaiting' | 'booked',
  confirmation: string,
): Scene['params'] {
  return ({ cases }) => ({ requestId: cases[variant].request.id, confirmation });
}

async function expandDetails(page: Page): Promise<void> {
  await getButton(page, /^Vehicle and deadline/).click();
  await getButton(page, /^I need the car back by/).evaluate((field) =>
    field.scrollIntoView({ block: 'center' }),
  );
}

async function openMap(page: Page): Promise<void> {
  await getButton(page, 'Show map').click();
  await page
    .frameLocator('iframe')
    .getByRole('button', { name: /incl\. tax/ })
    .first()
    .waitFor();
}

// prettier-ignore
export const DRIVER_SCENES: Scene[] = assignUser('driver', [
  { route: 'Home', user: 'guest', call: '/promotions', empty: EMPTY_LIST },
  { route: 'Home', variant: 'active', stores: getDraftStores },
  { route: 'Reason' },
  { route: 'Damages', stores: getDraftStores },
  { route: 'Damages', variant: 'new', stores: ({ request }) => getDraftStores({ request: { ...request, items: [] } }) },
  { route: 'Damages', variant: 'no-photo', stores: getItemStores({ note: '', photos: [] }) },
  { route: 'Damages', variant: 'rejected', stores: getItemStores({ photos: [{ fileName: 'absent.jpg', rejection: 'not_a_vehicle' }] }) },
  { route: 'Analysis', stores: getDraftStores, call: '/requests' },
  { route: 'Analysis', variant: 'details', stores: getDraftStores, interact: expandDetails },
  { route: 'Analysis', variant: 'correction', stores: getDraftStores, interact: (page) => getButton(page, 'Change').first().click() },
  { route: 'Location', params: getRequestParams },
  { route: 'Results', params: getRequestParams, call: '/requests/*/quotes', empty: { ...EMPTY_LIST, matchCount: 0 } },
  { route: 'Results', variant: 'deadline', params: ({ urgentRequest }) => ({ requestId: urgentRequest.id }) },
  { route: 'Results', variant: 'few', params: ({ remoteRequest }) => ({ requestId: remoteRequest.id }) },
  { route: 'Results', variant: 'filters', params: getRequestParams, interact: pressButton('Filters') },
  { route: 'Results', variant: 'map', params: getRequestParams, interact: openMap },
  { route: 'RepairerDetail', params: ({ request, quote }) => ({ repairerId: quote.repairer.id, estimate: { requestId: request.id, quote } }), call: '/repairers/*' },
  { route: 'RepairerDetail', variant: 'from-offer', params: getRepairerParams },
  { route: 'Reviews', params: getRepairerParams, call: '/repairers/*/reviews', empty: EMPTY_LIST },
  { route: 'ClaimComparison', params: getClaimParams },
  { route: 'ClaimComparison', variant: 'result', params: getClaimParams, stores: () => ({ preferences: { policy: { premium: '700', coefficient: '0.80' } } }) },

  { route: 'Cases', call: '/cases', empty: EMPTY_LIST },
  { route: 'Cases', variant: 'uncached', startsOffline: true },
  { route: 'CaseDetail', params: getBookedParams, call: '/cases/*' },
  ...CASE_VARIANTS.map((variant): Scene => ({ route: 'CaseDetail', variant, params: ({ cases }) => ({ requestId: cases[variant].request.id }) })),
  { route: 'CaseDetail', variant: 'sent', params: getConfirmationParams('awaiting', 'sent') },
  { route: 'CaseDetail', variant: 'confirmed', params: getConfirmationParams('booked', 'booked') },
  { route: 'CaseDetail', variant: 'guest', user: 'bookingGuest', params: getGuestParams },
  { route: 'CaseDetail', variant: 'guest-email', user: 'bookingGuest', params: ({ awaitingGuestCase }) => ({ requestId: awaitingGuestCase.request.id }) },
  { route: 'CaseDetail', variant: 'cancellation', params: getBookedParams, interact: pressButton('Cancel booking') },
  { route: 'SlotPicker', params: getAcceptedParams, call: '/repairers/*/slots', empty: { days: [] } },
  { route: 'SlotPicker', variant: 'move', params: getBookedParams },
  { route: 'SlotPicker', variant: 'selected', user: 'bookingGuest', params: getGuestParams, interact: (page) => page.getByRole('radio', { name: /^\d\d:\d\d/ }).first().click() },
  { route: 'AccountGate', params: (samples) => ({ ...getAcceptedParams(samples), slotStart: samples.slot.start }), call: '/cases/*' },
  { route: 'AccountGate', variant: 'guest', user: 'bookingGuest', params: (samples) => ({ ...getGuestParams(samples), slotStart: samples.slot.start }) },
  { route: 'Thread', params: ({ cases, shop }) => ({ submissionId: cases.booked.submission.id, title: shop.businessName, isOpen: true }), call: '/submissions/*/messages', empty: EMPTY_LIST },

  { route: 'Advice', call: '/articles', empty: EMPTY_LIST },
  { route: 'Article', params: ({ articles }, language) => ({ articleId: articles[language].id }), call: '/articles', empty: EMPTY_LIST },
  { route: 'Weather', call: '/weather', empty: { days: [] } },
  { route: 'Weather', variant: 'no-location', stores: () => ({ preferences: {} }) },

  { route: 'Account' },
  { route: 'Account', variant: 'guest', user: 'guest' },
  { route: 'SignIn', user: 'guest' },
  { route: 'SignIn', variant: 'invalid', user: 'guest', interact: pressButton('Sign in') },
  { route: 'SignUp', user: 'guest', params: () => ({ role: 'driver' }) },
  { route: 'SignUp', variant: 'repairer', user: 'guest', params: () => ({ role: 'repairer' }) },
  { route: 'PasswordReset', user: 'guest', params: () => ({ email: '' }) },
  { route: 'Profile' },
  { route: 'PasswordChange' },
  { route: 'AccountDeletion' },
  { route: 'Vehicles', call: '/me/vehicles', empty: EMPTY_LIST },
  { route: 'VehicleForm', params: ({ vehicle }) => ({ vehicle }) },
  { route: 'Information', params: () => ({ topic: 'ranking' }) },
  { route: 'Information', variant: 'privacy', params: () => ({ topic: 'privacy' }) },
  { route: 'Information', variant: 'credits', params: () => ({ topic: 'credits' }) },
]);
