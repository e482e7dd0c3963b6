import { captureScreen } from '../support/screens';

captureScreen('sign-in', '/sign-in', { user: 'signed_out' });
captureScreen('server-address', '/sign-in', {
  user: 'signed_out',
  prepare: (app, t) => app.tapButton(t('auth.serverAddress')),
});
captureScreen('home', '/');
captureScreen('home-empty', '/', { user: 'new_company' });
captureScreen('create-company', '/create-company', { user: 'signed_out' });
captureScreen('join', '/join', { user: 'signed_out' });
captureScreen('reset-password', '/reset-password', { user: 'signed_out' });
captureScreen('me', '/me', { height: 1100 });
captureScreen('change-password', '/me', { prepare: (app, t) => app.tapText(t('account.changePassword')) });
captureScreen('profile', '/me', { prepare: (app, t) => app.tapButton(t('account.editProfile')) });
captureScreen('sign-out', '/me', { prepare: (app, t) => app.tapButton(t('account.signOut')) });
captureScreen('not-found', '/no-such-screen');
captureScreen('company-no-permission', '/company', { user: 'warehouse' });
captureScreen('company', '/company', { height: 1300 });
captureScreen('staff', '/staff');
captureScreen('staff-actions', '/staff', { prepare: (app) => app.tapText('Amy Lin') });
captureScreen('staff-no-permission', '/staff', { user: 'warehouse' });
captureScreen('staff-invite', '/staff', {
  user: 'new_company',
  prepare: async (app, t) => {
    await app.choose(t('staff.invite'), t('roles.sales'));
    await app.expectText(t('staff.revoke'));
  },
});
