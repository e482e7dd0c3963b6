import type { ApiUser } from '../support/api';
import { buildRecordRoute } from '../support/routes';
import { captureScreen } from '../support/screens';

async function getConversationRoute(user: ApiUser) {
  return `/messages/${(await user.get('/conversations')).items[0].colleague.id}`;
}

captureScreen('tasks', '/tasks');
captureScreen('tasks-assigned', '/tasks?segment=assigned');
captureScreen('tasks-team', '/tasks?segment=teamOpen');
captureScreen('tasks-done', '/tasks?segment=done');
captureScreen('tasks-empty', '/tasks', { user: 'new_company' });
captureScreen('task', buildRecordRoute('/tasks?scope=mine&done=false', '/tasks/{id}'));
captureScreen('task-edit', buildRecordRoute('/tasks?scope=assigned_by_me', '/tasks/{id}/edit'));
captureScreen('task-new', '/tasks/new');
captureScreen('alerts', '/alerts');
captureScreen('alerts-empty', '/alerts', { user: 'new_company' });
captureScreen('messages', '/messages');
captureScreen('messages-colleagues', '/messages', { prepare: (app, t) => app.tapTab(t('inbox.segments.colleagues')) });
captureScreen('messages-new', '/messages', { prepare: (app, t) => app.tapButton(t('inbox.compose')) });
captureScreen('messages-conversation', getConversationRoute, { user: 'sales' });
captureScreen('work-logs', '/work-logs', { user: 'sales' });
captureScreen('work-logs-team', '/work-logs', { prepare: (app, t) => app.tapTab(t('workLogs.segments.team')) });
captureScreen('work-logs-new', '/work-logs/new');
captureScreen(
  'work-logs-edit',
  async (user) => `/work-logs/${(await user.get(`/work-logs?userId=${user.session.user.id}`)).items[0].id}`,
  { user: 'sales' },
);
captureScreen('work-logs-compare-dates', '/work-logs', {
  user: 'sales',
  prepare: (app, t) => app.tapTab(t('workLogs.segments.compare')),
});
captureScreen('work-logs-compare', '/work-logs', {
  user: 'sales',
  prepare: async (app, t) => {
    await app.tapTab(t('workLogs.segments.compare'));
    await app.tapButton(t('workLogs.modes.users'));
    await app.choose(t('workLogs.secondUser'), 'Amy Lin');
  },
});
