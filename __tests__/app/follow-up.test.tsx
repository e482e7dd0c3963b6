import { screen, waitFor } from '@testing-library/react-native';

import WorklistScreen from '@/app/(main)/follow-up';
import FollowUpTemplateScreen from '@/app/(main)/follow-up/template';

import { buildCompletedMilestone, buildMilestone, buildTemplate, buildWorklist } from '../fixtures/follow-up';
import { api, fillField, pressButton, pressText, renderScreen } from '../support/render';

describe('worklist', () => {
  beforeEach(() => api.respond('GET /milestones', buildWorklist([buildMilestone()])));

  it('starts with the steps of the signed-in merchandiser', async () => {
    await renderScreen(WorklistScreen, { role: 'sales' });
    await screen.findByText('Due today');

    expect(api.getRequests('GET /milestones')[0]?.query.ownerId).toBe('user-1');
  });

  it('requests one period when its chip is pressed', async () => {
    await renderScreen(WorklistScreen);

    await pressButton('Overdue · 0');

    await waitFor(() => expect(api.getRequests('GET /milestones').at(-1)?.query.period).toBe('overdue'));
  });

  it('offers everyone’s steps when the user has none', async () => {
    api.respond('GET /milestones', ({ query }) => buildWorklist(query.ownerId ? [] : [buildMilestone()]));
    await renderScreen(WorklistScreen, { role: 'buyer' });

    await pressButton('Show everyone’s steps');

    expect(await screen.findByText('Inline inspection')).toBeOnTheScreen();
  });

  it('reopens a step that was marked done with "Undo"', async () => {
    api.respond('POST /milestones/{id}/complete', buildCompletedMilestone());
    api.respond('POST /milestones/{id}/reopen', buildMilestone());
    await renderScreen(WorklistScreen);
    await pressText('Inline inspection');
    await pressButton('Mark done');

    await pressText('Undo');

    expect(await screen.findByText('Reopened: Inline inspection')).toBeOnTheScreen();
  });

  it('shows no actions on a step that the user may not change', async () => {
    api.respond('GET /milestones', buildWorklist([buildMilestone({ allowedActions: [] })]));
    await renderScreen(WorklistScreen, { role: 'warehouse' });

    await pressText('Inline inspection');

    expect(screen.getByText('Planned date')).toBeOnTheScreen();
    expect(screen.queryByText(/Mark done|Reschedule|Skip this step/)).toBeNull();
  });

  it('says so when someone else has already completed the step', async () => {
    api.reject('POST /milestones/{id}/complete', 409, 'step_action_unavailable');
    await renderScreen(WorklistScreen);
    await pressText('Inline inspection');

    await pressButton('Mark done');

    expect(await screen.findByText(/This step has changed/)).toBeOnTheScreen();
  });
});

describe('template', () => {
  beforeEach(() => {
    api.respond('GET /follow-up-template', buildTemplate());
    api.respond('PUT /follow-up-template', buildTemplate());
  });

  async function saveTemplate() {
    await pressButton('Done');
    await pressButton('Save');
    await waitFor(() => expect(api.getRequests('PUT /follow-up-template')).toHaveLength(1));
    return api.getRequests('PUT /follow-up-template')[0]?.body;
  }

  it('is withheld from other roles than administrator', async () => {
    await renderScreen(FollowUpTemplateScreen, { role: 'sales' });

    expect(screen.getByText('Not available for your role')).toBeOnTheScreen();
  });

  it('saves a changed offset with the version that was read', async () => {
    await renderScreen(FollowUpTemplateScreen);
    await pressText('Lab dip approved');

    await fillField('Number of days', '60');

    expect(await saveTemplate()).toMatchObject({ version: 3, steps: [{}, { offsetDays: -60 }, {}] });
  });

  it('inserts a new step by its offset', async () => {
    await renderScreen(FollowUpTemplateScreen);
    await pressButton('Add a step');

    await fillField('Step name', 'Fit sample');

    expect(await saveTemplate()).toMatchObject({ steps: [{}, {}, { code: 'custom', name: 'Fit sample' }, {}] });
  });
});
