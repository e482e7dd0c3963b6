import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import CustomsContractScreen from '@/app/(main)/customs-contracts/[id]';
import LetterOfCreditListScreen from '@/app/(main)/letters-of-credit';
import LetterOfCreditScreen from '@/app/(main)/letters-of-credit/[id]';
import { buildPage } from '@/dev/fakes/api';
import { getTodayInTimeZone, shiftDate } from '@/lib/dates';
import type { CustomsContractRead, LetterOfCreditRead } from '@/services/generated';

import { buildCompany } from '../fixtures/account';
import { buildDeposit } from '../fixtures/finance';
import { buildCustomsContract, buildCustomsEntry, buildLetterOfCredit } from '../fixtures/trade';
import { api, currentRoute, fillField, pressButton, pressText, renderScreen, setOnline } from '../support/render';
import EditCustomsContractScreen from '@/app/(main)/customs-contracts/[id]/edit';
import EditLetterOfCreditScreen from '@/app/(main)/letters-of-credit/[id]/edit';

describe('letters of credit', () => {
  function renderCredit(credit: LetterOfCreditRead) {
    api.respond('GET /letters-of-credit/{id}', credit);
    return renderScreen(LetterOfCreditScreen, { params: { id: credit.id } });
  }

  it('counts down to the latest shipment in the list', async () => {
    const latestShipDate = shiftDate(getTodayInTimeZone(buildCompany().timeZone), 12);
    api.respond('GET /letters-of-credit', buildPage([buildLetterOfCredit({ latestShipDate })]));
    await renderScreen(LetterOfCreditListScreen);

    expect(await screen.findByText('12 days left')).toBeOnTheScreen();
  });

  it('has no add button for a merchandiser', async () => {
    api.respond('GET /letters-of-credit', buildPage([]));
    await renderScreen(LetterOfCreditListScreen, { role: 'sales' });

    await screen.findByText('No letters of credit yet');

    expect(screen.queryByRole('button', { name: 'Record letter of credit' })).toBeNull();
  });

  it('explains a warning', async () => {
    await renderCredit(buildLetterOfCredit({ currency: 'EUR', warnings: ['currency_differs'] }));

    expect(await screen.findByText(/The order is in USD, but the credit is in EUR/)).toBeOnTheScreen();
  });

  it('opens the receipt of a paid credit', async () => {
    api.respond('GET /ledger-entries', buildPage([buildDeposit()]));
    await renderCredit(buildLetterOfCredit({ status: 'paid', presentedDate: '2027-03-20', allowedActions: [] }));

    await pressText('RCV-0001');

    expect(currentRoute.pathname).toBe('/finance/entries/payment-1');
  });

  it('refuses an expiry before the latest shipment', async () => {
    api.respond(
      'GET /letters-of-credit/{id}',
      buildLetterOfCredit({ latestShipDate: '2027-03-20', expiry: '2027-03-19' }),
    );
    await renderScreen(EditLetterOfCreditScreen, { params: { id: 'credit-1' } });

    await pressButton('Save');

    expect(await screen.findByText('The expiry cannot be before the latest shipment date.')).toBeOnTheScreen();
  });

  it('undoes the presentation from the menu', async () => {
    api.respond('POST /letters-of-credit/{id}/revert', buildLetterOfCredit());
    await renderCredit(
      buildLetterOfCredit({ status: 'presented', presentedDate: '2027-03-20', allowedActions: ['pay', 'revert'] }),
    );

    await pressButton('More actions');
    await pressText('Undo “Presented”');

    await waitFor(() => expect(api.getRequests('POST /letters-of-credit/{id}/revert')).toHaveLength(1));
  });
});

describe('customs contract', () => {
  function renderContract(contract: CustomsContractRead) {
    api.respond('GET /customs-contracts/{id}', contract);
    api.respond('GET /customs-contracts/{id}/entries', buildPage([buildCustomsEntry()]));
    return renderScreen(CustomsContractScreen, { params: { id: contract.id } });
  }

  async function submitEntry(qty: string) {
    await pressButton('Record entry');
    await pressButton('Carried forward');
    await fillField('Quantity', qty);
    await pressButton('Save');
  }

  it('refuses write-off while one line is unbalanced', async () => {
    await renderContract(buildCustomsContract(50));

    await pressButton('Write off');

    expect(await screen.findByText('1 line does not balance')).toBeOnTheScreen();
    expect(api.getRequests('POST /customs-contracts/{id}/write-off')).toEqual([]);
  });

  it('asks before writing off a balanced contract', async () => {
    await renderContract(buildCustomsContract(0));

    await pressButton('Write off');

    expect(await screen.findByText('Write off B3101?')).toBeOnTheScreen();
  });

  it('records a disposal against the only unbalanced line', async () => {
    api.respond('POST /customs-contracts/{id}/entries', buildCustomsContract(0));
    await renderContract(buildCustomsContract(50));

    await submitEntry('50');

    await screen.findByText('Entry recorded');
    expect(api.getRequests('POST /customs-contracts/{id}/entries')[0]?.body).toMatchObject({
      kind: 'carried_forward',
      materialId: 'material-1',
      qty: '50',
    });
  });

  it('fills in what is left of the line', async () => {
    await renderContract(buildCustomsContract(50));
    await pressButton('Record entry');

    await act(async () => fireEvent.press(screen.getByLabelText('50 m left')));

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('50');
  });

  it('shows the remaining allowance when the server refuses an entry', async () => {
    const params = { name: 'Cotton jersey', remainingQty: '50' };
    api.reject('POST /customs-contracts/{id}/entries', 422, 'customs_allowance_exceeded', { params });
    await renderContract(buildCustomsContract(50));

    await submitEntry('60');

    expect(await screen.findByText('Only 50 is left of the allowance for Cotton jersey.')).toBeOnTheScreen();
  });

  it('queues an entry while offline', async () => {
    await renderContract(buildCustomsContract(50));
    await screen.findByText('1,150 m');
    await setOnline(false);

    await submitEntry('50');

    expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
  });

  it('voids an entry with a reason', async () => {
    api.respond('POST /customs-entries/{id}/void', buildCustomsContract(1200));
    await renderContract(buildCustomsContract(50));

    await pressText('1,150 m');
    await fillField('Reason', 'Wrong declaration');
    await pressButton('Void entry');

    await waitFor(() =>
      expect(api.getRequests('POST /customs-entries/{id}/void')[0]?.body).toEqual({ reason: 'Wrong declaration' }),
    );
  });

  it('requires at least one line', async () => {
    api.respond('GET /customs-contracts/{id}', buildCustomsContract(0, { productAllowances: [] }));
    await renderScreen(EditCustomsContractScreen, { params: { id: 'contract-1' } });
    await pressButton('Remove');

    await pressButton('Save');

    expect(await screen.findByText('Add at least one material or product.')).toBeOnTheScreen();
  });

  it('has no actions once written off', async () => {
    await renderContract(
      buildCustomsContract(0, { status: 'written_off', writtenOffDate: '2027-06-01', allowedActions: [] }),
    );

    await screen.findByText('Written off');

    expect(screen.queryByRole('button', { name: /Write off|Record entry|Amend contract/ })).toBeNull();
  });
});
