import { screen } from '@testing-library/react-native';

import WorkLogScreen from '@/app/(main)/work-logs';
import EditWorkLogScreen from '@/app/(main)/work-logs/[id]';
import NewWorkLogScreen from '@/app/(main)/work-logs/new';
import { buildPage } from '@/dev/fakes/api';
import type { WorkLogComparison } from '@/services/generated';
import { getWorkLogOptions } from '@/services/generated/@tanstack/react-query.gen';
import { queryClient } from '@/services/query-client';
import { getQueuedRecords } from '@/services/sync/queue';

import { buildWorkLog, getDate } from '../fixtures/collaboration';
import {
  api,
  currentRoute,
  fillField,
  pressButton,
  pressText,
  renderScreen,
  setOnline,
  startTestApp,
} from '../support/render';

describe('work log', () => {
  it("prompts for today's entry when it is missing", async () => {
    api.respond('GET /work-logs', buildPage([buildWorkLog({ date: getDate(-1) })]));
    await renderScreen(WorkLogScreen);

    await pressText('Write today’s entry');

    expect(currentRoute.pathname).toBe('/work-logs/new');
  });

  it("offers no Edit on a colleague's entry", async () => {
    api.respond(
      'GET /work-logs',
      buildPage([buildWorkLog(), buildWorkLog({ id: 'log-2', userId: 'user-2', userName: 'Li Wei' })]),
    );
    await renderScreen(WorkLogScreen);

    await pressText('Team');
    await screen.findByText('Li Wei');

    expect(screen.getAllByRole('button', { name: 'Edit entry' })).toHaveLength(1);
  });

  it('does not queue a second entry for one day', async () => {
    api.respond('GET /work-logs', buildPage([buildWorkLog()]));
    await renderScreen(NewWorkLogScreen);
    await screen.findByText('You have an entry for this date');
    await setOnline(false);

    await fillField('What did you work on?', 'More');
    await pressButton('Save');

    await screen.findByText('Check the marked fields.');
    expect(getQueuedRecords()).toEqual([]);
  });

  it("edits the server's entry when an older version is cached", async () => {
    await startTestApp();
    const { queryKey } = getWorkLogOptions({ path: { id: 'log-1' } });
    queryClient.setQueryData(queryKey, buildWorkLog({ text: 'Old text', version: 1 }));
    api.respond('GET /work-logs/{id}', buildWorkLog({ text: 'New text', version: 2 }));
    await renderScreen(EditWorkLogScreen, { params: { id: 'log-1' } });

    await pressButton('Save');

    expect(api.getRequests('PATCH /work-logs/{id}')[0]?.body).toEqual({ text: 'New text', version: 2 });
  });

  it('compares yesterday with today by default', async () => {
    const user = { id: 'user-1', name: 'Wang Fang' };
    const comparison: WorkLogComparison = {
      left: { user, date: getDate(-1), text: 'Visited the mill', completedTaskCount: 2 },
      right: { user, date: getDate(), text: null, completedTaskCount: 0 },
    };
    api.respond('GET /work-logs/comparison', comparison);
    await renderScreen(WorkLogScreen);

    await pressText('Compare');

    expect(await screen.findByText('Visited the mill')).toBeOnTheScreen();
    expect(screen.getByText('No entry for this day.')).toBeOnTheScreen();
    expect(api.getRequests('GET /work-logs/comparison')[0]?.query).toMatchObject({
      leftDate: getDate(-1),
      rightDate: getDate(),
    });
  });
});
