export const account = {
  signIn: 'Sign in',
  email: 'Email',
  password: 'Password',
};
