import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { createApiClient, unwrapResponse, type ApiClient } from '../../src/core/api/api-client';
import type { Schemas } from '../../src/core/api/types';
import { getCurrentDate } from '../../src/core/format/calendar-date';
import { getCredentialHeaders, type Session } from '../../src/core/session/session-store';
import {
  createAcceptedCase,
  createSubmittedCase,
  CURATOR_LOGIN,
  getCase,
  listSlots,
  POSTCODES,
  SHOP_LOGIN,
} from '../harness';
import { RUN_DIRECTORY } from '../harness/run';

export const SAMPLES_PATH = path.join(RUN_DIRECTORY, 'samples.json');

/** The sessions and the seed's records that scenes refer to. */
export type Samples = Awaited<ReturnType<typeof createSamples>>;

function findItem<Item>(
  { items }: { items: Item[] },
  isMatch: (item: Item) => boolean = Boolean,
): Item {
  const item = items.find(isMatch);
  if (!item) {
    throw new Error(`none of the seed's ${items.length} items matches ${isMatch.toString()}`);
  }
  return item;
}

/** Creates an analysed request at `postcode` from the drawn photos of `source`. */
async function copyRequest(
  api: ApiClient,
  source: Schemas['RepairRequest'],
  postcode: string = POSTCODES.lyon,
) {
  const items = source.items.map(({ zone, note, photos }) => ({
    id: randomUUID(),
    zone,
    note,
    photoKeys: photos.map((photo) => photo.key),
  }));
  const body = { id: randomUUID(), version: 1, reason: source.reason, items };
  const params = { path: { requestId: body.id } };
  await unwrapResponse(api.POST('/requests', { body }));
  await unwrapResponse(api.POST('/requests/{requestId}/analyse', { params }));
  return unwrapResponse(api.PUT('/requests/{requestId}/location', { params, body: { postcode } }));
}

async function loadDriverSamples(api: ApiClient) {
  const caseList = await unwrapResponse(api.GET('/cases'));
  const findCase = (status: Schemas['RequestStatus']) =>
    getCase(api, findItem(caseList, (item) => item.status === status).id);
  const findArticle = async (language: Schemas['Language']) =>
    findItem(await unwrapResponse(api.GET('/articles', { params: { query: { language } } })));
  const cases = {
    awaiting: await findCase('awaiting_repairer'),
    accepted: await findCase('accepted'),
    declined: await findCase('declined'),
    unassigned: await findCase('quoted'),
    booked: await findCase('booked'),
    inRepair: await findCase('in_repair'),
    completed: await findCase('completed'),
    cancelled: await findCase('cancelled'),
    expired: await findCase('expired'),
  };
  const request = await copyRequest(api, cases.awaiting.request);
  const params = { path: { requestId: request.id }, query: { sort: 'cheapest' as const } };
  const urgentRequest = await unwrapResponse(
    api.PUT('/requests/{requestId}/details', {
      params: { path: { requestId: (await copyRequest(api, request)).id } },
      body: { completionDeadline: getCurrentDate() },
    }),
  );
  return {
    cases,
    request,
    urgentRequest,
    remoteRequest: await copyRequest(api, request, POSTCODES.mende),
    quote: findItem(await unwrapResponse(api.GET('/requests/{requestId}/quotes', { params }))),
    vehicle: findItem(await unwrapResponse(api.GET('/me/vehicles'))),
    articles: { en: await findArticle('en'), fr: await findArticle('fr') },
  };
}

async function loadShopSamples(api: ApiClient) {
  const params = { query: { view: 'jobs' as const } };
  const jobs = await unwrapResponse(api.GET('/shop/cases', { params }));
  return {
    shop: await unwrapResponse(api.GET('/shop')),
    offer: findItem(await unwrapResponse(api.GET('/shop/offers'))).offer,
    jobInRepair: findItem(jobs, (job) => job.actions.includes('request_price_change')),
  };
}

export async function createSamples(serverUrl: string) {
  const guest: Session = { deviceId: randomUUID() };
  const createApi = (session: Session) =>
    createApiClient(serverUrl, () => getCredentialHeaders(session));
  const { password } = SHOP_LOGIN;

  async function signIn(email: string): Promise<Session> {
    const call = createApi(guest).POST('/auth/sign-in', { body: { email, password } });
    return { deviceId: randomUUID(), account: await unwrapResponse(call) };
  }

  async function signUpRepairer(): Promise<Session> {
    const owner = { email: 'lucie@galbe.test', name: 'Lucie Arnaud', phone: '06 39 98 01 50' };
    const body = { ...owner, password, role: 'repairer' as const };
    const account = await unwrapResponse(createApi(guest).POST('/auth/sign-up', { body }));
    return { deviceId: randomUUID(), account };
  }

  const sessions = {
    guest,
    bookingGuest: { deviceId: randomUUID() },
    driver: await signIn('driver@galbe.test'),
    repairer: await signIn(SHOP_LOGIN.email),
    pendingRepairer: await signIn('part-dieu@galbe.test'),
    newRepairer: await signUpRepairer(),
    curator: await signIn(CURATOR_LOGIN.email),
  };
  const guestApi = createApi(sessions.bookingGuest);
  const guestCase = await createAcceptedCase(guestApi, createApi(sessions.repairer));
  return {
    sessions,
    guestCase,
    awaitingGuestCase: await createSubmittedCase(guestApi),
    slot: findItem({ items: await listSlots(guestApi, guestCase) }),
    ...(await loadDriverSamples(createApi(sessions.driver))),
    ...(await loadShopSamples(createApi(sessions.repairer))),
    pendingShop: await unwrapResponse(createApi(sessions.pendingRepairer).GET('/shop')),
  };
}
