import { appSettings } from './backend/project';
import { startBackend } from './backend/start';

void startBackend().then(() => {
  console.log('The local Supabase is up. For `npm start`, put this in .env:\n');
  for (const [name, value] of Object.entries(appSettings())) console.log(`${name}=${value}`);
});
