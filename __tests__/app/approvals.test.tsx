import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import ApprovalListScreen from '@/app/(main)/approvals';
import ApprovalScreen from '@/app/(main)/approvals/[id]';
import NoApproverScreen from '@/app/(main)/approvals/no-approver';
import { buildPage } from '@/dev/fakes/api';
import type { ApprovalDetail } from '@/services/generated';
import { queryClient } from '@/services/query-client';

import { buildAmendment, buildApproval } from '../fixtures/orders';
import { api, currentRoute, fillField, pressButton, pressText, renderScreen, setOnline } from '../support/render';

const DECIDE_ROUTE = 'POST /approvals/{id}/decide';

async function renderApproval(overrides?: Partial<ApprovalDetail>) {
  api.respond('GET /approvals/{id}', buildApproval(overrides));
  await renderScreen(ApprovalScreen, { params: { id: 'approval-1' } });
  await screen.findByText('Nordvik Apparel');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

describe('approvals inbox', () => {
  it.each([
    ['admin', { scope: 'received', status: 'pending' }, 'Nothing is waiting for you'],
    ['sales', { scope: 'requested' }, 'You have made no requests'],
  ] as const)('opens on the view that concerns the %s role', async (role, expectedQuery, emptyTitle) => {
    api.respond('GET /approvals', buildPage([]));
    await renderScreen(ApprovalListScreen, { role });

    await screen.findByText(emptyTitle);

    expect(api.getRequests('GET /approvals')[0]?.query).toMatchObject(expectedQuery);
  });

  it('opens the pressed request', async () => {
    api.respond('GET /approvals', buildPage([buildApproval()]));
    await renderScreen(ApprovalListScreen);

    await pressText('USD 17,000.00');

    expect(currentRoute.pathname).toBe('/approvals/approval-1');
  });
});

describe('approval request', () => {
  it('shows the quantities and the price of an order', async () => {
    await renderApproval();

    expect(screen.getAllByText('500')).toHaveLength(4);
    expect(screen.getByText('USD 8.50 / pc')).toBeOnTheScreen();
  });

  it('shows the old and new total of an amendment', async () => {
    await renderApproval({ entityType: 'amendment', amendment: buildAmendment({ status: 'pending' }) });

    expect(screen.getByLabelText('From 17,000.00 to USD 17,850.00')).toBeOnTheScreen();
  });

  it('approves with one press', async () => {
    api.respond(DECIDE_ROUTE, buildApproval({ status: 'approved' }));
    await renderApproval();

    await pressButton('Approve');

    await screen.findByText('SO-0001 approved');
    expect(api.getRequests(DECIDE_ROUTE)[0]?.body).toEqual({ decision: 'approved' });
  });

  it('rejects with a comment', async () => {
    api.respond(DECIDE_ROUTE, buildApproval({ status: 'rejected' }));
    await renderApproval();

    await pressButton('Reject');
    await fillField('What should change?', 'Ask for 9.00');
    fireEvent.press(within(screen.getByLabelText('Reject SO-0001')).getByRole('button', { name: 'Reject' }));

    await screen.findByText('SO-0001 rejected');
    expect(api.getRequests(DECIDE_ROUTE)[0]?.body).toEqual({ decision: 'rejected', comment: 'Ask for 9.00' });
  });

  it('says that deciding needs a connection', async () => {
    await renderApproval();
    await setOnline(false);

    await pressButton('Approve');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });

  it('explains that someone else decided first', async () => {
    api.reject(DECIDE_ROUTE, 409, 'approval_not_pending');
    await renderApproval();

    await pressButton('Approve');

    expect(await screen.findByText('This request has already been decided or withdrawn.')).toBeOnTheScreen();
  });

  it('offers the requester Withdraw instead of Approve', async () => {
    await renderApproval({ allowedActions: ['withdraw'] });

    expect(screen.getByRole('button', { name: 'Withdraw' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  it('warns when the total has changed since the request', async () => {
    await renderApproval({ status: 'withdrawn', amount: '16000.00', allowedActions: [] });

    expect(screen.getByText(/The document has changed since this request/)).toBeOnTheScreen();
  });
});

describe('no approver', () => {
  it.each([
    ['Invite a colleague', '/staff'],
    ['Change the threshold', '/company'],
  ])('opens the screen for “%s”', async (option, expectedPath) => {
    await renderScreen(NoApproverScreen);

    await pressText(option);

    expect(currentRoute.pathname).toBe(expectedPath);
  });
});
