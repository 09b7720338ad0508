import { MAX_NAME_LENGTH } from '@fairpace/domain';
import { groupBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import type { CourseSearchResult } from '@/api/generated';
import { Card, EmptyView, QueryView, SearchField } from '@/components/common';
import { useCourseSearch } from '@/hooks/courses/useCourseSearch';

import CourseRow from './CourseRow';

interface CourseSearchProps {
  onSelect: (course: CourseSearchResult) => void;
}

function getSectionTitle({ lastPlayedAt }: CourseSearchResult): string {
  return lastPlayedAt === null ? 'Courses' : 'Recently played';
}

export default function CourseSearch({ onSelect }: CourseSearchProps): ReactElement {
  const [search, setSearch] = useState('');
  const query = useCourseSearch(search.trim());

  return (
    <>
      <SearchField
        label="Search by course or town"
        value={search}
        onChangeText={setSearch}
        maxLength={MAX_NAME_LENGTH}
      />
      <QueryView
        query={query}
        isEmpty={(courses) => courses.length === 0}
        empty={
          <EmptyView
            illustration="search"
            title="No course found"
            message="Try another name or town. Only courses of clubs that use Fairpace are listed."
          />
        }
      >
        {(courses) =>
          Object.entries(groupBy(courses, getSectionTitle)).map(([title, sectionCourses]) => (
            <Card key={title} isFlush title={title}>
              {sectionCourses.map((course, index) => (
                <CourseRow
                  key={course.id}
                  course={course}
                  hasDivider={index > 0}
                  onPress={() => onSelect(course)}
                />
              ))}
            </Card>
          ))
        }
      </QueryView>
    </>
  );
}
