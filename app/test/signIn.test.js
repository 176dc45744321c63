import { fireEvent, screen } from '@testing-library/react-native';
import { dashboardOf, rowOf, sessionOf } from './support/fixtures';
import { pass, renderApp } from './support/render';
import { stubApi } from './support/stubApi';

test('signing in opens the Dashboard', async () => {
  stubApi({ 'POST /auth/login': sessionOf(), 'GET /dashboard': dashboardOf([rowOf()]) });
  await renderApp({ user: null });
  fireEvent.changeText(screen.getByLabelText('Email'), 'ada@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await pass();
  expect(await screen.findByText('Crusher feed')).toBeOnTheScreen();
});
