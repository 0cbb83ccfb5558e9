import { generatedApi } from '../generated';
import { definePagedQuery } from '../paging';

export const {
  useGetUnreadCountQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useNotificationPagesInfiniteQuery,
} = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getUnreadCount: {
        providesTags: ['Notifications'],
        extraOptions: { persist: 'private' },
      },
      markAllNotificationsRead: { invalidatesTags: ['Notifications'] },
      markNotificationRead: { invalidatesTags: ['Notifications'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      notificationPages: definePagedQuery(
        build,
        generatedApi.endpoints.listNotifications,
        { providesTags: ['Notifications'], persist: 'private' },
      ),
    }),
  });
