import { type Course, getCourse, searchCourses } from '@/api/generated';
import type { Services } from '@/services/services';

import { deviceStore } from './deviceStore';
import { alertStore } from './standIns/previewNotifications';

/** How the control panel and the end-to-end tests reach the app from outside its window. */
export interface PreviewPhone {
  services: Services;
  deviceStore: typeof deviceStore;
  alertStore: typeof alertStore;
  fetchCourses: () => Promise<Course[]>;
}

declare global {
  interface Window {
    previewPhone?: PreviewPhone;
    /** Set by the page that frames the app. */
    onPreviewPhoneStart?: (phone: PreviewPhone) => void;
  }
}

const MAX_COURSE_COUNT = 8;

async function fetchCourses(): Promise<Course[]> {
  const { data: results } = await searchCourses();
  return Promise.all(
    results
      .slice(0, MAX_COURSE_COUNT)
      .map(async ({ id }) => (await getCourse({ path: { courseId: id } })).data),
  );
}

export function publishPreviewPhone(services: Services): void {
  window.previewPhone = { services, deviceStore, alertStore, fetchCourses };
  window.parent.onPreviewPhoneStart?.(window.previewPhone);
}
