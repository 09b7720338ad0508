import { useState, type ReactElement } from 'react';

import type { HoleFigures } from '@/api/generated';
import { Notice } from '@/components/common';
import { useStaffScope } from '@/hooks/staff/useStaffScope';
import { formatCount } from '@/utils';

import { describeRoundParTime, listParTimeChanges } from './parTimeChanges';
import ParTimesDialog from './ParTimesDialog';

interface ParTimesNoticeProps {
  holes: HoleFigures[];
}

export default function ParTimesNotice({ holes }: ParTimesNoticeProps): ReactElement {
  const isAdmin = useStaffScope().club.roles.includes('admin');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const changes = listParTimeChanges(holes);
  return (
    <>
      {changes.length > 0 && (
        <Notice
          icon="timer-edit-outline"
          title={`A new par time is suggested for ${formatCount(changes.length, 'hole')}`}
          action={
            isAdmin
              ? { label: 'Review and apply', onPress: () => setIsDialogOpen(true) }
              : undefined
          }
        >
          {describeRoundParTime(holes, changes)}
          {!isAdmin && ' An admin can apply this.'}
        </Notice>
      )}
      {isDialogOpen && <ParTimesDialog holes={holes} onDismiss={() => setIsDialogOpen(false)} />}
    </>
  );
}
