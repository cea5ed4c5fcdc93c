import { callDatabase, serviceClient } from '../_shared/database.ts';
import type { Role } from '../_shared/domain/profile.ts';
import { Refusal } from '../_shared/domain/refusal.ts';

// The project's only use of Auth's admin API.
const { admin } = serviceClient.auth;

interface Registration {
  /** Null while the person has no Auth user. */
  id: string | null;
  /** An Auth user that holds the e-mail but is nobody's. */
  strayUserId: string | null;
}

async function deleteUser(userId: string): Promise<void> {
  const { error } = await admin.deleteUser(userId);
  if (error && error.status !== 404) throw error;
}

export async function register(person: {
  email: string;
  role: Role;
}): Promise<{ id: string; created: boolean }> {
  const lookUp = (): Promise<Registration> => callDatabase('register_person', { p_person: person });
  const known = await lookUp();
  if (known.id) return { id: known.id, created: false };

  // Whoever made that user may still hold a session for it, so it is never adopted.
  if (known.strayUserId) await deleteUser(known.strayUserId);
  const { data, error } = await admin.createUser({ email: person.email, email_confirm: true });
  if (error) {
    const rival = await lookUp();
    const overtaken = error.status === 422 || rival.id || rival.strayUserId;
    throw overtaken ? new Refusal(409, 'registration_in_progress') : error;
  }

  const { id } = await callDatabase<{ id: string }>('register_person', {
    p_person: person,
    p_user_id: data.user.id,
  });
  return { id, created: true };
}

export async function revoke(
  email: string,
  kind: 'coordinator' | 'staff',
): Promise<{ revoked: boolean }> {
  const { revoked, userIds } = await callDatabase<{ revoked: boolean; userIds: string[] }>(
    'revoke_person',
    { p_email: email, p_kind: kind },
  );
  await Promise.all(userIds.map(deleteUser));
  return { revoked };
}
