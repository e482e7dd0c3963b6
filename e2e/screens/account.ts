import { captureScreen } from '../support/screens';

captureScreen('sign-in', '/sign-in', { user: 'signed_out' });
captureScreen('sign-in-errors', '/sign-in', {
  user: 'signed_out',
  prepare: (app, t) => app.tapButton(t('auth.signIn')),
});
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
captureScreen('theme', '/me', { prepare: (app, t) => app.tapText(t('account.theme')) });
captureScreen('profile', '/me', { prepare: (app, t) => app.tapButton(t('account.editProfile')) });
captureScreen('sign-out', '/me', { prepare: (app, t) => app.tapButton(t('account.signOut')) });
captureScreen('not-found', '/no-such-screen');
captureScreen('company-no-permission', '/company', { user: 'warehouse' });
captureScreen('company', '/company', { height: 1300 });
captureScreen('staff', '/staff');
captureScreen('staff-actions', '/staff', { prepare: (app) => app.tapText('Amy Lin') });
captureScreen('staff-no-permission', '/staff', { user: 'warehouse' });
captureScreen('staff-roles', '/staff', { prepare: (app, t) => app.tapButton(t('staff.invite')) });
captureScreen('staff-sign-in-code', '/staff', {
  user: 'new_company',
  prepare: async (app, t) => {
    await app.tapText('Wang Fang');
    await app.tapText(t('staff.issueSignInCode'));
    await app.expectText(t('common.share'));
  },
});
captureScreen('staff-invite', '/staff', {
  user: 'new_company',
  prepare: async (app, t) => {
    await app.choose(t('staff.invite'), t('roles.sales'));
    await app.expectText(t('staff.revoke'));
  },
});
