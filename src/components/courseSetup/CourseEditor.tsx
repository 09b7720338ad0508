import {
  applyImportedCourse,
  type CourseDraft,
  findCourseLocation,
  type Timestamp,
} from '@fairpace/domain';
import { type ReactElement, useState } from 'react';

import type { CourseSetup } from '@/api/generated';
import { CardScrollView, useBreakpoint, useToast } from '@/components/common';
import { ConsolePage, PageTabs } from '@/components/layout';
import { useUnsavedChangesGuard } from '@/hooks/common/useUnsavedChangesGuard';
import type { StoredCourse } from '@/hooks/courses/useStoredCourse';
import { formatCount, joinDetails } from '@/utils';

import CardsTab from './cards/CardsTab';
import CourseMenu from './CourseMenu';
import { describeHoles } from './courseWording';
import DetailsTab from './details/DetailsTab';
import EditorActions from './EditorActions';
import EditorNotices from './EditorNotices';
import HolesTab from './holes/HolesTab';
import ImportDialog from './import/ImportDialog';
import MapTab from './map/MapTab';
import { useMapEditor } from './map/useMapEditor';
import ProblemsDialog from './problems/ProblemsDialog';
import PublishDialog from './PublishDialog';
import RemovedFlagsNotice from './RemovedFlagsNotice';
import SetupMethods from './newCourse/SetupMethods';
import { SETUP_TABS, type SetupTab, type SetupView } from './setupTabs';
import SuggestedParsNotice from './SuggestedParsNotice';
import TeeSetsTab from './TeeSetsTab';
import { useCourseForm } from './useCourseForm';
import { useCourseProblems } from './problems/useCourseProblems';
import { useCourseSubmission } from './useCourseSubmission';
import { useDraftAutosave } from './useDraftAutosave';
import { useEditStorage } from './useEditStorage';

export interface CourseEditorProps {
  setup: CourseSetup;
  fetchedAt: Timestamp;
  stored: StoredCourse | null;
  view: SetupView;
  onViewChange: (view: SetupView) => void;
  onAddCourse: () => void;
}

export default function CourseEditor({
  setup,
  fetchedAt,
  stored,
  view,
  onViewChange,
  onAddCourse,
}: CourseEditorProps): ReactElement {
  const showToast = useToast();
  const isCompact = useBreakpoint() === 'compact';
  const [isImporting, setIsImporting] = useState(false);
  const openTab = (tab: SetupTab): void => onViewChange({ ...view, tab });

  const form = useCourseForm(setup, stored);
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
  const hasStoredEdits = useEditStorage(form, fetchedAt);
  const requestAutosave = useDraftAutosave(setup, form, saveCourse);
  useUnsavedChangesGuard(form.isDirty && !hasStoredEdits);

  const tab = view.tab ?? (findCourseLocation(draft) ? 'map' : 'methods');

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
        subtitle={
          isCompact
            ? joinDetails(
                setup.isPublished ? 'Published' : 'Draft',
                formatCount(draft.holeCount, 'hole'),
              )
            : describeHoles(draft.holes)
        }
        layout="fixed"
        isHeaderCompact={isCompact}
        actions={
          <EditorActions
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
          </EditorActions>
        }
      >
        <PageTabs tabs={SETUP_TABS} activeKey={view.tab ?? 'map'} onSelect={openTab} />
        <CardScrollView key={tab}>
          <EditorNotices
            form={form}
            latestCourse={setup.course}
            fetchedAt={fetchedAt}
            hasStoredEdits={hasStoredEdits}
            hasRestoredEdits={
              form.isDirty && form.base === stored?.setup && stored.editedCourse !== null
            }
          />
          <RemovedFlagsNotice form={form} />
          <SuggestedParsNotice form={form} />
          {tab === 'methods' && (
            <SetupMethods onImport={() => setIsImporting(true)} onStart={() => openTab('map')} />
          )}
          {tab === 'map' && (
            <MapTab
              editor={mapEditor}
              problems={problems}
              onOpenHoles={() => openTab('holes')}
              onPositionMarked={requestAutosave}
            />
          )}
          {tab === 'holes' && <HolesTab form={form} problems={problems} />}
          {tab === 'tees' && <TeeSetsTab form={form} problems={problems} />}
          {tab === 'cards' && <CardsTab form={form} problems={problems} />}
          {tab === 'details' && <DetailsTab form={form} />}
        </CardScrollView>
      </ConsolePage>
      {isImporting && (
        <ImportDialog
          replacedCourse={draft}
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
