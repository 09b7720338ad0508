import type { TeeSheetGroup } from '@/api/generated';
import { type MenuItem, useActionRunner } from '@/components/common';
import { useJoinUrl } from '@/hooks/flights/useJoinUrl';
import { usePrint } from '@/hooks/printing/usePrint';
import { useStaffCourse, useStaffScope } from '@/hooks/staff/useStaffScope';
import { useIssuePoster } from '@/hooks/teeSheet/useTeeSheetChanges';
import type { PrintedBooking } from '@/services/browser/types';
import { formatLocalDate, joinDetails } from '@/utils';

import type { SheetDay } from './sheetDay';
import { describeRound, formatPlayers, formatTeeName, formatTeeTime } from './sheetWording';

export function usePrintMenu(day: SheetDay | undefined): MenuItem[] {
  const { club } = useStaffScope();
  const course = useStaffCourse();
  const printDocument = usePrint();
  const runAction = useActionRunner();
  const createJoinUrl = useJoinUrl();
  const { mutateAsync: issuePoster } = useIssuePoster(club.id);
  const groups = day?.tees.flatMap((tee) => tee.groups).filter(({ absence }) => !absence) ?? [];

  function printSheet(sheet: SheetDay): void {
    const toPrintedBooking = (group: TeeSheetGroup): PrintedBooking => ({
      id: group.id,
      teeTime: formatTeeTime(group),
      teeName: formatTeeName(sheet, group),
      names: formatPlayers(group),
      detail: joinDetails(group.usesCarts ? 'In carts' : 'Walking', describeRound(sheet, group)),
      code: group.code,
      joinUrl: createJoinUrl(group.code),
    });
    printDocument({
      layout: 'teeSheet',
      title: sheet.courses.length > 1 ? club.name : course.name,
      subtitle: formatLocalDate(sheet.date, 'long'),
      bookings: groups.map(toPrintedBooking),
    });
  }

  async function printPoster(replacedCode?: string): Promise<void> {
    const { code } = await issuePoster(replacedCode);
    printDocument({ layout: 'poster', title: club.name, code, joinUrl: createJoinUrl(code) });
  }

  function replacePoster(): void {
    runAction({
      confirmation: {
        title: "Replace the poster's code?",
        message:
          'Every poster that you have printed stops working. Golfers who have started play on.',
        confirmLabel: 'Replace and print',
        isDestructive: true,
      },
      sendRequest: async () => printPoster((await issuePoster(undefined)).code),
    });
  }

  return [
    {
      label: 'Print the sheet',
      description: "For the starter, with each group's code",
      icon: 'format-list-text',
      isDisabled: groups.length === 0,
      onPress: () => day && printSheet(day),
    },
    {
      label: 'Print the first-tee poster',
      description: 'One code for every day, without names',
      icon: 'qrcode',
      onPress: () => runAction({ sendRequest: () => printPoster() }),
    },
    {
      label: "Replace the poster's code",
      icon: 'refresh',
      isDestructive: true,
      onPress: replacePoster,
    },
  ];
}
