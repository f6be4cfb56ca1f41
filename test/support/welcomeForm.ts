import { pressButton, pressControl, typeText } from './renderApp';

export async function submitCredentials(buttonName: string, email: string, password: string) {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton(buttonName);
}

export async function createAccount(email: string, password: string) {
  await pressControl('radio', 'Create account');
  await submitCredentials('Create account', email, password);
}
