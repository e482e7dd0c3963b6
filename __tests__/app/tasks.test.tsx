import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import TaskListScreen from '@/app/(main)/tasks';
import TaskScreen from '@/app/(main)/tasks/[id]';
import EditTaskScreen from '@/app/(main)/tasks/[id]/edit';
import NewTaskScreen from '@/app/(main)/tasks/new';
import { buildPage } from '@/dev/fakes/api';
import { getQueuedRecords } from '@/services/sync/queue';

import { buildUser } from '../fixtures/account';
import { buildTask, getDate } from '../fixtures/collaboration';
import {
  api,
  currentRoute,
  device,
  fillField,
  pressButton,
  pressText,
  renderScreen,
  setOnline,
} from '../support/render';
import { queueOffline } from '../support/sync';

async function pressCheckbox(name: string) {
  const checkbox = await screen.findByRole('checkbox', { name });
  await act(async () => fireEvent.press(checkbox));
}

describe('task list', () => {
  it('offers the first task when empty', async () => {
    api.respond('GET /tasks', buildPage([]));
    await renderScreen(TaskListScreen);

    await screen.findByText('Nothing to do');
    await pressButton('New task');

    expect(currentRoute.pathname).toBe('/tasks/new');
  });

  it('groups tasks by due date', async () => {
    api.respond(
      'GET /tasks',
      buildPage([-2, 0, 1].map((day) => buildTask({ id: `task${day}`, dueDate: getDate(day) }))),
    );
    await renderScreen(TaskListScreen);

    await screen.findByText('2 days late');

    expect(screen.getAllByText(/^(Overdue|Today|Later)$/).map((label) => label.props.children)).toEqual([
      'Overdue',
      'Today',
      'Later',
    ]);
  });

  it('offers no team view to a merchandiser', async () => {
    await renderScreen(TaskListScreen, { role: 'sales' });

    expect(screen.queryByRole('button', { name: 'Team tasks' })).toBeNull();
  });

  it("shows a merchandiser's own tasks for a link to the team view", async () => {
    await renderScreen(TaskListScreen, { role: 'sales', params: { segment: 'teamOpen' } });

    expect(api.getRequests('GET /tasks')[0]?.query.scope).toBe('mine');
  });

  it("opens the whole company's tasks for an administrator", async () => {
    await renderScreen(TaskListScreen);

    await pressButton('Team tasks');

    expect(currentRoute).toMatchObject({ pathname: '/tasks', params: { segment: 'teamOpen' } });
  });

  it('undoes a completion from the snackbar', async () => {
    api.respond('GET /tasks', buildPage([buildTask()]));
    api.respond('POST /tasks/{id}/complete', buildTask({ done: true }));
    api.respond('POST /tasks/{id}/reopen', buildTask());
    await renderScreen(TaskListScreen);

    await pressCheckbox('Chase polybag delivery');
    await pressText('Undo');

    await waitFor(() => expect(api.getRequests('POST /tasks/task-1/reopen')).toHaveLength(1));
  });

  it('says that completing needs a connection', async () => {
    api.respond('GET /tasks', buildPage([buildTask()]));
    await renderScreen(TaskListScreen);
    await screen.findByText('Chase polybag delivery');
    await setOnline(false);

    await pressCheckbox('Chase polybag delivery');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });

  it("shows a colleague's new task without a refresh", async () => {
    api.respond('GET /tasks', buildPage([]));
    await renderScreen(TaskListScreen);
    await screen.findByText('Nothing to do');
    api.respond('GET /tasks', buildPage([buildTask()]));

    await act(async () => device.liveSocket.emitEvent({ type: 'change', resource: 'tasks', ids: ['task-1'] }));

    expect(await screen.findByText('Chase polybag delivery')).toBeOnTheScreen();
  });

  it('shows a queued task as "Pending sync" until it syncs', async () => {
    const task = buildTask();
    api.respond('GET /tasks', buildPage([]));
    await renderScreen(TaskListScreen);
    const body = { id: task.id, title: task.title, assigneeId: task.assigneeId, dueDate: task.dueDate };
    await queueOffline({ id: task.id, operation: 'createTask', body });
    expect(await screen.findByText('Pending sync')).toBeOnTheScreen();

    api.respond('POST /tasks', task, 201);
    api.respond('GET /tasks', buildPage([task]));
    await setOnline(true);

    expect(await screen.findByText('Due today')).toBeOnTheScreen();
    expect(screen.queryByText('Pending sync')).toBeNull();
  });
});

describe('task form', () => {
  it('assigns a colleague and opens "Assigned by me"', async () => {
    api.respond('GET /users', buildPage([buildUser({ id: 'user-2', name: 'Li Wei' })]));
    api.respond('POST /tasks', buildTask({ assigneeId: 'user-2', assigneeName: 'Li Wei' }), 201);
    await renderScreen(NewTaskScreen);

    await fillField('Title', 'Book space');
    await pressButton('Assignee');
    await pressText('Li Wei');
    await pressButton('Save');

    await waitFor(() => expect(currentRoute).toMatchObject({ pathname: '/tasks', params: { segment: 'assigned' } }));
    expect(api.getRequests('POST /tasks')[0]?.body).toMatchObject({
      title: 'Book space',
      assigneeId: 'user-2',
      dueDate: getDate(),
      orderId: null,
    });
  });

  it('names the default assignee without a request', async () => {
    api.hang('GET /users/{id}');

    await renderScreen(NewTaskScreen);

    expect(screen.getByText('Wang Fang')).toBeOnTheScreen();
  });

  it('queues a task offline', async () => {
    await renderScreen(NewTaskScreen);
    await setOnline(false);

    await fillField('Title', 'Book space');
    await pressButton('Save');

    expect(await screen.findByText(/Saved on this phone/)).toBeOnTheScreen();
    expect(getQueuedRecords()).toMatchObject([{ operation: 'createTask', body: { title: 'Book space' } }]);
  });

  it('edits with the version that was read', async () => {
    api.respond('GET /tasks/{id}', buildTask({ version: 4 }));
    api.respond('PATCH /tasks/{id}', buildTask());
    await renderScreen(EditTaskScreen, { params: { id: 'task-1' } });

    await fillField('Title', 'Chase cartons');
    await pressButton('Save');

    await waitFor(() =>
      expect(api.getRequests('PATCH /tasks/{id}')[0]?.body).toMatchObject({ title: 'Chase cartons', version: 4 }),
    );
  });
});

describe('task detail', () => {
  it('has no Edit button for the assignee', async () => {
    api.respond('GET /tasks/{id}', buildTask());
    await renderScreen(TaskScreen, { params: { id: 'task-1' } });

    await screen.findByRole('button', { name: 'Mark done' });

    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('opens the linked order', async () => {
    api.respond('GET /tasks/{id}', buildTask({ orderId: 'order-1', orderNo: 'SO-0001' }));
    await renderScreen(TaskScreen, { params: { id: 'task-1' } });

    await pressText('SO-0001');

    expect(currentRoute.pathname).toBe('/orders/order-1');
  });
});
