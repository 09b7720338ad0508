import { UNNAMED_COURSE_NAME } from '@fairpace/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { exportCourseFile, type ImportedCourse, previewCourseFile } from '@/api/generated';
import type { PickedFile } from '@/services/files/types';

import { useFileExport } from '../common/useFileExport';
import { useStaffScope } from '../staff/useStaffScope';

interface CoursePreview {
  upload: UseMutationResult<ImportedCourse[], Error, PickedFile>;
  /** From 0 to 1. At 1, the server is parsing the file. */
  uploadedRatio: number;
}

interface CourseExport {
  exportCourse: () => void;
  isExporting: boolean;
}

/** Finds the courses in a file. Nothing is saved. */
export function useCoursePreview(): CoursePreview {
  const { club } = useStaffScope();
  const [uploadedRatio, setUploadedRatio] = useState(0);
  const upload = useMutation({
    mutationFn: async ({ requestOptions }: PickedFile) => {
      setUploadedRatio(0);
      const { data } = await previewCourseFile({
        ...requestOptions,
        path: { clubId: club.id },
        onUploadProgress: ({ progress = 0 }) => setUploadedRatio(progress),
      });
      return data.map(({ course, warnings }) => ({
        course: course.name === UNNAMED_COURSE_NAME ? { ...course, name: club.name } : course,
        warnings,
      }));
    },
  });
  return { upload, uploadedRatio };
}

export function useCourseExport(courseId: string, courseName: string): CourseExport {
  const { exportFile, isExporting } = useFileExport();
  return {
    isExporting,
    exportCourse: () =>
      exportFile({
        title: courseName,
        extension: 'geojson',
        download: (options) => exportCourseFile({ ...options, path: { courseId } }),
      }),
  };
}
