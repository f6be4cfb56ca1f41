import { initializeApp } from 'firebase-admin/app';

initializeApp();

export { deleteAccount } from './deleteAccount';
