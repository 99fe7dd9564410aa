import { fillField, pressControl } from '../steps.js';

// The server limits how often one address gets a code, so each scene and language has its own.
function requestCode(userName) {
  return [
    context =>
      fillField(
        'signIn.email.label',
        `${userName}.${context.language}@example.com`,
      )(context),
    pressControl('signIn.email.submit'),
  ];
}

function enterMailedCode(userName) {
  return context =>
    fillField(
      'signIn.code.label',
      context.server.mailbox.getLatestCode(
        `${userName}.${context.language}@example.com`,
      ),
    )(context);
}

const signIn = { route: 'SignIn', login: null };

export default [
  { name: 'onboarding', route: 'Onboarding', login: null },
  { name: 'sign-in', ...signIn },
  {
    name: 'sign-in-invalid',
    ...signIn,
    steps: [
      fillField('signIn.email.label', 'anna@'),
      pressControl('signIn.email.submit'),
    ],
  },
  {
    name: 'sign-in-code',
    ...signIn,
    steps: [...requestCode('vera'), fillField('signIn.code.label', '7305')],
  },
  {
    name: 'sign-in-code-invalid',
    ...signIn,
    steps: [...requestCode('ivan'), fillField('signIn.code.label', '000000')],
  },
  {
    name: 'sign-in-contact-invalid',
    ...signIn,
    steps: [
      ...requestCode('oleg'),
      enterMailedCode('oleg'),
      pressControl('signIn.contact.submit'),
    ],
  },
];
