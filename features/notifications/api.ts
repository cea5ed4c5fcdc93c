import { z } from 'zod';

import { rpc } from '@/lib/backend/calls';
import { type Page, pageSchema } from '@/lib/data';
import {
  type Notification,
  type NotificationCategory,
  notificationCategorySchema,
  notificationSchema,
} from '@domain/notification';

export const notificationPageSchema = pageSchema(notificationSchema);
export const categoriesSchema = z.array(notificationCategorySchema);

export function fetchNotifications(cursor: unknown): Promise<Page<Notification>> {
  return rpc('list_notifications', { p_cursor: cursor }, notificationPageSchema);
}

export function countUnread(): Promise<number> {
  return rpc('count_unread_notifications', {}, z.int());
}

export function markRead(fromId: number, throughId: number): Promise<unknown> {
  return rpc('mark_notifications_read', { p_from: fromId, p_through: throughId }, z.unknown());
}

export function fetchMutedCategories(): Promise<NotificationCategory[]> {
  return rpc('list_muted_categories', {}, categoriesSchema);
}

export function switchCategory(category: NotificationCategory, on: boolean): Promise<unknown> {
  return rpc('switch_category', { p_category: category, p_on: on }, z.unknown());
}
