import { captureScreen } from '../support/screens';

captureScreen('sign-in', '/sign-in', { user: 'signed_out' });
captureScreen('server-address', '/sign-in', {
  user: 'signed_out',
  prepare: (app, t) => app.tapButton(t('auth.serverAddress')),
});
captureScreen('home', '/');
captureScreen('home-empty', '/', { user: 'new_company' });
