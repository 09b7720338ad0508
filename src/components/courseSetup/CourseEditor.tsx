import { applyImportedCourse, type CourseDraft, findCourseLocation } from '@fairpace/domain';
import { Fragment, type ReactElement, useState } from 'react';

import type { CourseSetup } from '@/api/generated';
import { CardScrollView, OfflineNotice, useBreakpoint, useToast } from '@/components/common';
import { ConsolePage, PageTabs } from '@/components/layout';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';

import CourseActions from './CourseActions';
import CourseMenu from './CourseMenu';
import { describeHoles } from './courseWording';
import DetailsTab from './DetailsTab';
import HolesTab from './HolesTab';
import ImportDialog from './import/ImportDialog';
import MapTab from './map/MapTab';
import { useMapEditor } from './map/useMapEditor';
import ProblemsDialog from './ProblemsDialog';
import PublishDialog from './PublishDialog';
import SetupMethods from './SetupMethods';
import { SETUP_TABS, type SetupTab, type SetupView } from './setupTabs';
import StaleCourseNotice from './StaleCourseNotice';
import TeeSetsTab from './TeeSetsTab';
import { useCourseForm } from './useCourseForm';
import { useCourseProblems } from './useCourseProblems';
import { useCourseSubmission } from './useCourseSubmission';

export interface CourseEditorProps {
  setup: CourseSetup;
  fetchedAt: number;
  view: SetupView;
  onViewChange: (view: SetupView) => void;
  onAddCourse: () => void;
}

export default function CourseEditor({
  setup,
  fetchedAt,
  view,
  onViewChange,
  onAddCourse,
}: CourseEditorProps): ReactElement {
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isExpanded = useBreakpoint() === 'expanded';
  const [isImporting, setIsImporting] = useState(false);
  const openTab = (tab: SetupTab): void => onViewChange({ ...view, tab });

  const form = useCourseForm(setup);
  const { draft } = form;
  const problems = useCourseProblems(draft);
  const { check, dismissCheck, saveCourse, startPublishing } = useCourseSubmission(
    setup,
    form,
    openTab,
  );
  const mapEditor = useMapEditor(form, view.holeNumber, (holeNumber) =>
    onViewChange({ tab: 'map', holeNumber }),
  );
  useUnsavedChangesGuard(form.isDirty);

  const tab = view.tab ?? (findCourseLocation(draft) ? 'map' : 'methods');
  // Scrolling below the header keeps Save in view.
  const TabContent = isExpanded && tab !== 'map' ? CardScrollView : Fragment;
  // A walk takes an hour, during which the system can close the app.
  const savesPositions = !setup.isPublished && !setup.isInUse && isOnline && !form.isSaving;

  function handleImport(imported: CourseDraft): void {
    form.editDraft((course) => applyImportedCourse(course, imported));
    mapEditor.showWholeCourse();
    setIsImporting(false);
    showToast('Imported. Check the holes, then save.');
  }

  return (
    <>
      <ConsolePage
        title={setup.course.name}
        subtitle={describeHoles(draft.holes)}
        layout={isExpanded ? 'fixed' : 'scroll'}
        actions={
          <CourseActions
            isPublished={setup.isPublished}
            form={form}
            onSave={saveCourse}
            onPublish={startPublishing}
          >
            <CourseMenu
              setup={setup}
              form={form}
              onImport={() => setIsImporting(true)}
              onAddCourse={onAddCourse}
            />
          </CourseActions>
        }
      >
        {!isOnline && <OfflineNotice updatedAt={fetchedAt} />}
        {form.isStale && <StaleCourseNotice form={form} latestCourse={setup.course} />}
        <PageTabs tabs={SETUP_TABS} activeKey={view.tab ?? 'map'} onSelect={openTab} />
        <TabContent key={tab}>
          {tab === 'methods' && (
            <SetupMethods onImport={() => setIsImporting(true)} onStart={() => openTab('map')} />
          )}
          {tab === 'map' && (
            <MapTab
              editor={mapEditor}
              problems={problems}
              onOpenHoles={() => openTab('holes')}
              onPositionMarked={savesPositions ? saveCourse : undefined}
            />
          )}
          {tab === 'holes' && <HolesTab form={form} problems={problems} />}
          {tab === 'tees' && <TeeSetsTab form={form} problems={problems} />}
          {tab === 'details' && <DetailsTab form={form} />}
        </TabContent>
      </ConsolePage>
      {isImporting && (
        <ImportDialog
          replacedCourseName={findCourseLocation(draft) ? setup.course.name : undefined}
          onImport={handleImport}
          onDismiss={() => setIsImporting(false)}
        />
      )}
      {check &&
        (check.problems.length > 0 ? (
          <ProblemsDialog check={check} onOpenView={onViewChange} onDismiss={dismissCheck} />
        ) : (
          <PublishDialog form={form} onDismiss={dismissCheck} />
        ))}
    </>
  );
}
