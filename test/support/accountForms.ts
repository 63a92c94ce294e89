import { pressButton, typeInto } from './interactions';

/** Starts on Welcome and fills in Register as Lerato Mokoena, without submitting. */
export async function fillStudentRegistration(email: string) {
  await pressButton('Create an account');
  await typeInto('Full name', 'Lerato Mokoena');
  await typeInto('Student number', 'mknler004');
  await typeInto('University email', email);
  await typeInto('Password', `password-of-${email}`);
}

/** Starts on Welcome. */
export async function submitSignIn(identifier: string, password: string) {
  await pressButton('Sign in');
  await typeInto('Student number or email', identifier);
  await typeInto('Password', password);
  await pressButton('Sign in');
}
