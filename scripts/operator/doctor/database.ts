import type { DatabaseHealth } from '@domain/operator/health';

import { counted } from '../progress';
import { RELEASE } from './release';

const TICK_OVERDUE_SECONDS = 180;

export function checkMigrations({ migrations }: DatabaseHealth): string[] {
  return RELEASE.migrations
    .filter((file) => !migrations.some((version) => file.startsWith(`${version}_`)))
    .map((file) => `${file} is not applied. Run: supabase db push`);
}

export function checkBuckets({ buckets }: DatabaseHealth): string[] {
  return RELEASE.buckets.flatMap((id) => {
    const bucket = buckets.find((it) => it.id === id);
    if (!bucket) return `The bucket "${id}" is missing. Create it as its migration does.`;
    return bucket.public ? `The bucket "${id}" is open to anyone. Make it private.` : [];
  });
}

export function checkTick({ tick }: DatabaseHealth): string[] {
  if (tick && tick.secondsAgo <= TICK_OVERDUE_SECONDS) {
    return tick.failedJobs.map((job) => `Its job "${job}" failed. Read the tick function's log.`);
  }
  const when = tick
    ? `It last ran ${counted(Math.floor(tick.secondsAgo / 60), 'minute')} ago`
    : 'It has never run';
  return [
    `${when}. Check that the cron job liniya-tick is active, and that Vault holds project_url and a tick_secret equal to TICK_SECRET.`,
  ];
}

export function checkManagers({ unmanagedCompanyRefs }: DatabaseHealth): string[] {
  return unmanagedCompanyRefs.map(
    (ref) =>
      `Company ${ref} has no manager, so nobody sees its requests. Load it with a managerEmail.`,
  );
}
