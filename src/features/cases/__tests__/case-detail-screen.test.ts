import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { DRIVER } from '../../../../dev/fake-api/resources/accounts';
import { saveCase } from '../../../../dev/fake-api/resources/cases';
import { createSignedInEnvironment } from '../../../../dev/testing/account-flow';
import {
  ACCEPTED_CASE,
  AWAITING_CASE,
  BOOKED_CASE,
  changeCase,
  EXPIRED_CASE,
  IN_REPAIR_CASE,
} from '../../../../dev/testing/case-fixtures';
import { openCaseDetail } from '../../../../dev/testing/case-flow';
import { advanceTime } from '../../../../dev/testing/timers';
import { fillField, pressButton } from '../../../../dev/testing/user-actions';
import { POLL_INTERVAL_MS } from '../../../core/query/use-live-options';

describe('awaiting the repairer', () => {
  test('a guest sees the expiry date', async () => {
    await openCaseDetail(AWAITING_CASE);

    expect(await screen.findByText(/kept on this phone until Monday 18 January/)).toBeOnTheScreen();
  });

  test('a signed-in driver is offered no account and no notification email', async () => {
    await openCaseDetail(AWAITING_CASE, await createSignedInEnvironment(DRIVER));
    await screen.findByText('Request sent');

    expect(screen.queryByText(/Create an account|Get the reply by email/)).toBeNull();
  });

  test('a guest’s notification email is accepted as typed', async () => {
    await openCaseDetail(AWAITING_CASE);
    await fillField('Email (optional)', ' Camille@Example.com ');

    await pressButton('Email me the reply');

    expect(await screen.findByText(/email the reply to camille@example\.com\./i)).toBeOnTheScreen();
  });

  test('an invalid notification email is an inline error', async () => {
    await openCaseDetail(AWAITING_CASE);
    await fillField('Email (optional)', 'camille@');

    await pressButton('Email me the reply');

    expect(await screen.findByText(/Enter an email such as/)).toBeOnTheScreen();
  });

  test('the repairer’s reply appears at the next poll', async () => {
    const { api } = await openCaseDetail(AWAITING_CASE);
    saveCase(api.database, ACCEPTED_CASE);

    await advanceTime(POLL_INTERVAL_MS);

    expect(await screen.findByRole('button', { name: 'Choose a slot' })).toBeEnabled();
  });

  test('a withdrawal leads to the results', async () => {
    await openCaseDetail(AWAITING_CASE);

    await pressButton('Choose another repairer');
    await pressButton('Withdraw the request');

    expect(await screen.findByText('3 estimates near 69003')).toBeOnTheScreen();
  });

  test('a photo opens in the viewer, which moves to the next', async () => {
    await openCaseDetail(AWAITING_CASE);

    await pressButton('Enlarge photo 1');
    await pressButton('Next photo');

    expect(screen.getByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });
});

describe('accepted', () => {
  test('an adjusted price shows the estimate, the new price and the reason', async () => {
    const submission = { agreedTotalCents: 54000, adjustmentReason: 'The sill is bent too' };
    await openCaseDetail(changeCase(ACCEPTED_CASE, { submission }));

    expect(await screen.findByLabelText('The shop changed the price')).toHaveTextContent(
      /Estimate€480New price€540.*The sill is bent too/,
    );
  });

  test('a released slot shows the repairer’s reason', async () => {
    const event = { kind: 'released', actor: 'repairer', text: 'Booth repair' } as const;
    await openCaseDetail(changeCase(ACCEPTED_CASE, { event }));

    expect(await screen.findByText(/Choose another one.*Booth repair/)).toBeOnTheScreen();
  });
});

describe('booked', () => {
  test.each([
    ['Call', /^tel:\+33478000001$/],
    ['Directions', /=18%20rue%20des%20Tuiliers%2C%2069008%20Lyon$/],
  ])('"%s" opens the shop’s link', async (label, expectedUrl) => {
    await openCaseDetail(BOOKED_CASE);

    await pressButton(label);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(expectedUrl));
  });

  test('a confirmed cancellation closes the case', async () => {
    await openCaseDetail(BOOKED_CASE);

    await pressButton('Cancel booking');
    await pressButton('Yes, cancel the booking');

    expect(await screen.findByText('This case was cancelled')).toBeOnTheScreen();
  });

  test('cancellation is disabled offline', async () => {
    const app = await openCaseDetail(BOOKED_CASE);

    await app.setOnline(false);

    expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeDisabled();
  });

  test('inside 24 hours, cancellation is disabled with the reason and a call button', async () => {
    await openCaseDetail(changeCase(BOOKED_CASE, { actions: [] }));

    expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeDisabled();
    expect(screen.getByText(/only the shop can move or cancel it/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call the shop' })).toBeEnabled();
  });
});

test('a repair in progress shows the day it should be ready', async () => {
  await openCaseDetail(IN_REPAIR_CASE);

  expect(await screen.findByText('Likely ready Fri 15 Jan')).toBeOnTheScreen();
});

test('a repair past its expected day no longer promises it', async () => {
  jest.setSystemTime(Date.parse('2027-01-16T09:00:00Z'));

  await openCaseDetail(IN_REPAIR_CASE);

  expect(await screen.findByLabelText('Status')).toHaveTextContent(
    /Taking longer than planned.*expected on Fri 15 Jan/s,
  );
});

test.each([
  ['is marked while the case awaits the repairer', AWAITING_CASE, 1],
  ['is not marked once the case is accepted', ACCEPTED_CASE, 0],
])('a low-confidence damage %s', async (_name, repairCase, expectedBadgeCount) => {
  const [item] = repairCase.request.items;
  const items = [{ ...item, assessment: { ...item.assessment, needsCheck: true } }];
  await openCaseDetail({ ...repairCase, request: { ...repairCase.request, items } });
  await screen.findByText('Damages');

  expect(screen.queryAllByText('To be checked by repairer')).toHaveLength(expectedBadgeCount);
});

test('the driver closes a repair that the shop left open', async () => {
  await openCaseDetail(changeCase(IN_REPAIR_CASE, { actions: ['close'] }));

  await pressButton('The repair was done');
  await pressButton('Close the case');

  expect(await screen.findByText('Repair finished')).toBeOnTheScreen();
});

test('an expired case offers a new estimate', async () => {
  await openCaseDetail(EXPIRED_CASE);

  expect(await screen.findByText('This request has expired')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New estimate' })).toBeEnabled();
});
