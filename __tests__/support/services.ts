import { startMailCatcher } from '@/dev/backend/mail-catcher';
import { appSettings } from '@/dev/backend/project';
import { startBackend } from '@/dev/backend/start';

export async function startServices() {
  await startBackend();
  await startMailCatcher();
  Object.assign(process.env, appSettings());
}
