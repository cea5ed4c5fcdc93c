import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClient } from '@supabase/supabase-js';
import once from 'lodash/once';

import { keepText } from '../data/cache';
import { settings } from '../settings';
import { fetchWithTimeout } from './fetch-with-timeout';
import { SESSION_STORAGE_KEY } from './session-key';

const storage = { ...AsyncStorage, setItem: keepText };

/** Made on first use, so that a missing setting gives a screen and not a crash at import. */
export const supabase = once(() =>
  createClient(settings.supabaseUrl, settings.supabaseKey, {
    auth: { storage, storageKey: SESSION_STORAGE_KEY, detectSessionInUrl: false },
    // With retries, a read takes seven seconds to find out that the device is offline.
    db: { retry: false },
    global: { fetch: fetchWithTimeout },
  }),
);
